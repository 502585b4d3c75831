import {type Request, Router} from 'express';
import type {Context} from '../../../context';
import {runQueued} from '../../../db/runQueued';
import {getBrand} from '../../../features/brands/queries';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {findEventByRegistrationToken} from '../../../features/events/eventQueries';
import {getEvent} from '../../../features/events/events';
import {registerCardHolder} from '../../../features/events/registration';
import {buildTokenPath, TOKEN_PATHS} from '../../../urls';
import type {FormState} from '../../forms/formState';
import {submitGuestForm} from '../../forms/guestForm';
import {handleForm} from '../../forms/handleForm';
import {readIdParam, resolveToken} from '../../params';
import {sendPage} from '../../sendPage';
import {CARD_ROUTE, handleActiveCard} from '../card/cardRoute';
import {limitPublicFormRate} from '../publicRateLimit';
import {RegistrationPage} from './RegistrationPage';

const PUBLIC_ROUTE = `${TOKEN_PATHS.registration}/:token`;
const CARD_EVENT_ROUTE = `${CARD_ROUTE}/events/:eventId`;

export function createRegistrationRouter(context: Context): Router {
  const router = Router();

  async function resolveEvent(request: Request) {
    const {id, brandId} = await resolveToken(request, token =>
      findEventByRegistrationToken(context.db, token),
    );
    const brand = await getBrand(context, brandId);
    return {brand, event: await getEvent(context, brand, id)};
  }

  async function renderCardEventPage(
    card: ActiveCard,
    request: Request,
    form?: FormState,
  ) {
    const event = await getEvent(
      context,
      card.brand,
      readIdParam(request, 'eventId'),
    );
    return (
      <RegistrationPage
        brand={card.brand}
        event={event}
        card={card}
        form={form}
      />
    );
  }

  router.get(PUBLIC_ROUTE, async (request, response) => {
    sendPage(response, <RegistrationPage {...await resolveEvent(request)} />);
  });

  router.post(PUBLIC_ROUTE, async (request, response) => {
    const {brand, event} = await resolveEvent(request);
    await handleForm(context, request, response, {
      async submit(submission) {
        await limitPublicFormRate(context, request, brand.id);
        const {token} = await submitGuestForm(
          context,
          brand,
          event.id,
          submission,
        );
        return buildTokenPath('ticket', token);
      },
      renderPage: form => (
        <RegistrationPage brand={brand} event={event} form={form} />
      ),
    });
  });

  router.get(
    CARD_EVENT_ROUTE,
    handleActiveCard(context, async (card, request, response) => {
      sendPage(response, await renderCardEventPage(card, request));
    }),
  );

  router.post(
    CARD_EVENT_ROUTE,
    handleActiveCard(context, (card, request, response) =>
      handleForm(context, request, response, {
        async submit() {
          await limitPublicFormRate(context, request, card.brand.id);
          const eventId = readIdParam(request, 'eventId');
          const token = await runQueued(`registrations:${card.brand.id}`, () =>
            registerCardHolder(context, card, eventId),
          );
          return buildTokenPath('ticket', token);
        },
        renderPage: form => renderCardEventPage(card, request, form),
      }),
    ),
  );

  return router;
}
