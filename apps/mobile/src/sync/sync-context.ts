import type { Database } from '../database/database';
import { AppError } from '../services/app-error';
import type { Services } from '../services/services';

export type SyncServices = Pick<
  Services,
  'apiClient' | 'photoStore' | 'photoFiles' | 'networkMonitor' | 'createId'
>;

/** Bound to one account, whichever is active, so that no work in flight continues as another. */
export interface SyncContext {
  database: Database;
  services: SyncServices;
  userId: string;
  getToken: () => string | null;
  /** Aborts when the account leaves the device. */
  signal: AbortSignal;
}

export function assertNotAborted({ signal, userId }: SyncContext): void {
  if (signal.aborted) throw new AppError('canceled', `Sync has stopped for userId ${userId}`);
}

/** Returns the account's token, or rejects with the reason that no request can succeed now. */
export async function requireConnection(context: SyncContext): Promise<string> {
  assertNotAborted(context);
  const token = context.getToken();
  if (token === null) throw new AppError('unauthorized', `No token is stored for userId ${context.userId}`);
  if (!(await context.services.networkMonitor.isOnline()))
    throw new AppError('offline', 'The device is offline');
  return token;
}
