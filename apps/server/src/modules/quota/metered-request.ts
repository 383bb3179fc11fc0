import { createHash } from 'node:crypto';
import type { ApiErrorCode, QuotaKind } from '@meal-logging/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { string } from 'yup';
import { ApiError } from '../../api-error.ts';
import { createDisconnectSignal } from '../../http/disconnect-signal.ts';
import { parseInput } from '../../http/parse-input.ts';
import { lockUser } from '../auth/lock-user.ts';
import {
  chargeQuota,
  LEASE_DURATION_MS,
  releaseQuota,
  renewLease,
  reserveQuota,
  type QuotaDependencies,
} from './reservations.ts';

type BodyPart = string | Uint8Array;

interface MeteredOperation<Result> {
  kind: QuotaKind;
  /** The parsed content of the request. A retry with the same Idempotency-Key must have the same parts. */
  bodyParts: BodyPart[];
  /** `signal` aborts when the client disconnects. The result is stored as JSON. */
  run(signal: AbortSignal): Promise<Result>;
}

const idempotencyKeySchema = string().matches(
  /^[ -~]{1,255}$/,
  'Idempotency-Key must be 1-255 ASCII characters',
);

/** These failures use no model time, so retries during an outage do not reach the hourly cap. */
const FAILURE_CODES_BEFORE_MODEL: ApiErrorCode[] = [
  'invalid_image',
  'image_too_large',
  'model_loading',
  'model_busy',
  'model_unavailable',
];

function hashBodyParts(bodyParts: BodyPart[]): string {
  const hash = createHash('sha256');
  for (const part of bodyParts) hash.update(`${Buffer.byteLength(part)}:`).update(part);
  return hash.digest('base64url');
}

/** Runs the operation of an authenticated route for one quota unit, which is charged only if it succeeds. */
export async function runMeteredRequest<Result>(
  dependencies: QuotaDependencies,
  reply: FastifyReply,
  { kind, bodyParts, run }: MeteredOperation<Result>,
): Promise<Result> {
  const { user, headers, log } = reply.request;
  const outcome = await reserveQuota(dependencies, {
    userId: user.id,
    kind,
    idempotencyKey: parseInput(idempotencyKeySchema, headers['idempotency-key']),
    bodyHash: hashBodyParts(bodyParts),
  });
  if ('result' in outcome) return outcome.result as Result;

  const { reservation } = outcome;
  const signal = createDisconnectSignal(reply);
  // Logging is enough: a reservation that can be neither renewed nor released ends with its lease.
  const logFailure = (error: unknown): void => log.warn({ err: error }, 'quota reservation update failed');
  const renewalTimer = setInterval(
    () => void renewLease(dependencies, reservation).catch(logFailure),
    LEASE_DURATION_MS / 4,
  );
  try {
    const result = await run(signal);
    signal.throwIfAborted();
    await chargeQuota(dependencies, reservation, result);
    return result;
  } catch (error) {
    const hasReachedModel = !(error instanceof ApiError && FAILURE_CODES_BEFORE_MODEL.includes(error.code));
    await releaseQuota(dependencies, reservation, hasReachedModel).catch(logFailure);
    // A write inside `run` violates a foreign key if the account was deleted meanwhile, which lockUser reports.
    if (error instanceof DrizzleQueryError) await lockUser(dependencies.database, user.id, 'key share');
    throw error;
  } finally {
    clearInterval(renewalTimer);
  }
}
