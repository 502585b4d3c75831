import type {ActionFailure} from '../store/actionTypes';

interface FailureDescription {
  tone: 'warning' | 'danger';
  title: string;
  message?: string;
}

const NOT_SAVED_TITLES = {
  connection: 'No connection – nothing was saved',
  server: 'Something went wrong on our side – nothing was saved',
  storage: 'This phone’s storage is full – nothing was saved',
};

export function describeFailure(failure: ActionFailure): FailureDescription {
  switch (failure.status) {
    case 'refused':
      return {tone: 'danger', title: failure.refusal.message};
    case 'not_saved':
      return {tone: 'danger', title: NOT_SAVED_TITLES[failure.cause]};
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
