import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { ApiError } from '../../api-error.ts';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const COMMON_PASSWORDS: ReadonlySet<string> = new Set(dictionary['passwords-common']);
const CHARACTER_SEQUENCES = ['01234567890', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiopasdfghjklzxcvbnm'];
const REPETITION_PATTERN = /^(.{1,4})\1+$/su;

function isCommonText(text: string): boolean {
  return COMMON_PASSWORDS.has(text) || CHARACTER_SEQUENCES.some((sequence) => sequence.includes(text));
}

/** Also checks for repetitions, sequences and reversals, which COMMON_PASSWORDS leaves out. */
export function assertUncommonPassword(password: string): void {
  const text = password.toLowerCase();
  if (REPETITION_PATTERN.test(text) || isCommonText(text) || isCommonText([...text].reverse().join(''))) {
    throw new ApiError('weak_password', 'password is too common');
  }
}

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'), ARGON2_OPTIONS);
}

/** Takes equally long when `passwordHash` is null, so the response time does not show whether an account exists. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFC'));
  await hashPassword(password);
  return false;
}
