import { getLatestCode } from '../../dev/fakes/smtp-inbox.ts';
import { ApiError } from '../../src/api-error.ts';
import type { Mailer, MailMessage } from '../../src/mail/mailer.ts';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  isAvailable = true;

  async sendMail(message: MailMessage) {
    if (!this.isAvailable) throw new ApiError('mail_unavailable', 'isAvailable is false');
    this.messages.push(message);
  }

  getLatestCode(email: string) {
    return getLatestCode(this.messages, email);
  }
}
