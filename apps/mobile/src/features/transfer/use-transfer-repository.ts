import { useMemo } from 'react';
import { TransferRepository } from '../../database/transfer-repository';
import { useAccount, useSessionStore } from '../session/session-context';

export function useTransferRepository(): TransferRepository {
  const { database } = useSessionStore();
  const { userId } = useAccount();
  return useMemo(() => new TransferRepository(database, userId), [database, userId]);
}
