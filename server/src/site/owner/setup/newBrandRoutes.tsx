import {Refusal} from '@stampwell/domain';
import {secondsInDay} from 'date-fns/constants';
import {Router} from 'express';
import type {Context} from '../../../context';
import {createBrandOnce} from '../../../features/brands/setup';
import {canCreateBrand} from '../../../features/brands/signUp';
import type {RateLimit} from '../../../http/rateLimiter';
import {handleForm} from '../../forms/handleForm';
import {addNotice} from '../../notices';
import {buildBrandPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {getSignedInEmail} from '../access';
import {suggestSetup} from './defaultSetup';
import {LOGO_UPLOAD} from './DesignFields';
import {NewBrandPage} from './NewBrandPage';
import {buildSetupForm, parseSetupSubmission} from './setupValues';

const DAILY_BRAND_LIMIT: RateLimit = {
  name: 'new-brands',
  maxAttempts: 30,
  windowSeconds: secondsInDay,
  message:
    'Too many brands were set up from this address today. Try again tomorrow.',
};

export function createNewBrandRouter(context: Context): Router {
  const router = Router();

  router.use((_request, response, next) => {
    if (!canCreateBrand(context.settings, getSignedInEmail(response))) {
      throw new Refusal(
        'forbidden',
        'New brands are by invitation. Ask whoever runs this website to invite your address.',
      );
    }
    next();
  });

  router.get('/', (request, response) => {
    const suggestion = suggestSetup(request.acceptsLanguages());
    sendPage(response, <NewBrandPage form={buildSetupForm(suggestion)} />);
  });

  router.post('/', (request, response) => {
    const email = getSignedInEmail(response);
    const suggestion = suggestSetup(request.acceptsLanguages());
    return handleForm(context, request, response, {
      upload: LOGO_UPLOAD,
      async submit(submission) {
        const setup = await parseSetupSubmission(suggestion, submission);
        await context.rateLimiter.consume(DAILY_BRAND_LIMIT, email);
        const brandId = await createBrandOnce(
          context,
          email,
          submission.key,
          setup,
        );
        return addNotice(buildBrandPath(brandId), 'brand_created');
      },
      renderPage: form => (
        <NewBrandPage form={buildSetupForm(suggestion, form)} />
      ),
    });
  });

  return router;
}
