import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies.ts';
import { disableWeeklyEmail } from './email-preference.ts';
import { UNSUBSCRIBE_PAGES } from './unsubscribe-pages.ts';
import { verifyUnsubscribeToken } from './unsubscribe-token.ts';

/** `scope` must be an encapsulated context, because this replaces its body parsers. */
export function registerUnsubscribeRoutes(
  scope: FastifyInstance,
  dependencies: Pick<AppDependencies, 'config' | 'database' | 'now'>,
): void {
  // A one-click request is URL-encoded or multipart. The token alone authorizes it, so the body is discarded.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  scope.route<{ Params: { token: string } }>({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:token',
    async handler(request, reply) {
      void reply.type('text/html; charset=utf-8');
      const userId = verifyUnsubscribeToken(dependencies.config.APP_SECRET, request.params.token);
      if (!userId) return reply.code(404).send(UNSUBSCRIBE_PAGES.invalidLink);
      // Mail scanners follow links, so only a POST changes anything.
      if (request.method !== 'POST') return UNSUBSCRIBE_PAGES.confirmation;
      await disableWeeklyEmail(dependencies, userId);
      return UNSUBSCRIBE_PAGES.unsubscribed;
    },
  });
}
