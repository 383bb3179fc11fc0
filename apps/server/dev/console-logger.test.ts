import { expect, it } from 'vitest';
import { createConsoleLogger } from './console-logger.ts';

function logEntries(logLevel) {
  const texts = [];
  const logger = createConsoleLogger(logLevel, (text) => texts.push(text));
  logger.info({ method: 'GET', route: '/usage', statusCode: 200, durationMs: 3 }, 'request completed');
  logger.info('Downloading weights: 40%');
  logger.warn({ err: new Error('mail failed', { cause: new Error('refused') }) }, 'request failed');
  return texts;
}

it('prints progress and failures as text, and completed requests only at the debug level', () => {
  const expectedTexts = [
    'Downloading weights: 40%',
    'request failed\n  Error: mail failed\n  Error: refused',
  ];
  expect(logEntries('info')).toEqual(expectedTexts);
  expect(logEntries('debug')).toEqual(['GET /usage 200 3 ms', ...expectedTexts]);
});
