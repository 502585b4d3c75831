import {formatCode, formatQuantity} from '@stampwell/domain';
import type {Barcode, Field, PassProps} from 'passkit-generator';
import {formatBrandTime} from '../../dateFormats';
import type {
  ActiveCard,
  VoidedCard,
} from '../../features/cards/cardDescription';
import type {TicketDescription} from '../../features/events/ticketDescription';
import {
  describePassBalance,
  describeTicketStatus,
  listCardDetails,
  VOIDED_CARD_TEXT,
} from '../passText';
import type {PassSubject} from '../subject';

type FieldGroup =
  `${'header' | 'primary' | 'secondary' | 'auxiliary' | 'back'}Fields`;

/** The part of pass.json that differs between cards and tickets. */
export interface PassLayout {
  style: 'storeCard' | 'eventTicket';
  properties: PassProps;
  fields: Record<FieldGroup, Field[]>;
  /** The lock-screen text for each field that may cause a notice, most important first. */
  changeMessages: Record<string, string>;
}

const NO_FIELDS: PassLayout['fields'] = {
  headerFields: [],
  primaryFields: [],
  secondaryFields: [],
  auxiliaryFields: [],
  backFields: [],
};

function buildBarcode(code: string): Barcode {
  return {
    format: 'PKBarcodeFormatQR',
    message: code,
    messageEncoding: 'iso-8859-1',
    altText: formatCode(code),
  };
}

/** Wallet shows a notice only for a changed value, so a repeated text gets its time appended. */
function describeLatestUpdate({brand, updates}: ActiveCard): string {
  const [latest, ...earlier] = updates;
  if (!latest) return 'No updates yet';
  return earlier.some(update => update.text === latest.text)
    ? `${latest.text} (${formatBrandTime(latest.sentAt, 'd MMM, HH:mm:ss', brand)})`
    : latest.text;
}

function listEarlierUpdateFields({brand, updates}: ActiveCard): Field[] {
  const value = updates
    .slice(1)
    .map(
      ({sentAt, text}) => `${formatBrandTime(sentAt, 'd MMM', brand)}: ${text}`,
    )
    .join('\n\n');
  return value
    ? [{key: 'earlierUpdates', label: 'Earlier updates', value}]
    : [];
}

function summarizeGifts({gifts}: ActiveCard): string {
  if (gifts.length > 1) return formatQuantity(gifts.length, 'gift');
  return gifts[0]?.title ?? 'None';
}

function buildCardLayout(card: ActiveCard): PassLayout {
  const {brand, progressText} = card;
  const balance = describePassBalance(card);
  return {
    style: 'storeCard',
    properties: {
      description: `${brand.name} loyalty card`,
      barcodes: [buildBarcode(card.number)],
    },
    fields: {
      ...NO_FIELDS,
      // Only the header shows while the card is in Wallet's stack.
      headerFields: [balance],
      // A primary field is drawn over the strip, where a stamp card has its stamps.
      primaryFields:
        brand.programType === 'points'
          ? [
              {
                key: 'points',
                label: progressText ?? balance.label,
                value: balance.value,
              },
            ]
          : [],
      secondaryFields: [
        {key: 'holder', label: 'Member', value: card.holderName},
        {
          key: 'gifts',
          label: 'Gifts',
          value: summarizeGifts(card),
          textAlignment: 'PKTextAlignmentRight',
        },
      ],
      backFields: [
        // Present from the first version, because a new field causes no notice.
        {
          key: 'news',
          label: 'Latest update',
          value: describeLatestUpdate(card),
        },
        ...(progressText
          ? [{key: 'progress', label: 'Next', value: progressText}]
          : []),
        ...listCardDetails(card),
        ...listEarlierUpdateFields(card),
        {key: 'link', label: 'Your card and its settings', value: card.url},
      ],
    },
    changeMessages: {
      news: '%@',
      gifts: card.gifts.length > 0 ? 'Ready to collect: %@' : 'Gifts left: %@',
      balance: `${balance.label}: %@`,
    },
  };
}

function buildVoidedCardLayout({brand}: VoidedCard): PassLayout {
  return {
    style: 'storeCard',
    properties: {description: `${brand.name} loyalty card`, voided: true},
    // The key is reused, because a new field causes no notice.
    fields: {
      ...NO_FIELDS,
      secondaryFields: [
        {key: 'balance', label: 'Card', value: VOIDED_CARD_TEXT},
      ],
    },
    changeMessages: {balance: 'Your card: %@'},
  };
}

function buildTicketLayout(description: TicketDescription): PassLayout {
  const {brand, event, ticket, invalidReason} = description;
  const formatStart = (pattern: string) =>
    formatBrandTime(event.startsAt, pattern, brand);
  return {
    style: 'eventTicket',
    properties: {
      description: `Ticket for ${event.title}`,
      barcodes: invalidReason ? undefined : [buildBarcode(ticket.code)],
      voided: invalidReason !== undefined,
      // iOS 17 and earlier read only the singular key.
      relevantDate: event.startsAt,
      relevantDates: [
        {
          startDate: event.startsAt,
          endDate: event.endsAt ?? description.expiresAt,
        },
      ],
      expirationDate: description.expiresAt,
    },
    fields: {
      headerFields: [
        {key: 'day', label: formatStart('HH:mm'), value: formatStart('d MMM')},
      ],
      primaryFields: [{key: 'event', label: 'Event', value: event.title}],
      secondaryFields: [
        {
          key: 'start',
          label: 'When',
          value: formatStart('EEE d MMM yyyy, HH:mm'),
        },
        {key: 'place', label: 'Where', value: event.place ?? brand.name},
      ],
      auxiliaryFields: [
        {key: 'guest', label: 'Guest', value: ticket.guestName},
        describeTicketStatus(description),
      ],
      backFields: [
        {key: 'contact', label: 'Contact', value: brand.contact},
        {key: 'link', label: 'Your ticket', value: description.url},
      ].filter(field => field.value),
    },
    changeMessages: {
      status: '%@',
      start: 'New time: %@',
      place: 'New place: %@',
    },
  };
}

export function buildPassLayout(subject: PassSubject): PassLayout {
  if (subject.kind === 'ticket') return buildTicketLayout(subject);
  return subject.isVoided
    ? buildVoidedCardLayout(subject)
    : buildCardLayout(subject);
}
