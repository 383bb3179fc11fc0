import { randomInt, randomUUID } from 'node:crypto';
import type { CodeRequest } from '@meal-logging/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { challenges, users } from '../../database/schema/auth.ts';
import { calculateHmac } from '../../hmac.ts';
import { deleteAttempt, recordAttempt } from './attempt-limits.ts';
import type { AuthDependencies } from './auth-dependencies.ts';
import { createCodeEmail } from './code-email.ts';
import { hashPassword } from './passwords.ts';

type Challenge = typeof challenges.$inferSelect;

interface CodeSubmission {
  challengeId: string;
  code: string;
  ip: string;
  /** When set, a challenge for any other address is invalid. */
  expectedEmail?: string;
}

const CODE_LIFETIME_MINUTES = 10;

function calculateCodeHmac(secret: string, challengeId: string, code: string): string {
  return calculateHmac(secret, 'sign-in-code', `${challengeId}:${code}`);
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'code is wrong, expired or already used');
}

/** Emails a code and returns its challenge id. Earlier codes stay valid, so a stranger's request cancels none. */
export async function sendChallenge(
  dependencies: AuthDependencies,
  { email, timezone, password }: CodeRequest & { password?: string },
  ip: string,
): Promise<string> {
  const { config, database, mailer, now } = dependencies;
  const attemptId = await recordAttempt(dependencies, { kind: 'code_request', email, ip });
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database.insert(challenges).values({
    id,
    email,
    timezone,
    codeHmac: calculateCodeHmac(config.APP_SECRET, id, code),
    passwordHash: password ? await hashPassword(password) : null,
    expiresAt: addMinutes(now(), CODE_LIFETIME_MINUTES),
  });

  const isRepeatedSignUp = Boolean(password) && (await database.$count(users, eq(users.email, email))) > 0;
  try {
    await mailer.sendMail(
      createCodeEmail({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES, isRepeatedSignUp }),
    );
  } catch (error) {
    // Retries during an SMTP outage must not use up the hour's codes.
    await database.delete(challenges).where(eq(challenges.id, id));
    await deleteAttempt(database, attemptId);
    throw error;
  }
  return id;
}

/** Deletes the challenge and runs `onVerified` in one transaction, so a code takes effect exactly once. */
export async function consumeChallenge<Result>(
  dependencies: AuthDependencies,
  { challengeId, code, ip, expectedEmail }: CodeSubmission,
  onVerified: (transaction: QueryExecutor, challenge: Challenge) => Promise<Result>,
): Promise<Result> {
  const { config, database, now } = dependencies;
  const isPending = and(
    eq(challenges.id, challengeId),
    gt(challenges.expiresAt, now()),
    expectedEmail === undefined ? undefined : eq(challenges.email, expectedEmail),
  );
  const [challenge] = await database.select().from(challenges).where(isPending);
  if (!challenge) throw createInvalidCodeError();

  const attemptId = await recordAttempt(dependencies, { kind: 'code_failure', email: challenge.email, ip });
  const codeHmac = calculateCodeHmac(config.APP_SECRET, challengeId, code);
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(challenges)
      .where(and(isPending, eq(challenges.codeHmac, codeHmac)));
    if (!rowCount) throw createInvalidCodeError();
    await deleteAttempt(transaction, attemptId);
    return onVerified(transaction, challenge);
  });
}
