import { formatLocalDate, type LocalDate } from '@meal-logging/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Checks at each full minute. One timer for midnight would miss a change of the clock or the time zone. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleCheck(): void {
    timer = setTimeout(
      () => {
        listener();
        scheduleCheck();
      },
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
  }
  scheduleCheck();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => formatLocalDate(new Date()));
}
