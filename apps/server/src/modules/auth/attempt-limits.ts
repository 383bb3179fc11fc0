import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { and, count, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../../api-error.ts';
import { acquireTransactionLock } from '../../database/advisory-lock.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { authAttempts } from '../../database/schema/auth.ts';
import { calculateHmac } from '../../hmac.ts';
import type { AuthDependencies } from './auth-dependencies.ts';

type AttemptKind = typeof authAttempts.$inferSelect.kind;

interface AttemptLimit {
  windowHours: number;
  perEmailAndIp: number;
  /** Higher than `perEmailAndIp`, so that one IP address cannot lock the owner out. */
  perEmail: number;
  /** High, because many users can share one IP address. */
  perIp: number;
}

export const LONGEST_WINDOW_HOURS = 24;
const FAILURE_LIMITS: AttemptLimit[] = [
  { windowHours: 1, perEmailAndIp: 10, perEmail: 40, perIp: 1000 },
  { windowHours: LONGEST_WINDOW_HOURS, perEmailAndIp: 30, perEmail: 100, perIp: 5000 },
];
const ATTEMPT_LIMITS: Record<AttemptKind, AttemptLimit[]> = {
  code_request: [{ windowHours: 1, perEmailAndIp: 5, perEmail: 20, perIp: 1000 }],
  code_failure: FAILURE_LIMITS,
  password_failure: FAILURE_LIMITS,
  purchase_verification: [{ windowHours: 1, perEmailAndIp: 60, perEmail: 120, perIp: 1000 }],
};

function calculateEmailHmac(secret: string, email: string): string {
  return calculateHmac(secret, 'attempt-email', email);
}

/** One IPv6 client can use any address of its /64 network. A trusted X-Forwarded-For may hold any text. */
function getClientNetwork(ip: string): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, 8).join('.') : ip;
}

function countMatches(condition: SQL | undefined): SQL<number> {
  return sql`${count()} filter (where ${condition})`.mapWith(Number);
}

/**
 * Counts an attempt and returns its id, or throws `rate_limited`. A guess is recorded as a failure before it is
 * checked, and deleted if it proves right, so parallel guesses cannot exceed a limit.
 */
export function recordAttempt(
  { config, database, now }: AuthDependencies,
  { kind, email, ip }: { kind: AttemptKind; email: string; ip: string },
): Promise<string> {
  const emailHmac = calculateEmailHmac(config.APP_SECRET, email);
  const ipHmac = calculateHmac(config.APP_SECRET, 'attempt-ip', getClientNetwork(ip));
  const matchesEmail = eq(authAttempts.emailHmac, emailHmac);
  const matchesIp = eq(authAttempts.ipHmac, ipHmac);

  return database.transaction(async (transaction) => {
    await acquireTransactionLock(transaction, emailHmac);
    for (const limit of ATTEMPT_LIMITS[kind]) {
      const [counts] = await transaction
        .select({
          perEmailAndIp: countMatches(and(matchesEmail, matchesIp)),
          perEmail: countMatches(matchesEmail),
          perIp: countMatches(matchesIp),
        })
        .from(authAttempts)
        .where(
          and(
            eq(authAttempts.kind, kind),
            or(matchesEmail, matchesIp),
            gt(authAttempts.createdAt, subHours(now(), limit.windowHours)),
          ),
        );
      for (const scope of ['perEmailAndIp', 'perEmail', 'perIp'] as const) {
        if (counts && counts[scope] >= limit[scope]) {
          throw new ApiError(
            'rate_limited',
            `the ${kind} limit of ${limit[scope]} in ${limit.windowHours} h is reached`,
          );
        }
      }
    }
    const id = randomUUID();
    await transaction.insert(authAttempts).values({ id, kind, emailHmac, ipHmac, createdAt: now() });
    return id;
  });
}

export async function deleteAttempt(executor: QueryExecutor, attemptId: string): Promise<void> {
  await executor.delete(authAttempts).where(eq(authAttempts.id, attemptId));
}

export async function deleteAttemptsForEmail(
  executor: QueryExecutor,
  secret: string,
  email: string,
): Promise<void> {
  await executor.delete(authAttempts).where(eq(authAttempts.emailHmac, calculateEmailHmac(secret, email)));
}
