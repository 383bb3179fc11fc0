import { execSync } from 'node:child_process';
import setUpDatabaseTests from '../../../apps/server/test/global-setup.ts';

/** Exports the dev entry, which is the production app with a stand-in store. */
export default async function setUpBrowserTests() {
  const tearDown = await setUpDatabaseTests();
  if (!process.env.E2E_SKIP_BUILD) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' };
    execSync('npm run build --workspace @meal-logging/mobile-dev', {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  return tearDown;
}
