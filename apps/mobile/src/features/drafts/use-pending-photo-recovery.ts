import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-provider';
import { useAccount } from '../session/session-context';
import { addDraftPhotos } from './draft-photos';
import { useStartMeal } from './use-start-meal';

/** Android can destroy the app while the camera is open. The photo then starts a new draft at the next launch. */
export function usePendingPhotoRecovery(): void {
  const services = useServices();
  const { userId } = useAccount();
  const startMeal = useStartMeal();
  const recoverPhotos = useEffectEvent(async () => {
    const pickedPhotos = await services.photoPicker.takePendingPhotos();
    if (pickedPhotos.length > 0) await addDraftPhotos(startMeal(), userId, pickedPhotos, services);
  });
  useEffect(() => void recoverPhotos().catch(console.warn), []);
}
