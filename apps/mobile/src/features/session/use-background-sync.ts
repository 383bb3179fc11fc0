import { useEffect } from 'react';
import { AppState } from 'react-native';
import { getDeviceTimeZone } from '../../services/device/time-zone';
import { useServices } from '../../services/services-provider';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import type { DeviceAccount } from './session-store';

/** Inactive accounts sync too, so that a switch delays no backup and a deletion reaches them. */
export function useBackgroundSync(accounts: readonly DeviceAccount[]): void {
  const { authService } = useServices();

  useEffect(() => {
    const stopFunctions = accounts.map(({ sync }) => sync.startScheduler());
    // Leaving the foreground starts a sync as well, because timers are about to be suspended.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') for (const { sync } of accounts) void sync.syncNow();
    });
    return () => {
      subscription.remove();
      for (const stopScheduler of stopFunctions) stopScheduler();
    };
  }, [accounts]);

  // A failure changes nothing here: the cached sign-in continues, and SessionStore handles a rejected token.
  useForegroundEffect(() => {
    for (const { token } of accounts) {
      if (token) authService.refresh(token, { timezone: getDeviceTimeZone() }).catch(console.info);
    }
  });
}
