import useSWR from 'swr';
import { useServices } from '../../services/services-provider';
import { useAccount } from '../session/session-context';

/** Undefined while loading; null when the photo is not available. */
export function usePhotoUri(mealId: string, photoId: string): string | null | undefined {
  const { photoFiles } = useServices();
  const { userId } = useAccount();
  return useSWR({ userId, mealId, photoId }, (key) => photoFiles.findUri(key)).data;
}
