import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { ValidationError } from 'yup';

export interface SerializedError {
  type: string;
  message?: string;
  code?: unknown;
  stack?: string[];
  cause?: SerializedError;
}

/** These error classes quote query parameters or input in their messages, which may be secrets or meal contents. */
function getSafeMessage(error: Error): string | undefined {
  if (error instanceof DrizzleQueryError) return error.query;
  if (error instanceof DatabaseError && error.code?.startsWith('22')) return error.routine;
  if (error instanceof ValidationError) return error.path;
  if (error instanceof SyntaxError) return undefined;
  return error.message;
}

function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +)at .+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{ err }` and always pass a message: without one, pino uses the error's unfiltered message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
