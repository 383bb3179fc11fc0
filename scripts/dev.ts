import { fileURLToPath } from 'node:url';
import { concurrently } from 'concurrently';
import { createDatabaseIfAbsent } from '../apps/server/dev/database-admin.ts';
import { parseDevConfig } from '../apps/server/dev/dev-config.ts';
import { exitOnStartupError } from '../apps/server/src/startup-error.ts';

/** With these, the Expo CLI contacts no Expo service, opens no window and generates no tsconfig.json. */
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function runDevProcesses(): Promise<void> {
  const config = parseDevConfig(process.env);
  // Done before anything starts, so that a missing PostgreSQL prints one message and nothing else.
  await createDatabaseIfAbsent(config.DATABASE_URL);

  const webPort = Number(process.env.WEB_PORT || 8081);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://127.0.0.1:${config.PORT}`;
  console.log(
    `\nApp: http://localhost:${webPort}\nAPI: ${apiUrl}\nSign-in codes are printed here. Ctrl-C stops everything.\n`,
  );

  const { result } = concurrently(
    [
      { name: 'api', command: 'node --import tsx apps/server/dev/main.ts' },
      {
        name: 'app',
        command: `expo start --web --port ${webPort}`,
        cwd: fileURLToPath(new URL('../apps/mobile/dev', import.meta.url)),
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue'] },
  );
  // concurrently has already printed which process failed.
  await result.catch(() => (process.exitCode = 1));
}

await runDevProcesses().catch(exitOnStartupError);
