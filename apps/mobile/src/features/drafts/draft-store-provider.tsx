import type { ReactNode } from 'react';
import useSWRImmutable from 'swr/immutable';
import { createRequiredContext } from '../../ui/required-context';
import { LoadingState } from '../../ui/status-views';
import { useAccount } from '../session/session-context';
import { DraftStore } from './draft-store';

const [Provider, useDraftStore] = createRequiredContext<DraftStore>('DraftStoreProvider');
export { useDraftStore };

export function DraftStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { repositories } = useAccount();
  const { data: draftStore, error } = useSWRImmutable<DraftStore, unknown>(
    'draftStore',
    async () => new DraftStore(await repositories.drafts.list(), repositories),
  );
  if (error) throw error;
  return draftStore ? <Provider value={draftStore}>{children}</Provider> : <LoadingState />;
}
