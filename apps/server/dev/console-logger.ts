import { pino, type Logger } from 'pino';
import { createLogger, type SerializedError } from '../src/logger.ts';

interface LogEntry {
  level: number;
  msg: string;
  err?: SerializedError;
  method?: string;
  route?: string;
  statusCode?: number;
  durationMs?: number;
}

function formatError({ type, message, stack = [], cause }: SerializedError, showsStack: boolean): string[] {
  const lines = [`${type}: ${message ?? ''}`, ...(showsStack && !cause ? stack : [])];
  return cause ? [...lines, ...formatError(cause, showsStack)] : lines;
}

/** Prints plain text. Completed requests show only at the `debug` level, so that sign-in codes stay in view. */
export function createConsoleLogger(logLevel: string, printText: (text: string) => void): Logger {
  function printEntry({ level, msg, err, method, route, statusCode, durationMs }: LogEntry): void {
    if (statusCode === undefined) {
      printText([msg, ...(err ? formatError(err, pino.levels.labels[level] === 'error') : [])].join('\n  '));
    } else if (logLevel === 'debug') {
      printText(`${method} ${route ?? '(no route)'} ${statusCode} ${durationMs} ms`);
    }
  }
  return createLogger(logLevel, { write: (line) => printEntry(JSON.parse(line)) });
}
