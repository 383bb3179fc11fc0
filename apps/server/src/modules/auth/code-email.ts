import type { MailMessage } from '../../mail/mailer.ts';

interface CodeEmailDetails {
  email: string;
  code: string;
  lifetimeMinutes: number;
  /** A sign-up for an address that has an account. Only the mailbox's owner may learn that. */
  isRepeatedSignUp: boolean;
}

export function createCodeEmail({
  email,
  code,
  lifetimeMinutes,
  isRepeatedSignUp,
}: CodeEmailDetails): MailMessage {
  const paragraphs = [
    `Your code is ${code}`,
    `Enter it in your food diary within ${lifetimeMinutes} minutes. It works once. Please don’t share it with anyone.`,
    isRepeatedSignUp &&
      'You already have an account. This code signs you in to it, and the password you just chose replaces your old one.',
    'If you didn’t ask for a code, you can ignore this email.',
  ];
  return {
    to: email,
    subject: `${code} is your food diary code`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
