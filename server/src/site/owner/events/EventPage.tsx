import {mdiPencilOutline, mdiTrayArrowDown} from '@mdi/js';
import {formatCount} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {isEventOpen} from '../../../features/events/tickets';
import {assetUrls} from '../../assets/assets';
import {Button} from '../../components/Button';
import {EventFacts} from '../../components/EventFacts';
import {LinkButton} from '../../components/LinkButton';
import {Panel} from '../../components/Panel';
import {Pill} from '../../components/Pill';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {buildBrandPath, buildEventPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';
import {ShareLink} from '../ShareLink';
import {GuestList, type GuestListProps} from './GuestList';
import {EVENT_STATE_PILLS} from './statePills';

interface EventPageProps extends GuestListProps {
  actor: Actor;
  notice?: string;
  form?: FormState;
}

export function EventPage({
  actor,
  event,
  query,
  guests,
  notice,
  form,
}: EventPageProps) {
  const isOpen = isEventOpen(event);
  return (
    <OwnerLayout
      actor={actor}
      section="events"
      title={event.title}
      description={<EventFacts event={event} />}
      actions={
        <>
          {event.state !== 'cancelled' && (
            <LinkButton
              icon={mdiPencilOutline}
              href={buildEventPath(event, 'edit')}>
              Edit
            </LinkButton>
          )}
          <LinkButton
            icon={mdiTrayArrowDown}
            href={buildBrandPath(
              event.brandId,
              'export',
              event.id,
              'guests.csv',
            )}>
            Export guests
          </LinkButton>
          {isOpen && (
            <LinkButton href={buildEventPath(event, 'cancel')}>
              Cancel event
            </LinkButton>
          )}
        </>
      }
      notice={notice}
      head={<script type="module" src={assetUrls.buttonsScript} />}>
      <dl className="panel figures">
        <div>
          <dt>Registered</dt>
          <dd>{formatCount(event.registeredCount)}</dd>
        </div>
        <div>
          <dt>Arrived</dt>
          <dd>{formatCount(event.arrivedCount)}</dd>
        </div>
        {event.capacity !== null && (
          <div>
            <dt>Capacity</dt>
            <dd>{formatCount(event.capacity)}</dd>
          </div>
        )}
        <div>
          <dt>Status</dt>
          <dd>
            <Pill {...EVENT_STATE_PILLS[event.state]} />
          </dd>
        </div>
      </dl>
      {isOpen && (
        <Panel
          title="Registration link"
          description="Share it anywhere. Your customers also see the event on their card.">
          <ShareLink url={event.registrationUrl} />
        </Panel>
      )}
      {(isOpen || form) && (
        <Panel title="Add a guest">
          <Form action={buildEventPath(event)} state={form}>
            <div className="field-row">
              <TextField
                name="name"
                label="Name"
                autoComplete="off"
                dir="auto"
                required
              />
              <TextField
                name="email"
                label="Email"
                isOptional
                type="email"
                autoComplete="off"
              />
              <Button>Add guest</Button>
            </div>
          </Form>
        </Panel>
      )}
      <GuestList event={event} query={query} guests={guests} />
    </OwnerLayout>
  );
}
