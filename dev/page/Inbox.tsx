import {format} from 'date-fns';
import type {ReceivedMail} from '../mailInbox';

const MAX_VISIBLE_MESSAGES = 12;

interface InboxProps {
  messages: ReceivedMail[];
}

export function Inbox({messages}: InboxProps) {
  if (messages.length === 0) {
    return (
      <p className="muted">
        No mail yet. Sign in by email, and the code appears here.
      </p>
    );
  }
  const newestMessages = messages.slice(-MAX_VISIBLE_MESSAGES).reverse();
  return newestMessages.map(({to, subject, text, receivedAt}, index) => (
    <details key={index} open={index === 0}>
      <summary>
        <strong>{subject}</strong>
        <span className="muted">
          {to.join(', ')} at {format(receivedAt, 'HH:mm:ss')}
        </span>
      </summary>
      <p className="mail-text">{text}</p>
    </details>
  ));
}
