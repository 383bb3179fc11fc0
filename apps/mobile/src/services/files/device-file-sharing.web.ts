import type { FileSharing } from './file-sharing';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

export function createDeviceFileSharing(): FileSharing {
  return {
    async share({ name, mimeType, bytes }) {
      const file = new File([bytes], name, { type: mimeType });
      if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
      // AbortError is the user's cancellation. A browser also refuses when the tap is more than a few seconds old.
      await navigator.share({ files: [file] }).catch((error: DOMException) => {
        if (error.name !== 'AbortError') downloadFile(file);
      });
    },
  };
}
