import { MAX_PHOTO_COUNT } from '@meal-logging/domain';
import { useState } from 'react';
import type { PhotoSource } from '../../services/photos/photo-picker';
import { useServices } from '../../services/services-provider';
import { useAsyncAction, type AsyncAction } from '../../ui/use-async-action';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useAccount } from '../session/session-context';
import type { Draft } from './draft';
import { addDraftPhotos } from './draft-photos';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'gallery'];

export interface PhotoPicking extends AsyncAction<[source: PhotoSource]> {
  allowedSources: PhotoSource[];
  deniedSources: PhotoSource[];
}

export function usePhotoPicking(draft: Draft): PhotoPicking {
  const services = useServices();
  const { userId } = useAccount();
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);
  // The user may return from the system settings with a changed permission.
  useForegroundEffect(() => {
    void services.photoPicker.listBlockedSources().then((sources) => {
      if (sources.join() !== deniedSources.join()) setDeniedSources(sources);
    });
  });

  const picking = useAsyncAction(async (source: PhotoSource) => {
    const result = await services.photoPicker.pickPhotos(source, MAX_PHOTO_COUNT - draft.meal.photos.length);
    if (result === 'denied') setDeniedSources([...deniedSources, source]);
    else await addDraftPhotos(draft, userId, result, services);
  });
  return {
    ...picking,
    deniedSources,
    allowedSources: PHOTO_SOURCES.filter((source) => !deniedSources.includes(source)),
  };
}
