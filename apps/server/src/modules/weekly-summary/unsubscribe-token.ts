import { timingSafeEqual } from 'node:crypto';
import { calculateHmac } from '../../hmac.ts';

/** The token never expires, so the link in an old email works. It permits nothing but unsubscribing. */
export function createUnsubscribeToken(appSecret: string, userId: string): string {
  return `${userId}.${calculateHmac(appSecret, 'unsubscribe', userId)}`;
}

/** Returns the id of the token's user, or null when the signature is wrong. */
export function verifyUnsubscribeToken(appSecret: string, token: string): string | null {
  const [userId = ''] = token.split('.');
  const actualBytes = Buffer.from(token);
  const expectedBytes = Buffer.from(createUnsubscribeToken(appSecret, userId));
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes)
    ? userId
    : null;
}
