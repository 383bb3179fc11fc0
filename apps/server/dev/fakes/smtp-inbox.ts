import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../../src/mail/mailer.ts';

export interface SmtpInbox {
  /** The value for SMTP_URL. */
  url: string;
  /** Oldest first, with lower-case header names. A message is here before its sender gets the acknowledgement. */
  messages: MailMessage[];
  /** Throws when `email` has received no code. */
  getLatestCode(email: string): string;
  close(): Promise<void>;
}

export function findCode(message: MailMessage): string | undefined {
  return message.subject.match(/\b\d{6}\b/)?.[0];
}

export function getLatestCode(messages: MailMessage[], email: string): string {
  const code = messages
    .filter(({ to }) => to === email)
    .map(findCode)
    .findLast(Boolean);
  if (!code) throw new Error(`no message to ${email} contains a code`);
  return code;
}

/** Starts a loopback SMTP server that keeps each message and delivers none. */
export async function startSmtpInbox(onMessage?: (message: MailMessage) => void): Promise<SmtpInbox> {
  const messages: MailMessage[] = [];

  async function storeMessage(source: Buffer): Promise<void> {
    const { to, subject = '', text = '', html, headers } = await PostalMime.parse(source);
    const message = {
      to: to?.[0]?.address ?? '',
      subject,
      text,
      html,
      headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
    };
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      buffer(stream)
        .then(storeMessage)
        .then(() => acknowledge(), acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode: (email) => getLatestCode(messages, email),
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
