import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Relative to the workspace whose `build` script runs this file. */
const EXPORT_DIRECTORY = 'dist';

// The worker caches the files of the export only. API responses never pass through a cache.
const { warnings } = await generateSW({
  globDirectory: EXPORT_DIRECTORY,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  swDest: join(EXPORT_DIRECTORY, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // A page comes from the server whenever that answers, so a new release appears at the next load.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: {
        precacheFallback: { fallbackURL: 'index.html' },
        // These functions are copied into the worker as text, so they can use nothing else in this file.
        plugins: [
          {
            requestWillFetch: async ({ request }) => {
              const timeoutMs = 3000;
              return new Request(request, { signal: AbortSignal.timeout(timeoutMs) });
            },
            fetchDidSucceed: async ({ response }) => {
              if (response.status >= 500)
                throw new Error(`The page request returned status ${response.status}`);
              return response;
            },
          },
        ],
      },
    },
  ],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
