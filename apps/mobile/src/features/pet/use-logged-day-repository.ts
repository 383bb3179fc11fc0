import { useMemo } from 'react';
import { useAccount, useSessionStore } from '../session/session-context';
import { LoggedDayRepository } from './logged-day-repository';

export function useLoggedDayRepository(): LoggedDayRepository {
  const { database } = useSessionStore();
  const { userId } = useAccount();
  return useMemo(() => new LoggedDayRepository(database, userId), [database, userId]);
}
