import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseDevConfig } from '../../../apps/server/dev/dev-config.ts';
import { createDevOverrides } from '../../../apps/server/dev/dev-overrides.ts';
import { startSmtpInbox } from '../../../apps/server/dev/fakes/smtp-inbox.ts';
import { startServer } from '../../../apps/server/src/server.ts';
import { FakeClock } from '../../../apps/server/test/fakes/fake-clock.ts';
import { startFakeModelServer } from '../../../apps/server/test/fakes/fake-model-server.ts';
import { createTestDatabase } from '../../../apps/server/test/test-database.ts';

const DEV_WEB_DIRECTORY = fileURLToPath(new URL('../../../apps/mobile/dev/dist', import.meta.url));

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the real server on a database of its own, with a loopback SMTP inbox and a loopback model server. */
export async function startBackend(webDirectory = DEV_WEB_DIRECTORY) {
  const [database, inbox, modelServer, photoDirectory] = await Promise.all([
    createTestDatabase(),
    startSmtpInbox(),
    startFakeModelServer(),
    mkdtemp(join(tmpdir(), 'meal-logging-photos-')),
  ]);
  const clock = new FakeClock();
  const config = parseDevConfig({
    ...modelServer.environment,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    SMTP_URL: inbox.url,
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
    LOG_LEVEL: 'error',
  });
  const server = await startServer(config, { ...createDevOverrides(), webDirectory, now: clock.now });

  return {
    server,
    inbox,
    modelServer,
    clock,
    async close() {
      await modelServer.close();
      await server.close();
      await Promise.all([inbox.close(), database.drop(), rm(photoDirectory, { recursive: true })]);
    },
  };
}
