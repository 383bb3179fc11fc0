import { useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { createRepositories } from '../../database/repositories';
import { useServices } from '../../services/services-provider';
import { ActiveAccountProvider, useSessionStore } from './session-context';
import type { DeviceAccount } from './session-store';
import { LocalQueryInvalidator } from './use-local-query';

const SWR_CONFIGURATION: SWRConfiguration = { provider: () => new Map() };

/** Render it with `key={account.userId}`, so that switching accounts drops every cache and store below it. */
export function AccountProvider({
  account,
  children,
}: {
  account: DeviceAccount;
  children: ReactNode;
}): ReactNode {
  const { database } = useSessionStore();
  const { photoFiles } = useServices();
  const { userId, email, token, sync } = account;
  const repositories = useMemo(
    () => createRepositories(database, photoFiles, userId),
    [database, photoFiles, userId],
  );
  const activeAccount = useMemo(
    () => ({ userId, email, token, sync, repositories }),
    [userId, email, token, sync, repositories],
  );
  return (
    <ActiveAccountProvider value={activeAccount}>
      <SWRConfig value={SWR_CONFIGURATION}>
        <LocalQueryInvalidator />
        {children}
      </SWRConfig>
    </ActiveAccountProvider>
  );
}
