import { useEffect, useEffectEvent } from 'react';

const MINUTE_MS = 60_000;

/** Calls `effect` once a minute while the component is mounted. */
export function useMinuteEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const timer = setInterval(() => runEffect(), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
}
