import {pick} from 'es-toolkit';
import {type RequestHandler, Router} from 'express';
import type {Context} from '../../../context';
import type {Actor} from '../../../features/auth/actor';
import {hasLedgerEntries} from '../../../features/brands/queries';
import {updateBrandAndLogo} from '../../../features/brands/setup';
import {assetUrls} from '../../assets/assets';
import {type FormState, readFormValues} from '../../forms/formState';
import {handleForm} from '../../forms/handleForm';
import {addNotice, readNotice} from '../../notices';
import {buildBrandPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {OwnerLayout} from '../OwnerLayout';
import {CardPreview} from './CardPreview';
import {LOGO_UPLOAD} from './DesignFields';
import {SetupForm} from './SetupForm';
import {buildSetupForm, parseSetupSubmission} from './setupValues';

/** Renders the card for the set-up script, from the posted values. It saves nothing. */
export const sendCardPreview: RequestHandler = (request, response) => {
  sendPage(
    response,
    <CardPreview values={readFormValues(request)} logoUrl={null} />,
  );
};

export function createSetupRouter(context: Context): Router {
  const router = Router();

  async function renderSetupPage(
    owner: Actor,
    feedback: {notice?: string; form?: FormState},
  ) {
    const {brand} = owner;
    const hasEntries = await hasLedgerEntries(context.db, brand.id);
    const form = buildSetupForm(brand, feedback.form);
    // A disabled field must show the stored value, not a refused one.
    const fixedValues = hasEntries
      ? pick(brand, ['currency', 'programType'])
      : {};
    return (
      <OwnerLayout
        actor={owner}
        section="setup"
        title="Set-up"
        notice={feedback.notice}
        head={<script type="module" src={assetUrls.setupScript} />}>
        <SetupForm
          form={{...form, values: {...form.values, ...fixedValues}}}
          brand={brand}
          hasEntries={hasEntries}
        />
      </OwnerLayout>
    );
  }

  router.get('/', async (request, response) => {
    sendPage(
      response,
      await renderSetupPage(getActor(response), {notice: readNotice(request)}),
    );
  });

  router.post('/', (request, response) => {
    const owner = getActor(response);
    const {brand} = owner;
    return handleForm(context, request, response, {
      upload: LOGO_UPLOAD,
      async submit(submission) {
        await updateBrandAndLogo(
          context,
          brand,
          await parseSetupSubmission(brand, submission),
        );
        return addNotice(buildBrandPath(brand.id, 'setup'), 'setup_saved');
      },
      renderPage: form => renderSetupPage(owner, {form}),
    });
  });

  return router;
}
