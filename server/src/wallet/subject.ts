import type {Context} from '../context';
import {
  type CardDescription,
  describeCard,
} from '../features/cards/cardDescription';
import {
  describeTicket,
  type TicketDescription,
} from '../features/events/ticketDescription';
import type {ReceivedUpdate} from '../features/updates/queries';
import type {WalletPass} from './passes';

/** The card or ticket that a pass shows. */
export type PassSubject =
  ({kind: 'card'} & CardDescription) | ({kind: 'ticket'} & TicketDescription);

export async function findSubject(
  context: Context,
  kind: PassSubject['kind'],
  pageToken: string,
): Promise<PassSubject | undefined> {
  if (kind === 'card') {
    const card = await describeCard(context, pageToken);
    return card && {kind, ...card};
  }
  const ticket = await describeTicket(context, pageToken);
  return ticket && {kind, ...ticket};
}

export async function getPassSubject(
  context: Context,
  pass: WalletPass,
): Promise<PassSubject> {
  const subject = await findSubject(
    context,
    pass.cardNumber ? 'card' : 'ticket',
    pass.pageToken,
  );
  if (!subject) throw new Error(`No card or ticket for passId=${pass.id}`);
  return subject;
}

export function isSubjectValid(subject: PassSubject): boolean {
  return subject.kind === 'card' ? !subject.isVoided : !subject.invalidReason;
}

/** Newest first. */
export function listSubjectUpdates(subject: PassSubject): ReceivedUpdate[] {
  return subject.kind === 'card' && !subject.isVoided ? subject.updates : [];
}
