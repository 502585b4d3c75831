import {eventEndpoints, parseInput} from '@stampwell/domain';
import {Router} from 'express';
import type {Context} from '../../../context';
import {createEvent, listEvents} from '../../../features/events/events';
import {
  cancelEventAndNotify,
  updateEventAndNotify,
} from '../../../features/events/guestNotifications';
import {isEventOpen} from '../../../features/events/tickets';
import type {FormState} from '../../forms/formState';
import {handleForm} from '../../forms/handleForm';
import {runOnce} from '../../forms/runOnce';
import {addNotice} from '../../notices';
import {buildBrandPath, buildEventPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {ConfirmPage} from '../ConfirmPage';
import {assertNotPast, parseEventForm, toEventValues} from './eventForm';
import {EventFormPage} from './EventFormPage';
import {EventListPage} from './EventListPage';
import {type EventScope, loadEvent} from './loadEvent';

function renderCancelPage({actor, event}: EventScope, form?: FormState) {
  return (
    <ConfirmPage
      actor={actor}
      section="events"
      actionLabel="Cancel event"
      subject={event.title}
      backPath={buildEventPath(event)}
      form={form}>
      Registration closes and every ticket stops working. We email the guests
      who gave an address. This cannot be undone.
    </ConfirmPage>
  );
}

export function createEventRouter(context: Context): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const actor = getActor(response);
    const {period = 'upcoming', cursor} = parseInput(
      eventEndpoints.listEvents.query,
      request.query,
    );
    const page = await listEvents(context, actor.brand, {period, cursor});
    sendPage(
      response,
      <EventListPage
        actor={actor}
        period={period}
        cursor={cursor}
        page={page}
      />,
    );
  });

  router.get('/new', (_request, response) =>
    sendPage(response, <EventFormPage actor={getActor(response)} />),
  );

  router.post('/new', (request, response) => {
    const actor = getActor(response);
    const {brand} = actor;
    return handleForm(context, request, response, {
      async submit({values, key}) {
        const details = parseEventForm(values, brand.timeZone);
        assertNotPast(details, context.clock.now(), brand.timeZone);
        const {eventId} = await runOnce(context, brand.id, key, async tx => {
          const event = await createEvent(tx, brand, details);
          return {eventId: event.id};
        });
        return addNotice(
          buildBrandPath(brand.id, 'events', eventId),
          'event_created',
        );
      },
      renderPage: form => <EventFormPage actor={actor} form={form} />,
    });
  });

  router.get('/:eventId/edit', async (request, response) => {
    const scope = await loadEvent(context, request, response);
    sendPage(
      response,
      <EventFormPage {...scope} form={{values: toEventValues(scope.event)}} />,
    );
  });

  router.post('/:eventId/edit', async (request, response) => {
    const {actor, event} = await loadEvent(context, request, response);
    const {brand} = actor;
    await handleForm(context, request, response, {
      async submit({values}) {
        const details = parseEventForm(values, brand.timeZone);
        if (isEventOpen(event))
          assertNotPast(details, context.clock.now(), brand.timeZone);
        await updateEventAndNotify(context, brand, event.id, details);
        return addNotice(buildEventPath(event), 'event_saved');
      },
      renderPage: form => (
        <EventFormPage actor={actor} event={event} form={form} />
      ),
    });
  });

  router.get('/:eventId/cancel', async (request, response) => {
    sendPage(
      response,
      renderCancelPage(await loadEvent(context, request, response)),
    );
  });

  router.post('/:eventId/cancel', async (request, response) => {
    const {actor, event} = await loadEvent(context, request, response);
    await handleForm(context, request, response, {
      async submit() {
        await cancelEventAndNotify(context, actor.brand, event.id);
        return addNotice(buildEventPath(event), 'event_cancelled');
      },
      renderPage: form => renderCancelPage({actor, event}, form),
    });
  });

  return router;
}
