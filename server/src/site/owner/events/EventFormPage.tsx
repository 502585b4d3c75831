import type {BrandEvent} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {Notice} from '../../components/Notice';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {buildBrandPath, buildEventPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';

interface EventFormPageProps {
  actor: Actor;
  /** Undefined for a new event. */
  event?: BrandEvent;
  form?: FormState;
}

export function EventFormPage({actor, event, form}: EventFormPageProps) {
  const {brand} = actor;
  return (
    <OwnerLayout
      actor={actor}
      section="events"
      title={event ? 'Edit event' : 'New event'}>
      <Form state={form} className="panel stack narrow">
        <TextField name="title" label="Title" dir="auto" required />
        <div className="field-row">
          <TextField
            name="startsAt"
            label="Start"
            hint={`In ${brand.timeZone} time.`}
            type="datetime-local"
            required
          />
          <TextField
            name="endsAt"
            label="End"
            isOptional
            type="datetime-local"
          />
        </div>
        <TextField name="place" label="Place" isOptional dir="auto" />
        <TextField
          name="capacity"
          label="Capacity"
          hint="Registration closes when this many guests have a ticket."
          isOptional
          inputMode="numeric"
        />
        {event && event.registeredCount > 0 && (
          <Notice tone="info">
            If you change the time or place, we email the guests who gave an
            address.
          </Notice>
        )}
        <div className="actions">
          <Button>{event ? 'Save event' : 'Create event'}</Button>
          <LinkButton
            href={
              event ? buildEventPath(event) : buildBrandPath(brand.id, 'events')
            }>
            Go back
          </LinkButton>
        </div>
      </Form>
    </OwnerLayout>
  );
}
