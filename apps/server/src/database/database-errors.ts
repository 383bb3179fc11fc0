import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { ApiError } from '../api-error.ts';

/** SQLSTATEs: connection, authorisation, resources, shutdown, missing database, read-only or closed database. */
const OUTAGE_STATE_PATTERN = /^(08|28|53|57|3D000|25006|55000)/;
/** SQLSTATEs for a NUL byte in text, a NUL in jsonb, and text that is invalid for its type (a lone surrogate). */
const INVALID_TEXT_STATES = ['22021', '22P05', '22P02'];
const DISK_FULL_STATE = '53100';

export function createOutageError(cause: unknown): ApiError {
  return new ApiError('database_unavailable', 'the database is unavailable', { cause });
}

/** Returns null unless `error` is a query failure that an outage or the client's input explains. */
export function convertDatabaseError(error: unknown): ApiError | null {
  if (!(error instanceof DrizzleQueryError)) return null;
  const { cause } = error;
  if (cause instanceof TypeError || cause instanceof RangeError) return null;
  // Any other error that PostgreSQL did not send comes from the socket or the pool, and many have no code.
  if (!(cause instanceof DatabaseError)) return createOutageError(cause);

  const state = cause.code ?? '';
  if (state === DISK_FULL_STATE) return new ApiError('storage_full', 'the database is full', { cause });
  if (INVALID_TEXT_STATES.includes(state)) {
    return new ApiError('invalid_request', 'the request contains a NUL character or malformed text');
  }
  return OUTAGE_STATE_PATTERN.test(state) ? createOutageError(cause) : null;
}
