import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const APP_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, '.cache/bundles');
const STAND_IN_PATH = /\/(apps|packages)\/[^/]+\/(dev|test)\/|\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
}

// Expo ships no Hermes compiler for Linux on Arm, and bytecode does not change which modules are bundled.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArguments],
  {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['web', 'ios', 'android']) {
  const sources = listBundledSources(platform);
  // Without this, a change in the format of the paths would make the next assertion vacuous.
  assert(
    sources.some((source) => source.endsWith('/apps/mobile/index.ts')),
    `${platform}: no production entry`,
  );
  assert.deepEqual(
    sources.filter((source) => STAND_IN_PATH.test(source)),
    [],
    `${platform}: a stand-in is bundled`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
rmSync(OUTPUT_DIRECTORY, { recursive: true });
