import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { ChangeTopic } from '../../database/database';
import { createRequiredContext } from '../../ui/required-context';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useMinuteEffect } from '../../ui/use-minute-effect';
import { useAccount, useSessionStore } from '../session/session-context';
import { useToday } from '../session/use-today';
import { PetStore } from './pet-store';
import { useLoggedDayRepository } from './use-logged-day-repository';

const PET_TOPICS: readonly ChangeTopic[] = ['meal', 'reward', 'firstLog', 'pet'];

const [Provider, usePetStore] = createRequiredContext<PetStore>('PetProvider');
export { usePetStore };

export function PetProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useSessionStore();
  const { records } = useAccount().repositories;
  const loggedDays = useLoggedDayRepository();
  const isDiaryComplete = true;
  const today = useToday();
  const [store] = useState(() => new PetStore({ records, loggedDays }, () => new Date()));
  const refreshProgress = useCallback(
    () => void store.refreshProgress(isDiaryComplete).catch(console.warn),
    [store, isDiaryComplete],
  );

  useEffect(refreshProgress, [refreshProgress, today]);
  useEffect(
    () =>
      database.subscribe((topics) => {
        if (topics.some((topic) => PET_TOPICS.includes(topic))) refreshProgress();
      }),
    [database, refreshProgress],
  );
  useForegroundEffect(refreshProgress);
  useMinuteEffect(() => store.updateClock());

  return <Provider value={store}>{children}</Provider>;
}
