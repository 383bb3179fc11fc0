import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';

/** Calls `effect` once a minute while the component is mounted. */
export function useMinuteEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const timer = setInterval(() => runEffect(), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
}
