import {formatCode, palette} from '@stampwell/domain';
import {formatEventTime} from '../../dateFormats';
import {getCardTextColor} from '../cards/cardColors';
import type {TicketDescription} from './ticketDescription';

export const QR_CONTENT_ID = 'ticket-qr';
/** Eight pixels for each of the 29 modules of a ticket's QR and its quiet zone. */
export const QR_SIZE = 232;

interface GuestMailBodyProps {
  description: TicketDescription;
  introduction: string;
}

/** Mail clients load no stylesheets, so the styles are inline. */
export function GuestMailBody({description, introduction}: GuestMailBodyProps) {
  const {brand, event, ticket, url, invalidReason} = description;
  const cardColors = {
    background: brand.cardColor,
    color: getCardTextColor(brand.cardColor),
  };
  return (
    <div style={{maxWidth: 420, fontFamily: 'sans-serif', color: palette.text}}>
      <p>
        Hello <bdi>{ticket.guestName}</bdi>,
      </p>
      <p>{introduction}</p>
      <div style={{...cardColors, padding: '8px 20px', borderRadius: 16}}>
        <p dir="auto">{brand.name}</p>
        <h2 dir="auto">{event.title}</h2>
        <p>{formatEventTime(event)}</p>
        {event.place && <p dir="auto">{event.place}</p>}
      </div>
      {!invalidReason && (
        <div style={{textAlign: 'center'}}>
          <img
            src={`cid:${QR_CONTENT_ID}`}
            alt="The ticket’s QR code"
            width={QR_SIZE}
            height={QR_SIZE}
            // Without it, React adds a preload link.
            loading="lazy"
          />
          <h3>{formatCode(ticket.code)}</h3>
          <a href={url}>Open your ticket</a>
        </div>
      )}
      {brand.contact && (
        <p>
          Questions? <bdi>{brand.contact}</bdi>
        </p>
      )}
    </div>
  );
}
