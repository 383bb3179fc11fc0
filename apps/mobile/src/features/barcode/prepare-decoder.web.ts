import { Asset } from 'expo-asset';
import decoderAssetId from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser without a BarcodeDetector, expo-camera uses barcode-detector, whose default is a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides: { locateFile: getDecoderUrl }, fireImmediately: true });
  } catch (error) {
    // The library would otherwise keep the failed download for the rest of the session.
    purgeZXingModule();
    throw error;
  }
}

function getDecoderUrl(): string {
  return Asset.fromModule(decoderAssetId).uri;
}
