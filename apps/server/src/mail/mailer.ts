import { createTransport } from 'nodemailer';
import { ApiError } from '../api-error.ts';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects with `mail_unavailable` unless the SMTP server accepts the message. */
  sendMail(message: MailMessage): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer ignores other options beside a URL, so the timeouts are query parameters.
  const url = new URL(smtpUrl);
  for (const name of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (error) {
        // A refusal quotes the recipient, and the cause is logged.
        const cause = new Error((error as Error).message.replaceAll(message.to, 'RECIPIENT'));
        throw new ApiError('mail_unavailable', 'the SMTP server did not accept the message', { cause });
      }
    },
  };
}
