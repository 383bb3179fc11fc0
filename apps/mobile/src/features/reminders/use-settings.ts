import { DEFAULT_SETTINGS, type Settings } from '@meal-logging/domain';
import { useRecord } from '../session/use-local-query';

/** Undefined while loading. */
export function useSettings(): Settings | undefined {
  const settings = useRecord('settings');
  return settings === null ? DEFAULT_SETTINGS : settings;
}
