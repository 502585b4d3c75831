import {eventEndpoints, parseInput, Refusal} from '@stampwell/domain';
import {type Request, type Response, Router} from 'express';
import type {Context} from '../../../context';
import {cancelTicketAndNotify} from '../../../features/events/guestNotifications';
import {
  findTicketPage,
  type TicketRow,
} from '../../../features/events/ticketQueries';
import {getTicket} from '../../../features/events/tickets';
import type {FormState} from '../../forms/formState';
import {submitGuestForm} from '../../forms/guestForm';
import {handleForm} from '../../forms/handleForm';
import {addNotice, readNotice} from '../../notices';
import {readIdParam} from '../../params';
import {buildEventPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {ConfirmPage} from '../ConfirmPage';
import {EventPage} from './EventPage';
import {type EventScope, loadEvent} from './loadEvent';

const CANCEL_TICKET_ROUTE = '/:eventId/tickets/:ticketId/cancel';

const guestQuerySchema = eventEndpoints.listTickets.query.pick({
  q: true,
  cursor: true,
});

interface TicketScope extends EventScope {
  ticket: TicketRow;
}

function renderCancelPage(
  {actor, event, ticket}: TicketScope,
  form?: FormState,
) {
  return (
    <ConfirmPage
      actor={actor}
      section="events"
      actionLabel="Cancel ticket"
      subject={ticket.guestName}
      backPath={buildEventPath(event)}
      form={form}>
      The ticket stops working and its seat is free again.{' '}
      {ticket.email
        ? 'We tell the guest by email.'
        : 'The guest gave no email address, so please tell them yourself.'}
    </ConfirmPage>
  );
}

export function createGuestRouter(context: Context): Router {
  const router = Router();

  async function renderEventPage(
    request: Request,
    response: Response,
    form?: FormState,
  ) {
    const scope = await loadEvent(context, request, response);
    const query = parseInput(guestQuerySchema, request.query);
    const guests = await findTicketPage(context.db, scope.event.id, query);
    return (
      <EventPage
        {...scope}
        query={query}
        guests={guests}
        notice={readNotice(request)}
        form={form}
      />
    );
  }

  async function loadTicket(
    request: Request,
    response: Response,
  ): Promise<TicketScope> {
    const {actor, event} = await loadEvent(context, request, response);
    const ticket = await getTicket(
      context,
      actor.brand,
      readIdParam(request, 'ticketId'),
    );
    if (ticket.eventId !== event.id) throw new Refusal('not_found');
    return {actor, event, ticket};
  }

  router.get('/:eventId', async (request, response) => {
    sendPage(response, await renderEventPage(request, response));
  });

  router.post('/:eventId', async (request, response) => {
    const {actor, event} = await loadEvent(context, request, response);
    await handleForm(context, request, response, {
      async submit(submission) {
        await submitGuestForm(context, actor.brand, event.id, submission);
        return addNotice(buildEventPath(event), 'guest_added');
      },
      renderPage: form => renderEventPage(request, response, form),
    });
  });

  router.get(CANCEL_TICKET_ROUTE, async (request, response) => {
    sendPage(response, renderCancelPage(await loadTicket(request, response)));
  });

  router.post(CANCEL_TICKET_ROUTE, async (request, response) => {
    const scope = await loadTicket(request, response);
    await handleForm(context, request, response, {
      async submit() {
        await cancelTicketAndNotify(
          context,
          scope.actor.brand,
          scope.ticket.id,
        );
        return addNotice(buildEventPath(scope.event), 'ticket_cancelled');
      },
      renderPage: form => renderCancelPage(scope, form),
    });
  });

  return router;
}
