import {
  type Brand,
  classifyScannedCode,
  Refusal,
  type ScannedCodeKind,
} from '@stampwell/domain';
import {describeError} from '../../../services/api/errors';
import type {ResultSummary} from './resultSummary';

const UNKNOWN_CODE_REFUSALS = ['not_found', 'invalid_input'];

const UNKNOWN_CODE_SUMMARIES: Record<ScannedCodeKind, ResultSummary> = {
  ticket: {
    tone: 'warning',
    icon: 'ticket-confirmation-outline',
    title: 'This is an event ticket',
    detail: 'Use Scan ticket to check the guest in.',
  },
  card: {
    tone: 'danger',
    icon: 'credit-card-off-outline',
    title: 'No customer has this card',
  },
  link: {
    tone: 'danger',
    icon: 'link-variant',
    title: 'This is a web link, not a card',
    detail: 'Ask for their card, or try their mobile number.',
  },
  other: {
    tone: 'danger',
    icon: 'help',
    title: 'This is not one of your cards',
    detail: 'Ask for their card, or try their mobile number.',
  },
};

/** Says what a scanned code is, given that it is no customer's card. */
export function summarizeUnknownCode(
  code: string,
  {joinUrl}: Brand,
): ResultSummary {
  if (code !== joinUrl)
    return UNKNOWN_CODE_SUMMARIES[classifyScannedCode(code)];
  return {
    tone: 'warning',
    icon: 'qrcode-plus',
    title: 'This is your join QR',
    detail: 'Customers scan it with their own camera to get a card.',
  };
}

export function summarizeLookupError(
  error: unknown,
  code: string,
  brand: Brand,
): ResultSummary {
  if (
    !(error instanceof Refusal) ||
    !UNKNOWN_CODE_REFUSALS.includes(error.code)
  ) {
    return {
      tone: 'danger',
      icon: 'cloud-off-outline',
      title: 'Could not check this card',
      detail: describeError(error),
    };
  }
  // For a card number, only the server knows whether it was replaced.
  return {detail: error.message, ...summarizeUnknownCode(code, brand)};
}
