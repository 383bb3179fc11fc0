import { getDeviceTimeZone } from '../../services/device/time-zone';
import { useServices } from '../../services/services-provider';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useAccount } from './session-context';

/** A failure changes nothing here: the cached sign-in continues, and SessionStore handles a rejected token. */
export function useTokenRefresh(): void {
  const { authService } = useServices();
  const { token } = useAccount();
  useForegroundEffect(() => {
    if (token) authService.refresh(token, { timezone: getDeviceTimeZone() }).catch(console.info);
  });
}
