import {createTransport} from 'nodemailer';
import type {Settings} from '../settings';

const SMTP_TIMEOUT_MS = 15_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Inline images, which `html` refers to as `cid:<cid>`. */
  attachments?: {
    filename: string;
    cid: string;
    content: string;
    encoding: 'base64';
  }[];
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export function createMailer({smtpUrl, mailFrom}: Settings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async send(message) {
      try {
        await transport.sendMail({...message, from: mailFrom});
      } catch (error) {
        // The SMTP server's own text often quotes the recipient, which must stay out of logs.
        const {code, responseCode} = error as {
          code?: string;
          responseCode?: number;
        };
        throw new Error(
          `Sending through SMTP_URL failed: code=${code}, responseCode=${responseCode}`,
        );
      }
    },
  };
}
