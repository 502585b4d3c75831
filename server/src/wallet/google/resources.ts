import type {walletobjects_v1} from '@googleapis/walletobjects';
import {formatCode} from '@stampwell/domain';
import type {ActiveCard} from '../../features/cards/cardDescription';
import type {TicketDescription} from '../../features/events/ticketDescription';
import type {Settings} from '../../settings';
import {buildGoogleImageUrl, GOOGLE_CALLBACK_PATH} from '../paths';
import {
  describePassBalance,
  describeTicketStatus,
  listCardDetails,
  type PassText,
  VOIDED_CARD_TEXT,
} from '../passText';
import type {PassSubject} from '../subject';

type LoyaltyObject = walletobjects_v1.Schema$LoyaltyObject;
type TicketObject = walletobjects_v1.Schema$EventTicketObject;
type GoogleClass =
  | walletobjects_v1.Schema$LoyaltyClass
  | walletobjects_v1.Schema$EventTicketClass;

export type GoogleObject = LoyaltyObject & TicketObject;
export type GoogleMessage = walletobjects_v1.Schema$Message;

export const RESOURCE_NAMES = {
  card: {class: 'loyaltyclass', object: 'loyaltyobject'},
  ticket: {class: 'eventticketclass', object: 'eventticketobject'},
} as const;

export type ResourceName = (typeof RESOURCE_NAMES)[PassSubject['kind']][
  'class' | 'object'];

function localizeText(value: string): walletobjects_v1.Schema$LocalizedString {
  return {defaultValue: {language: 'en-GB', value}};
}

function toTextModule({
  key,
  label,
  value,
}: PassText): walletobjects_v1.Schema$TextModuleData {
  return {id: key, header: label, body: value};
}

/** A brand's cards share one class, and so do an event's tickets. */
function buildClassId(issuerId: string, subject: PassSubject): string {
  return `${issuerId}.${subject.kind === 'card' ? subject.brand.id : subject.event.id}`;
}

export function buildObjectIds(
  issuerId: string,
  passId: string,
  subject: PassSubject,
) {
  return {
    id: `${issuerId}.${passId}`,
    classId: buildClassId(issuerId, subject),
  };
}

export function buildClass(
  settings: Settings,
  issuerId: string,
  subject: PassSubject,
): GoogleClass & {id: string} {
  const {brand} = subject;
  const logo = {sourceUri: {uri: buildGoogleImageUrl(settings, brand, 'logo')}};
  const sharedFields = {
    id: buildClassId(issuerId, subject),
    issuerName: brand.name,
    // Required on every write; Google changes it to APPROVED.
    reviewStatus: 'UNDER_REVIEW',
    hexBackgroundColor: brand.cardColor,
    countryCode: brand.country,
    multipleDevicesAndHoldersAllowedStatus: 'MULTIPLE_HOLDERS',
    callbackOptions: {url: settings.publicUrl + GOOGLE_CALLBACK_PATH},
  } satisfies GoogleClass;

  if (subject.kind === 'card') {
    return {
      ...sharedFields,
      programName:
        brand.programType === 'stamps' ? 'Stamp card' : 'Points card',
      programLogo: logo,
      accountNameLabel: 'Member',
      accountIdLabel: 'Card number',
    } satisfies walletobjects_v1.Schema$LoyaltyClass;
  }
  const {title, startsAt, endsAt, place} = subject.event;
  return {
    ...sharedFields,
    logo,
    // Without it, Google guesses which tickets to group.
    eventId: subject.event.id,
    eventName: localizeText(title),
    dateTime: {start: startsAt, end: endsAt ?? undefined},
    // Google requires both parts, and an event has one line for its place.
    venue: place
      ? {name: localizeText(place), address: localizeText(place)}
      : undefined,
  } satisfies walletobjects_v1.Schema$EventTicketClass;
}

function buildCardContent(settings: Settings, card: ActiveCard): LoyaltyObject {
  const {brand} = card;
  const balance = describePassBalance(card);
  const content: LoyaltyObject = {
    state: 'ACTIVE',
    accountName: card.holderName,
    accountId: card.number,
    barcode: {
      type: 'QR_CODE',
      value: card.number,
      alternateText: formatCode(card.number),
    },
    // A string, because Google's integer balance has only 32 bits.
    loyaltyPoints: {label: balance.label, balance: {string: balance.value}},
    secondaryLoyaltyPoints: {
      label: 'Gifts',
      balance: {string: String(card.gifts.length)},
    },
    linksModuleData: {
      uris: [{id: 'link', uri: card.url, description: 'Card and settings'}],
    },
  };
  const details = listCardDetails(card);
  // An omitted field is cleared with PUT, whereas PATCH may ignore an empty array.
  if (details.length > 0) content.textModulesData = details.map(toTextModule);
  if (brand.programType === 'stamps') {
    const stampCount = Math.min(card.balance, brand.stampsForGift);
    content.heroImage = {
      sourceUri: {
        uri: buildGoogleImageUrl(settings, brand, `stamps-${stampCount}`),
      },
      contentDescription: localizeText(card.balanceText),
    };
  }
  return content;
}

function buildTicketContent(description: TicketDescription): TicketObject {
  const {ticket, invalidReason, expiresAt, url} = description;
  return {
    // A checked-in ticket stays active, because its guest may need to show it again.
    state: invalidReason ? 'INACTIVE' : 'ACTIVE',
    ticketHolderName: ticket.guestName,
    ticketNumber: ticket.code,
    barcode: {
      type: 'QR_CODE',
      value: ticket.code,
      alternateText: formatCode(ticket.code),
    },
    validTimeInterval: {end: {date: expiresAt}},
    textModulesData: [toTextModule(describeTicketStatus(description))],
    linksModuleData: {
      uris: [{id: 'link', uri: url, description: 'Your ticket'}],
    },
  };
}

/** An object's fields, apart from its ids and messages. */
export function buildObjectContent(
  settings: Settings,
  subject: PassSubject,
): GoogleObject {
  if (subject.kind === 'ticket') return buildTicketContent(subject);
  if (!subject.isVoided) return buildCardContent(settings, subject);
  return {
    state: 'INACTIVE',
    textModulesData: [
      toTextModule({key: 'status', label: 'Card', value: VOIDED_CARD_TEXT}),
    ],
  };
}
