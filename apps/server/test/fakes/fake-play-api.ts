import type { androidpublisher_v3 as AndroidPublisher } from '@googleapis/androidpublisher';
import Fastify from 'fastify';

interface TokenRoute {
  Params: { token: string };
}

/** Serves the two Play Developer API methods that the server calls, on loopback. */
export async function startFakePlayApi(packageName: string, accessToken: string) {
  const app = Fastify({ forceCloseConnections: true });
  const basePath = `/androidpublisher/v3/applications/${packageName}/purchases`;
  const purchases = new Map<string, AndroidPublisher.Schema$SubscriptionPurchaseV2>();
  /** Each method fails with the next of its status codes, if there is one. */
  const failureStatuses = { get: [] as number[], acknowledge: [] as number[] };

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send({});
  });
  app.get<TokenRoute>(`${basePath}/subscriptionsv2/tokens/:token`, async ({ params }, reply) => {
    const purchase = purchases.get(params.token);
    const statusCode = failureStatuses.get.shift() ?? (purchase ? 200 : 400);
    return reply.code(statusCode).send(statusCode === 200 ? purchase : {});
  });
  app.post<TokenRoute>(`${basePath}/subscriptions/:productId/tokens/:token`, async ({ params }, reply) => {
    const [token = '', method] = params.token.split(':');
    const purchase = method === 'acknowledge' ? purchases.get(token) : undefined;
    const failureStatus = failureStatuses.acknowledge.shift();
    if (failureStatus || !purchase) return reply.code(failureStatus ?? 400).send({});
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return reply.code(204).send();
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, purchases, failureStatuses, close: () => app.close() };
}
