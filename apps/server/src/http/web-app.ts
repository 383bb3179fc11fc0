import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../api-error.ts';

/** Metro puts a content hash in the name of each bundle and asset. */
const HASHED_FILE_PATTERN = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the web export in `webDirectory`, if there is one, and answers every request that matches no route. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string | null): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, filePath) {
        const isHashed = HASHED_FILE_PATTERN.test(filePath);
        void reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isNavigation =
      ['GET', 'HEAD'].includes(request.method) && request.headers.accept?.includes('text/html');
    if (webDirectory && isNavigation) void reply.sendFile('index.html');
    else throw new ApiError('not_found', `no ${request.method} route matches this path`);
  });
}
