import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { BarcodeCamera, prepareCamera } from './barcode-camera';

it.each([true, false])('resolves prepareCamera to %s with the permission', async (granted) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted });
  expect(await prepareCamera()).toBe(granted);
});

it('asks the native view for retail barcodes, and reports the text of its events', () => {
  const onScan = jest.fn();
  render(<BarcodeCamera onScan={onScan} onError={jest.fn()} />);
  expect(screen.root.props).toMatchObject({
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  });
  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'upc_e', data: '01234565' } });
  expect(onScan).toHaveBeenCalledWith('01234565');
});
