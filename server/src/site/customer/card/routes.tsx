import {normalizeMobile, Refusal} from '@stampwell/domain';
import {secondsInHour} from 'date-fns/constants';
import {Router} from 'express';
import type {Context} from '../../../context';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {deleteCustomer} from '../../../features/customers/deletion';
import {updateCustomer} from '../../../features/customers/profile';
import {getProfile} from '../../../features/customers/queries';
import {listCardEvents} from '../../../features/events/registration';
import type {RateLimit} from '../../../http/rateLimiter';
import type {FormState} from '../../forms/formState';
import {handleForm} from '../../forms/handleForm';
import {addNotice, readNotice} from '../../notices';
import {getUrlPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {limitPublicFormRate} from '../publicRateLimit';
import {CardPage} from './CardPage';
import {CARD_ROUTE, handleActiveCard} from './cardRoute';
import {LeavePage} from './LeavePage';
import {buildManifest} from './manifest';

/** Stops someone who has found a card's link from guessing its mobile. */
const LEAVE_ATTEMPT_LIMIT: RateLimit = {
  name: 'leave-attempts',
  maxAttempts: 10,
  windowSeconds: secondsInHour,
  message: 'Too many tries. Try again in an hour, or ask at the counter.',
};

async function leaveProgram(
  context: Context,
  {brand, customerId}: ActiveCard,
  typedMobile = '',
): Promise<void> {
  await context.rateLimiter.consume(LEAVE_ATTEMPT_LIMIT, customerId);
  const {mobile} = await getProfile(context.db, customerId);
  if (normalizeMobile(typedMobile, brand.country) !== mobile) {
    throw Refusal.forField(
      'mobile',
      'That is not the mobile number of this card.',
    );
  }
  await deleteCustomer(context, brand, customerId, {isSelfService: true});
}

export function createCardRouter(context: Context): Router {
  const router = Router();

  async function renderCardPage(
    card: ActiveCard,
    feedback: {notice?: string; form?: FormState},
  ) {
    return (
      <CardPage
        card={card}
        events={await listCardEvents(context, card)}
        walletProviders={context.wallets.providers}
        {...feedback}
      />
    );
  }

  router.get(
    CARD_ROUTE,
    handleActiveCard(context, async (card, request, response) => {
      sendPage(
        response,
        await renderCardPage(card, {notice: readNotice(request)}),
      );
    }),
  );

  router.get(
    `${CARD_ROUTE}/manifest.webmanifest`,
    handleActiveCard(context, (card, _request, response) => {
      response.type('webmanifest').json(buildManifest(card));
    }),
  );

  router.post(
    `${CARD_ROUTE}/updates`,
    handleActiveCard(context, (card, request, response) =>
      handleForm(context, request, response, {
        async submit({values}) {
          await limitPublicFormRate(context, request, card.brand.id);
          const acceptsUpdates = values.acceptsUpdates === 'true';
          await updateCustomer(context, card.brand, card.customerId, {
            acceptsUpdates,
          });
          return addNotice(
            getUrlPath(card.url),
            acceptsUpdates ? 'updates_on' : 'updates_off',
          );
        },
        renderPage: form => renderCardPage(card, {form}),
      }),
    ),
  );

  router.get(
    `${CARD_ROUTE}/leave`,
    handleActiveCard(context, (card, _request, response) =>
      sendPage(response, <LeavePage card={card} />),
    ),
  );

  router.post(
    `${CARD_ROUTE}/leave`,
    handleActiveCard(context, (card, request, response) =>
      handleForm(context, request, response, {
        async submit({values}) {
          await leaveProgram(context, card, values.mobile);
          return addNotice(getUrlPath(card.url), 'customer_left');
        },
        renderPage: form => <LeavePage card={card} form={form} />,
      }),
    ),
  );

  return router;
}
