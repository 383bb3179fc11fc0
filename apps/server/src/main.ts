import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseConfig } from './config.ts';
import { enableGracefulShutdown, startServer } from './server.ts';
import { exitOnStartupError } from './startup-error.ts';

const WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

async function startProductionServer(): Promise<void> {
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : null;
  const server = await startServer(parseConfig(process.env), { webDirectory });
  enableGracefulShutdown(server);
  const { config, logger } = server.dependencies;
  if (!webDirectory) logger.warn('serving the API only; `npm run build` creates the web app');
  if (!config.PUBLIC_URL) logger.warn('PUBLIC_URL is not set, so the weekly email has no links');
}

await startProductionServer().catch(exitOnStartupError);
