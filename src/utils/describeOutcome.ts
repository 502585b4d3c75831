import type {CheckInResult, Redemption} from '@stampwell/domain';
import type {ActionOutcome} from '../store/actionTypes';

interface OutcomeDescription {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  message?: string;
}

const NOT_SAVED_TITLES = {
  connection: 'No connection – nothing was saved',
  server: 'Something went wrong on our side – nothing was saved',
  storage: 'This phone’s storage is full – nothing was saved',
};

/** The server also answers a hand-over or a check-in that changed nothing. */
function describeSavedResult(savedResult: unknown): OutcomeDescription {
  const {alreadyRedeemed, result}: Partial<Redemption & CheckInResult> =
    Object(savedResult);
  if (alreadyRedeemed) return {tone: 'warning', title: 'Already handed over'};
  if (result === 'already_arrived')
    return {tone: 'warning', title: 'Already arrived'};
  if (result === 'not_valid') return {tone: 'danger', title: 'Not valid'};
  return {tone: 'success', title: 'Confirmed – it was saved'};
}

export function describeOutcome(outcome: ActionOutcome): OutcomeDescription {
  switch (outcome.status) {
    case 'saved':
      return describeSavedResult(outcome.result);
    case 'refused':
      return {tone: 'danger', title: outcome.refusal.message};
    case 'not_saved':
      return {tone: 'danger', title: NOT_SAVED_TITLES[outcome.cause]};
    case 'unconfirmed':
      return {
        tone: 'warning',
        title: 'Connection lost – not confirmed yet',
        message: 'Trying again is safe: it cannot count twice.',
      };
    case 'expired':
      return {
        tone: 'warning',
        title: 'Too long ago to confirm',
        message: 'Ask a manager to check the history before entering it again.',
      };
  }
}
