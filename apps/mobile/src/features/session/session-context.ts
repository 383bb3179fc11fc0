import type { Repositories } from '../../database/repositories';
import { AppError } from '../../services/app-error';
import { createRequiredContext } from '../../ui/required-context';
import type { DeviceAccount, SessionStore, SignedInAccount } from './session-store';

export interface ActiveAccount extends DeviceAccount {
  repositories: Repositories;
}

export const [SessionStoreProvider, useSessionStore] = createRequiredContext<SessionStore>('RootLayout');
export const [ActiveAccountProvider, useAccount] = createRequiredContext<ActiveAccount>('AccountProvider');

export function requireToken({ userId, token }: SignedInAccount): string {
  if (token === null) throw new AppError('unauthorized', `No token is stored for userId ${userId}`);
  return token;
}
