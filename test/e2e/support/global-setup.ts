import { execSync } from 'node:child_process';
import setUpDatabaseTests from '../../../apps/server/test/global-setup.ts';

export function exportWebApp(workspaceName: string) {
  if (process.env.E2E_SKIP_BUILD) return;
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' };
  execSync(`npm run build --workspace ${workspaceName}`, { env, stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Exports the dev entry, which is the production app with a stand-in store. */
export default async function setUpBrowserTests() {
  const tearDown = await setUpDatabaseTests();
  exportWebApp('@meal-logging/mobile-dev');
  return tearDown;
}
