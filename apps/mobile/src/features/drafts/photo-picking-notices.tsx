import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { PermissionBanner } from './permission-banner';
import type { PhotoPicking } from './use-photo-picking';

export const PHOTO_SOURCE_ICONS = { camera: Camera, gallery: ImageIcon };

export function PhotoPickingNotices({ picking }: { picking: PhotoPicking }): ReactNode {
  const { t } = useTranslation();
  const deniedSource = picking.allowedSources.length === 0 ? 'both' : picking.deniedSources[0];
  return (
    <>
      {deniedSource && <PermissionBanner message={t(`capture.denied.${deniedSource}`)} />}
      <ErrorBanner code={picking.errorCode} />
    </>
  );
}
