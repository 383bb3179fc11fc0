import sharp from 'sharp';

/** Returns a JPEG of one colour. */
export function createTestPhoto({ width = 64, height = 48, background = 'orange' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Builds a multipart body for `inject` or `fetch`. Bytes become a file, and an array repeats its field. */
export function createFormData(
  fields: Record<string, string | Uint8Array | (string | Uint8Array)[]>,
  type = 'image/jpeg',
) {
  const formData = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      formData.append(name, typeof value === 'string' ? value : new Blob([new Uint8Array(value)], { type }));
    }
  }
  return formData;
}
