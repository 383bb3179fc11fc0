import useSWR from 'swr';
import { useAccount } from '../session/session-context';

/** A photo from another device is unavailable while this one is offline, or until that one has uploaded it. */
const RETRY_INTERVAL_MS = 10_000;

/** Undefined while loading; null when the photo is not available. */
export function usePhotoUri(mealId: string, photoId: string): string | null | undefined {
  const { userId, sync } = useAccount();
  return useSWR({ userId, mealId, photoId }, () => sync.loadPhotoUri(mealId, photoId), {
    refreshInterval: (uri) => (uri === null ? RETRY_INTERVAL_MS : 0),
  }).data;
}
