import {
  codeRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyCodeRequestSchema,
  type ChallengeResponse,
  type SessionResponse,
} from '@meal-logging/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../api-error.ts';
import { users } from '../../database/schema/auth.ts';
import { parseInput } from '../../http/parse-input.ts';
import { deleteExpiredAttempts } from './attempt-limits.ts';
import type { AuthDependencies } from './auth-dependencies.ts';
import { createAuthenticationHook, getBearerToken } from './authenticate.ts';
import { deleteExpiredChallenges, sendChallenge } from './challenges.ts';
import { assertUncommonPassword } from './passwords.ts';
import { deleteExpiredSessions, extendSession, revokeSession } from './sessions.ts';
import { signInWithCode, signInWithPassword } from './sign-in.ts';

function assertKnownTimezone(timezone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
  } catch {
    throw new ApiError('invalid_request', 'timezone must be an IANA time zone name, such as Asia/Seoul');
  }
}

export function registerAuthModule(app: FastifyInstance, dependencies: AuthDependencies): void {
  app.decorateRequest('user');
  app.decorate('authenticate', createAuthenticationHook(dependencies));

  app.post('/auth/sign-up', async (request): Promise<ChallengeResponse> => {
    const body = parseInput(signUpRequestSchema, request.body);
    assertKnownTimezone(body.timezone);
    assertUncommonPassword(body.password);
    return { challengeId: await sendChallenge(dependencies, body, request.ip) };
  });

  app.post('/auth/request-code', async (request): Promise<ChallengeResponse> => {
    const body = parseInput(codeRequestSchema, request.body);
    assertKnownTimezone(body.timezone);
    return { challengeId: await sendChallenge(dependencies, body, request.ip) };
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
      assertKnownTimezone(timezone);
      await dependencies.database.update(users).set({ timezone }).where(eq(users.id, id));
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
    async run() {
      await deleteExpiredChallenges(dependencies);
      await deleteExpiredSessions(dependencies);
      await deleteExpiredAttempts(dependencies);
    },
  });
}
