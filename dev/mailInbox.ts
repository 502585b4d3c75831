import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface MailInbox {
  port: number;
  smtpUrl: string;
  /** Oldest first. */
  messages: ReceivedMail[];
  stop(): Promise<void>;
}

/** A local SMTP server that keeps every message in memory. Port 0 picks a free one. */
export async function startMailInbox(requestedPort = 0): Promise<MailInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(recipient => recipient.address);
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        messages.push({
          to,
          subject,
          text,
          html: html || '',
          receivedAt: new Date(),
        });
        callback();
      }, callback);
    },
  });
  // A sender that is killed resets its connection, which must not end this process.
  smtpServer.on('error', () => {});

  const listener = smtpServer.listen(requestedPort, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  return {
    port,
    smtpUrl: `smtp://127.0.0.1:${port}`,
    messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
