import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../api-error.ts';
import { createBatchLoader } from '../../database/batch-loader.ts';
import { deletedAccountTokens } from '../../database/schema/account.ts';
import { sessions, users } from '../../database/schema/auth.ts';
import type { AuthDependencies } from './auth-dependencies.ts';
import { hashToken } from './sessions.ts';

export type AuthenticatedUser = Pick<
  typeof users.$inferSelect,
  'id' | 'email' | 'timezone' | 'premiumExpiresAt'
>;

type AuthenticationHook = (request: FastifyRequest) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    /** Use it as a route's `onRequest` hook, which runs before the body is read. */
    authenticate: AuthenticationHook;
  }
  interface FastifyRequest {
    /** Set only on routes that use `app.authenticate`. */
    user: AuthenticatedUser;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'the Authorization header must hold a bearer token');
  return token;
}

export function createAuthenticationHook({ database, now }: AuthDependencies): AuthenticationHook {
  const { id, email, timezone, premiumExpiresAt } = users;
  const sessionQuery = database
    .select({
      user: { id, email, timezone, premiumExpiresAt },
      tokenHash: sessions.tokenHash,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql`any(${sql.placeholder('tokenHashes')})`))
    .prepare('find_sessions');
  const sessionLoader = createBatchLoader(
    (tokenHashes) => sessionQuery.execute({ tokenHashes }),
    (session) => session.tokenHash,
  );

  return async (request) => {
    const tokenHash = hashToken(getBearerToken(request));
    const session = await sessionLoader.load(tokenHash);
    if (
      !session &&
      (await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash)))
    ) {
      throw new ApiError('account_deleted', "the token's account was deleted");
    }
    if (!session || session.expiresAt <= now()) {
      throw new ApiError('unauthorized', 'the token is unknown, expired or revoked');
    }
    request.user = session.user;
  };
}
