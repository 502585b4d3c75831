import {type Brand, type BrandEvent, formatQuantity} from '@stampwell/domain';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {findRegistrationRefusal} from '../../../features/events/tickets';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {EventFacts} from '../../components/EventFacts';
import {LinkButton} from '../../components/LinkButton';
import {Notice} from '../../components/Notice';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {getUrlPath} from '../../paths';
import {CustomerLayout} from '../CustomerLayout';
import {NameField} from '../NameField';

const LOW_SEAT_COUNT = 10;

function findClosedReason(event: BrandEvent): string | undefined {
  if (event.state === 'cancelled') return 'This event has been cancelled.';
  if (event.state === 'over') return 'This event is over.';
  return findRegistrationRefusal(event)?.message;
}

interface RegistrationPageProps {
  brand: Brand;
  event: BrandEvent;
  /** Set when the guest comes from their card, which supplies their details. */
  card?: ActiveCard;
  form?: FormState;
}

export function RegistrationPage({
  brand,
  event,
  card,
  form,
}: RegistrationPageProps) {
  const closedReason = findClosedReason(event);
  const freeSeatCount = (event.capacity ?? Infinity) - event.registeredCount;
  return (
    <CustomerLayout brand={brand} title={event.title}>
      <header className="pass">
        <BrandMark brand={brand} />
        <h1 className="pass-headline">
          <bdi>{event.title}</bdi>
        </h1>
        <EventFacts event={event} />
      </header>
      {closedReason ? (
        <Notice tone="warning">{closedReason}</Notice>
      ) : (
        <Form state={form} className="panel stack">
          {freeSeatCount <= LOW_SEAT_COUNT && (
            <Notice tone="warning">
              {formatQuantity(freeSeatCount, 'seat')} left
            </Notice>
          )}
          {card ? (
            <p>
              The ticket will be for{' '}
              <strong>
                <bdi>{card.holderName}</bdi>
              </strong>
              , and kept on your card.
            </p>
          ) : (
            <>
              <NameField />
              <TextField
                name="email"
                label="Email"
                hint="We send your ticket there, and tell you if the event changes."
                isOptional
                type="email"
                autoComplete="email"
              />
            </>
          )}
          <Button>Register</Button>
          <p className="hint">
            <bdi>{brand.name}</bdi> uses your details for this event’s guest
            list.
          </p>
        </Form>
      )}
      {card && (
        <LinkButton variant="text" href={getUrlPath(card.url)}>
          Back to my card
        </LinkButton>
      )}
    </CustomerLayout>
  );
}
