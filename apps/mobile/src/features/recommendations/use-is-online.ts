import { useEffect, useState } from 'react';
import { useServices } from '../../services/services-provider';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void networkMonitor.isOnline().then(setIsOnline);
    return networkMonitor.subscribe(setIsOnline);
  }, [networkMonitor]);
  return isOnline;
}
