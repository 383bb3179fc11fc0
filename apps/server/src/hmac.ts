import { createHmac } from 'node:crypto';

/** `purpose` separates the uses of one secret, so that an HMAC made for one is invalid for every other. */
export function calculateHmac(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}\0${value}`).digest('base64url');
}
