import {
  type Brand,
  defineCustomerForm,
  EMPTY_BIRTHDAY,
  parseInput,
  Refusal,
} from '@stampwell/domain';
import {type Request, Router} from 'express';
import type {Context} from '../../../context';
import {runQueued} from '../../../db/runQueued';
import {findBrandByJoinToken} from '../../../features/brands/queries';
import {sendCardLink} from '../../../features/cards/cardLinkMail';
import {getCardToken} from '../../../features/cards/queries';
import {createCustomer} from '../../../features/customers/profile';
import {buildTokenPath, TOKEN_PATHS} from '../../../urls';
import {handleForm, type Submission} from '../../forms/handleForm';
import {runOnce} from '../../forms/runOnce';
import {resolveToken} from '../../params';
import {getUrlPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {limitPublicFormRate} from '../publicRateLimit';
import {ExistingMemberPage} from './ExistingMemberPage';
import {JoinPage} from './JoinPage';

const JOIN_ROUTE = `${TOKEN_PATHS.join}/:token`;

/** Returns the path of the new card, or of the page for a mobile that is already a member. */
async function joinBrand(
  context: Context,
  brand: Brand,
  {values, key}: Submission,
): Promise<string> {
  const input = parseInput(defineCustomerForm(brand.country), {
    ...values,
    birthday: {...EMPTY_BIRTHDAY, ...values},
  });
  try {
    const {cardNumber} = await runQueued(`joins:${brand.id}`, () =>
      runOnce(context, brand.id, key, async tx => {
        const customer = await createCustomer(tx, brand, input);
        return {cardNumber: customer.cardNumber};
      }),
    );
    return buildTokenPath('card', await getCardToken(context.db, cardNumber));
  } catch (error) {
    const existingCustomerId =
      error instanceof Refusal && error.details.customerId;
    if (!existingCustomerId) throw error;
    await sendCardLink(context, existingCustomerId);
    return `${getUrlPath(brand.joinUrl)}/member`;
  }
}

export function createJoinRouter(context: Context): Router {
  const router = Router();

  function resolveBrand(request: Request): Promise<Brand> {
    return resolveToken(request, token => findBrandByJoinToken(context, token));
  }

  router.get(JOIN_ROUTE, async (request, response) => {
    sendPage(response, <JoinPage brand={await resolveBrand(request)} />);
  });

  router.post(JOIN_ROUTE, async (request, response) => {
    const brand = await resolveBrand(request);
    await handleForm(context, request, response, {
      async submit(submission) {
        await limitPublicFormRate(context, request, brand.id);
        return joinBrand(context, brand, submission);
      },
      renderPage: form => <JoinPage brand={brand} form={form} />,
    });
  });

  router.get(`${JOIN_ROUTE}/member`, async (request, response) => {
    sendPage(
      response,
      <ExistingMemberPage brand={await resolveBrand(request)} />,
    );
  });

  return router;
}
