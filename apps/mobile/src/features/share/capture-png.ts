import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Renders `view` at the screen's pixel density. */
export async function capturePng(view: View): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
