import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect } from 'vitest';

/** Runs the production entry in a process of its own. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const entryPath = fileURLToPath(new URL('../src/main.ts', import.meta.url));
  const childProcess = spawn(process.execPath, ['--import', 'tsx', entryPath], { env: environment });
  const server = { childProcess, output: '', exitCode: once(childProcess, 'close').then(([code]) => code) };
  for (const stream of [childProcess.stdout, childProcess.stderr])
    stream.on('data', (chunk) => (server.output += chunk));
  return server;
}

export async function waitForUrl(server: ReturnType<typeof spawnServer>) {
  await expect.poll(() => server.output, { timeout: 50_000 }).toContain('listening');
  return server.output.match(/listening at (http:[^"]+)/)?.[1];
}
