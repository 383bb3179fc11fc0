import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyServerOptions,
} from 'fastify';
import type { Config } from '../config.ts';
import { handleError, MAX_JSON_BYTES } from './error-handler.ts';
import { registerPhotoForms } from './photo-form.ts';

/** The time allowed for receiving a request: enough for three photos on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 120_000;

function createHelmetOptions(config: Config): FastifyHelmetOptions {
  const directives = {
    // SQLite and the barcode decoder are WebAssembly; picked photos are blob: and data: URLs.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:', new URL(config.EXPO_PUBLIC_OPEN_FOOD_FACTS_URL).origin],
    // Upgrading would break a server that is reached over plain HTTP.
    upgradeInsecureRequests: null,
  };
  return { contentSecurityPolicy: { directives } };
}

function parseTrustProxy(value: string): FastifyServerOptions['trustProxy'] {
  if (value === 'true' || value === 'false') return value === 'true';
  return /^\d+$/.test(value) ? (_address, hopIndex) => hopIndex < Number(value) : value;
}

/** Logs the route pattern, not the URL, because a URL can hold a token. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, statusCode: reply.statusCode, durationMs },
      'request completed',
    );
    done();
  });
}

/** Without this, `close` waits out the keep-alive timeout of each connection that had a request in flight. */
function closeConnectionsWhenDrained(app: FastifyInstance): void {
  let activeRequestCount = 0;
  let isClosing = false;
  const closeIfDrained = (): void => {
    if (isClosing && activeRequestCount === 0) app.server.closeAllConnections();
  };
  app.server.on('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      closeIfDrained();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    closeIfDrained();
  });
}

/** Creates the Fastify instance with the behaviour that all routes share. */
export async function createHttpServer(config: Config, logger: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: parseTrustProxy(config.TRUST_PROXY),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    forceCloseConnections: false,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id).header('cache-control', 'no-store');
    done();
  });
  logRequests(app);
  closeConnectionsWhenDrained(app);

  await app.register(helmet, createHelmetOptions(config));
  // Any origin may call the API: it authenticates by bearer token and sets no cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['x-request-id'],
    maxAge: 7200,
    strictPreflight: false,
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await registerPhotoForms(app);
  return app;
}
