import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../ui/banner';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius } from '../../ui/theme';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { PermissionBanner } from '../drafts/permission-banner';

type CameraModule = typeof import('./barcode-camera');
type CameraState =
  { status: 'loading' | 'unavailable' } | { status: 'granted' | 'denied'; module: CameraModule };

async function loadCamera(): Promise<CameraState> {
  const module = await import('./barcode-camera');
  return { module, status: (await module.prepareCamera()) ? 'granted' : 'denied' };
}

export function BarcodeViewfinder({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [camera, setCamera] = useState<CameraState>({ status: 'loading' });

  useEffect(() => void loadCamera().then(setCamera, () => setCamera({ status: 'unavailable' })), []);
  // Reads the permission without asking: Android's prompt itself ends with a return to the foreground.
  useForegroundEffect(async () => {
    if (camera.status === 'denied' && (await camera.module.hasCameraPermission())) {
      setCamera({ ...camera, status: 'granted' });
    }
  });

  if (camera.status === 'denied') return <PermissionBanner message={t('barcode.cameraDenied')} />;
  if (camera.status === 'unavailable') {
    return <Banner tone="attention" icon={CameraOff} message={t('barcode.cameraUnavailable')} />;
  }
  return (
    <>
      <View style={[layout.center, styles.viewfinder]}>
        {camera.status === 'granted' ? (
          <>
            <camera.module.BarcodeCamera
              onScan={onScan}
              onError={() => setCamera({ status: 'unavailable' })}
            />
            <View style={styles.target} />
          </>
        ) : (
          <LoadingState />
        )}
      </View>
      <Text variant="caption" color="textMuted" align="center">
        {t('barcode.aim')}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  target: {
    width: '76%',
    height: '56%',
    borderWidth: 3,
    borderColor: 'white',
    borderRadius: radius.tile,
    boxShadow: `0 0 0 200px ${colors.scrim}`,
  },
}));
