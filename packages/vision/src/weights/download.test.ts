import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ensureModelFile } from './download.ts';
import { getLocalOffset } from './model-files.ts';

const PUBLISHED_CONTENT = 'header|text tower|vision tower';
const LOCAL_CONTENT = 'header|vision tower';
const file = {
  fileName: 'model.weights',
  hubPath: 'publisher/model.safetensors',
  byteRanges: [
    { start: 0, end: 7 },
    { start: 18, end: 30 },
  ],
  sha256: createHash('sha256').update(LOCAL_CONTENT).digest('hex'),
};

let server, options, handleRequest;

beforeEach(async () => {
  handleRequest = vi.fn((request, response) => {
    const [start, end] = request.headers.range.match(/\d+/g).map(Number);
    response.writeHead(206).end(PUBLISHED_CONTENT.slice(start, end + 1));
  });
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  options = {
    modelDirectory: await mkdtemp(path.join(tmpdir(), 'model-directory-')),
    hubEndpoint: `http://127.0.0.1:${server.address().port}/`,
    logger: { info: vi.fn(), warn: vi.fn() },
  };
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(options.modelDirectory, { recursive: true });
});

it('downloads only byteRanges from hubEndpoint and logs its progress', async () => {
  expect(await readFile(await ensureModelFile(file, options), 'utf8')).toBe(LOCAL_CONTENT);
  expect(handleRequest.mock.calls[0][0].url).toBe('/publisher/model.safetensors');
  expect(options.logger.info).toHaveBeenLastCalledWith(expect.stringContaining('100%'));
  expect(await readdir(options.modelDirectory)).toEqual(['model.weights']);
});

it('maps an offset in the published file to the local file', () => {
  expect(getLocalOffset(file, PUBLISHED_CONTENT.indexOf('sion'))).toBe(LOCAL_CONTENT.indexOf('sion'));
});

it('sends no request when the local file matches its checksum', async () => {
  await writeFile(path.join(options.modelDirectory, file.fileName), LOCAL_CONTENT);
  await ensureModelFile(file, options);
  expect(handleRequest).not.toHaveBeenCalled();
});

it('replaces a damaged file of the same size', async () => {
  await writeFile(path.join(options.modelDirectory, file.fileName), LOCAL_CONTENT.toUpperCase());
  expect(await readFile(await ensureModelFile(file, options), 'utf8')).toBe(LOCAL_CONTENT);
  expect(options.logger.warn).toHaveBeenCalledOnce();
});

it('lets two downloads share one directory', async () => {
  await Promise.all([ensureModelFile(file, options), ensureModelFile(file, options)]);
  expect(await readdir(options.modelDirectory)).toEqual(['model.weights']);
});

it.each([
  ['sends other bytes', (response) => response.writeHead(206).end('garbage'), /SHA-256/],
  ['ignores the Range header', (response) => response.end(PUBLISHED_CONTENT), /received 200/],
  ['lacks the file', (response) => response.writeHead(404).end(), /received 404/],
  [
    'disconnects',
    (response) => response.writeHead(206).write('he', () => response.destroy()),
    /terminated|failed/,
  ],
])('leaves no file when the hub %s', async (_, sendResponse, expectedMessage) => {
  handleRequest.mockImplementation((_request, response) => sendResponse(response));
  await expect(ensureModelFile(file, options)).rejects.toThrow(expectedMessage);
  expect(await readdir(options.modelDirectory)).toEqual([]);
});

it('stops and leaves no file when signal aborts', async () => {
  const controller = new AbortController();
  handleRequest.mockImplementation(() => controller.abort());
  await expect(ensureModelFile(file, options, controller.signal)).rejects.toThrow(/abort/);
  expect(await readdir(options.modelDirectory)).toEqual([]);
});

it('removes the partial file of a killed process, and keeps a recent one', async () => {
  for (const name of ['old.partial', 'recent.partial'])
    await writeFile(path.join(options.modelDirectory, name), '');
  await utimes(path.join(options.modelDirectory, 'old.partial'), 0, 0);
  await ensureModelFile(file, options);
  expect((await readdir(options.modelDirectory)).sort()).toEqual(['model.weights', 'recent.partial']);
});
