import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { ChangeTopic } from '../../database/database';
import { createRequiredContext } from '../../ui/required-context';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useMinuteEffect } from '../../ui/use-minute-effect';
import { useIsDiaryComplete } from '../backup/use-is-diary-complete';
import { useAccount, useSessionStore } from '../session/session-context';
import { useToday } from '../session/use-today';
import { PetStore } from './pet-store';
import { RewardRepository } from './reward-repository';
import { useLoggedDayRepository } from './use-logged-day-repository';

const PET_TOPICS: readonly ChangeTopic[] = ['meal', 'reward', 'firstLog', 'pet'];

const [Provider, usePetStore] = createRequiredContext<PetStore>('PetProvider');
export { usePetStore };

export function PetProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useSessionStore();
  const { userId, repositories } = useAccount();
  const loggedDays = useLoggedDayRepository();
  const isDiaryComplete = useIsDiaryComplete();
  const today = useToday();
  const [store] = useState(
    () =>
      new PetStore(
        { ...repositories, loggedDays, rewards: new RewardRepository(database, userId) },
        () => new Date(),
      ),
  );
  const refreshProgress = useCallback(() => void store.refreshProgress().catch(console.warn), [store]);

  useEffect(refreshProgress, [refreshProgress, today, isDiaryComplete]);
  useEffect(
    () =>
      database.subscribe((topics) => {
        // A restore pulls hundreds of pages, and its end causes a refresh.
        if (!isDiaryComplete && topics.includes('syncState')) return;
        if (topics.some((topic) => PET_TOPICS.includes(topic))) refreshProgress();
      }),
    [database, refreshProgress, isDiaryComplete],
  );
  useForegroundEffect(() => {
    store.updateClock();
    refreshProgress();
  });
  useMinuteEffect(() => store.updateClock());

  return <Provider value={store}>{children}</Provider>;
}
