import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './prepare-decoder';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** Resolves to false when the permission is denied. */
export async function prepareCamera(): Promise<boolean> {
  const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareDecoder()]);
  return granted;
}

export async function hasCameraPermission(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

interface BarcodeCameraProps {
  onScan: (text: string) => void;
  onError: () => void;
}

export function BarcodeCamera({ onScan, onError }: BarcodeCameraProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
