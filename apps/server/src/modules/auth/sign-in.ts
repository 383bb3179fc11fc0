import assert from 'node:assert/strict';
import type {
  DeleteAccountRequest,
  SessionResponse,
  SignInRequest,
  VerifyCodeRequest,
} from '@meal-logging/domain';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../api-error.ts';
import type { QueryExecutor } from '../../database/database.ts';
import { sessions, users } from '../../database/schema/auth.ts';
import { deleteAttempt, recordAttempt } from './attempt-limits.ts';
import type { AuthDependencies } from './auth-dependencies.ts';
import { consumeChallenge } from './challenges.ts';
import { hashPassword, verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is wrong');
}

async function checkPassword<Result>(
  dependencies: AuthDependencies,
  { email, password, ip }: SignInRequest & { ip: string },
  onVerified: (transaction: QueryExecutor, user: SessionResponse['user']) => Promise<Result>,
): Promise<Result> {
  const { database } = dependencies;
  const attemptId = await recordAttempt(dependencies, { kind: 'password_failure', email, ip });
  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isCorrect) throw createInvalidCredentialsError();

  return database.transaction(async (transaction) => {
    // A password change that committed during hashing must not be followed by a token for the old password.
    const [lockedUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('no key update');
    if (lockedUser?.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    await deleteAttempt(transaction, attemptId);
    return onVerified(transaction, user);
  });
}

export function signInWithPassword(
  dependencies: AuthDependencies,
  request: SignInRequest,
  ip: string,
): Promise<SessionResponse> {
  return checkPassword(dependencies, { ...request, ip }, (transaction, user) =>
    createSession(transaction, user, dependencies.now()),
  );
}

/** Creates the account if the address has none. Setting a password revokes every earlier token. */
export function signInWithCode(
  dependencies: AuthDependencies,
  { challengeId, code, newPassword }: VerifyCodeRequest,
  ip: string,
): Promise<SessionResponse> {
  return consumeChallenge(dependencies, { challengeId, code, ip }, async (transaction, challenge) => {
    const { email, timezone } = challenge;
    const passwordHash = newPassword ? await hashPassword(newPassword) : challenge.passwordHash;
    const [user] = await transaction
      .insert(users)
      .values({ email, timezone, passwordHash, createdAt: dependencies.now() })
      .onConflictDoUpdate({ target: users.email, set: { timezone, passwordHash: passwordHash ?? undefined } })
      .returning();
    assert(user);
    if (passwordHash) await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    return createSession(transaction, user, dependencies.now());
  });
}

/**
 * Checks the password or a fresh code of the signed-in `email`, under the limits of a sign-in, and runs
 * `onVerified` in the transaction that consumes the code.
 */
export function reauthenticate<Result>(
  dependencies: AuthDependencies,
  { email, ip, password = '', challengeId, code }: DeleteAccountRequest & { email: string; ip: string },
  onVerified: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  return challengeId && code
    ? consumeChallenge(dependencies, { challengeId, code, ip, expectedEmail: email }, onVerified)
    : checkPassword(dependencies, { email, password, ip }, onVerified);
}
