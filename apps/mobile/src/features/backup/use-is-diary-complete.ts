import { useLocalQuery } from '../session/use-local-query';

/** False while loading, and while the server has pages that this device has not pulled. */
export function useIsDiaryComplete(): boolean {
  const key = { name: 'isDiaryComplete', topics: ['syncState'] } as const;
  return useLocalQuery(key, ({ backup }) => backup.isDiaryComplete()) ?? false;
}
