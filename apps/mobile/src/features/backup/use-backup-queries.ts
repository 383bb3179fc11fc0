import type { UnsyncedCounts } from '../../database/backup-repository';
import type { SyncState } from '../../database/sync-repository';
import { useLocalQuery } from '../session/use-local-query';

/** Selects one field, so that a change of the others renders nothing. Null before the first sync. */
export function useSyncStateField<Field extends keyof SyncState>(
  field: Field,
): SyncState[Field] | null | undefined {
  return useLocalQuery(
    { name: 'syncState', topics: ['syncState'], parameters: field },
    async ({ backup }) => {
      const state = await backup.findSyncState();
      return state && state[field];
    },
  );
}

export function useUnsyncedCounts(): UnsyncedCounts | undefined {
  return useLocalQuery({ name: 'unsyncedCounts', topics: ['outbox', 'backup', 'draft'] }, ({ backup }) =>
    backup.countUnsyncedData(),
  );
}
