import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };

type Variables = Record<string, string | number | undefined>;
type ServerProcess = ReturnType<typeof spawnServer>;

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs the `start` script, or another command that replaces its shell, so `childProcess` receives the signals. */
export function spawnServer(variables: Variables, command = manifest.scripts.start) {
  const env = { PATH: process.env.PATH, ...variables };
  const childProcess = spawn(command, { cwd: ROOT_DIRECTORY, env, shell: true });
  const server = { childProcess, output: '', exitCode: once(childProcess, 'close').then(([code]) => code) };
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.on('data', (chunk) => (server.output += chunk));
  }
  return server;
}

export async function waitForUrl(server: ServerProcess) {
  for (;;) {
    const url = server.output.match(/listening at (http:[^"]+)"/)?.[1];
    if (url) return url;
    const outcome = await Promise.race([once(server.childProcess.stdout, 'data'), server.exitCode]);
    if (!Array.isArray(outcome)) throw new Error(`the server exited before it listened:\n${server.output}`);
  }
}

export function stopServer({ childProcess, exitCode }: ServerProcess) {
  childProcess.kill('SIGTERM');
  return exitCode;
}
