import { randomUUID } from 'node:crypto';
import { users } from '../src/database/schema/auth.ts';
import type { AppDependencies } from '../src/dependencies.ts';
import { hashPassword } from '../src/modules/auth/passwords.ts';
import { createSession } from '../src/modules/auth/sessions.ts';

interface TestUserOptions {
  email?: string;
  password?: string;
  timezone?: string;
  premiumExpiresAt?: Date;
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Inserts a signed-in user. The first argument is a TestApp or a RunningServer. */
export async function createTestUser(
  { dependencies: { database, now } }: { dependencies: AppDependencies },
  { email = createTestEmail(), password, timezone = 'UTC', premiumExpiresAt }: TestUserOptions = {},
) {
  const id = randomUUID();
  const passwordHash = password ? await hashPassword(password) : null;
  await database
    .insert(users)
    .values({ id, email, passwordHash, timezone, premiumExpiresAt, createdAt: now() });
  const { token } = await createSession(database, { id, email }, now());
  return { id, email, token, headers: { authorization: `Bearer ${token}` } };
}
