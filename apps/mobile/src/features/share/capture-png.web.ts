import type { View } from 'react-native';

/** A computer's own pixel density would give an image too small for a phone's screen. */
const APPROXIMATE_IMAGE_WIDTH = 1080;

export async function capturePng(view: View): Promise<Uint8Array<ArrayBuffer>> {
  const { default: html2canvas } = await import('html2canvas');
  const element = view as unknown as HTMLElement;
  // Whole pixels: a fractional size would be rounded up and leave an unpainted edge.
  const bounds = element.getBoundingClientRect();
  const width = Math.floor(bounds.width);
  const height = Math.floor(bounds.height);
  const canvas = await html2canvas(element, {
    width,
    height,
    scale: Math.round(APPROXIMATE_IMAGE_WIDTH / width),
    logging: false,
    // html2canvas clones the whole page, which includes every screen of the navigation stack.
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  const response = await fetch(canvas.toDataURL('image/png'));
  return new Uint8Array(await response.arrayBuffer());
}
