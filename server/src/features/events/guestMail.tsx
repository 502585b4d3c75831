import {formatCode} from '@stampwell/domain';
import {compact} from 'es-toolkit';
import {toString as drawQrCode} from 'qrcode';
import {renderToStaticMarkup} from 'react-dom/server';
import sharp from 'sharp';
import type {Context} from '../../context';
import {formatEventTime} from '../../dateFormats';
import type {MailMessage} from '../../mail/mailer';
import {GuestMailBody, QR_CONTENT_ID, QR_SIZE} from './GuestMailBody';
import {describeTicket, type TicketDescription} from './ticketDescription';
import type {TicketRow} from './ticketQueries';

const GUEST_MAILS = {
  registered: {
    subject: 'Your ticket',
    introduction: 'You are registered. Show this ticket at the door.',
  },
  event_changed: {
    subject: 'New time or place',
    introduction:
      'The time or place of this event has changed. Your ticket is still valid.',
  },
  event_cancelled: {
    subject: 'Event cancelled',
    introduction: 'We are sorry: this event has been cancelled.',
  },
  ticket_cancelled: {
    subject: 'Ticket cancelled',
    introduction: 'Your ticket for this event has been cancelled.',
  },
};

export type GuestMailKind = keyof typeof GUEST_MAILS;

function buildText(
  {brand, event, ticket, url, invalidReason}: TicketDescription,
  introduction: string,
): string {
  const paragraphs = [
    `Hello ${ticket.guestName},`,
    introduction,
    compact([
      brand.name,
      event.title,
      formatEventTime(event),
      event.place,
    ]).join('\n'),
    !invalidReason && `Ticket ${formatCode(ticket.code)}\n${url}`,
    brand.contact && `Questions? ${brand.contact}`,
  ];
  return `${compact(paragraphs).join('\n\n')}\n`;
}

async function buildQrAttachments(
  code: string,
): Promise<MailMessage['attachments']> {
  // qrcode's own PNG encoder would block the event loop.
  const svg = await drawQrCode(code, {type: 'svg', width: QR_SIZE});
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return [
    {
      filename: 'ticket.png',
      cid: QR_CONTENT_ID,
      content: png.toString('base64'),
      encoding: 'base64',
    },
  ];
}

/** Sends an email about the ticket as it is now, if its guest gave an address. */
export async function sendGuestMail(
  context: Context,
  {email, token}: Pick<TicketRow, 'email' | 'token'>,
  kind: GuestMailKind,
): Promise<void> {
  const description = email && (await describeTicket(context, token));
  if (!description) return;

  const {event, ticket, invalidReason} = description;
  // The ticket can have become invalid while its job was queued.
  if (invalidReason && (kind === 'registered' || kind === 'event_changed'))
    return;

  const {subject, introduction} = GUEST_MAILS[kind];
  await context.mailer.send({
    to: email,
    subject: `${subject}: ${event.title}`,
    text: buildText(description, introduction),
    html: renderToStaticMarkup(
      <GuestMailBody description={description} introduction={introduction} />,
    ),
    attachments: invalidReason ? [] : await buildQrAttachments(ticket.code),
  });
}
