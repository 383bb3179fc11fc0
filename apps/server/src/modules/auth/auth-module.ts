import {
  codeRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyCodeRequestSchema,
  type ChallengeResponse,
  type SessionResponse,
} from '@meal-logging/domain';
import { subHours } from 'date-fns/subHours';
import { eq, lte } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../api-error.ts';
import { deleteInBatches } from '../../database/delete-rows.ts';
import { deletedAccountTokens } from '../../database/schema/account.ts';
import { authAttempts, challenges, sessions, users } from '../../database/schema/auth.ts';
import { parseInput } from '../../http/parse-input.ts';
import { LONGEST_WINDOW_HOURS } from './attempt-limits.ts';
import type { AuthDependencies } from './auth-dependencies.ts';
import { createAuthenticationHook, getBearerToken } from './authenticate.ts';
import { sendChallenge } from './challenges.ts';
import { assertUncommonPassword } from './passwords.ts';
import { extendSession, revokeSession } from './sessions.ts';
import { signInWithCode, signInWithPassword } from './sign-in.ts';

/** Returns the canonical name. Names ignore case, and each stored spelling would cost a cached formatter. */
function parseTimezone(timezone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone;
  } catch {
    throw new ApiError('invalid_request', 'timezone must be an IANA time zone name, such as Asia/Seoul');
  }
}

async function deleteExpiredRows({ database, now }: AuthDependencies): Promise<void> {
  for (const table of [challenges, sessions, deletedAccountTokens]) {
    await deleteInBatches(database, table, lte(table.expiresAt, now()));
  }
  await deleteInBatches(
    database,
    authAttempts,
    lte(authAttempts.createdAt, subHours(now(), LONGEST_WINDOW_HOURS)),
  );
}

export function registerAuthModule(app: FastifyInstance, dependencies: AuthDependencies): void {
  app.decorateRequest('user');
  app.decorate('authenticate', createAuthenticationHook(dependencies));

  app.post('/auth/sign-up', async (request): Promise<ChallengeResponse> => {
    const body = parseInput(signUpRequestSchema, request.body);
    const timezone = parseTimezone(body.timezone);
    assertUncommonPassword(body.password);
    return { challengeId: await sendChallenge(dependencies, { ...body, timezone }, request.ip) };
  });

  app.post('/auth/request-code', async (request): Promise<ChallengeResponse> => {
    const body = parseInput(codeRequestSchema, request.body);
    const timezone = parseTimezone(body.timezone);
    return { challengeId: await sendChallenge(dependencies, { ...body, timezone }, request.ip) };
  });

  app.post('/auth/verify-code', async (request): Promise<SessionResponse> => {
    const body = parseInput(verifyCodeRequestSchema, request.body);
    if (body.newPassword) assertUncommonPassword(body.newPassword);
    return signInWithCode(dependencies, body, request.ip);
  });

  app.post('/auth/sign-in', async (request): Promise<SessionResponse> => {
    return signInWithPassword(dependencies, parseInput(signInRequestSchema, request.body), request.ip);
  });

  // The token is extended, not rotated: a lost response would otherwise sign the device out.
  app.post('/auth/refresh', { onRequest: app.authenticate }, async (request): Promise<SessionResponse> => {
    const { timezone } = parseInput(refreshRequestSchema, request.body);
    const { id, email } = request.user;
    if (timezone !== request.user.timezone) {
      await dependencies.database
        .update(users)
        .set({ timezone: parseTimezone(timezone) })
        .where(eq(users.id, id));
    }
    const token = getBearerToken(request);
    await extendSession(dependencies, token);
    return { token, user: { id, email } };
  });

  app.post('/auth/sign-out', { onRequest: app.authenticate }, async (request, reply) => {
    await revokeSession(dependencies, getBearerToken(request));
    return reply.code(204).send();
  });

  app.backgroundJobs.push({
    name: 'delete-expired-auth-rows',
    schedule: '7 * * * *',
    run: () => deleteExpiredRows(dependencies),
  });
}
