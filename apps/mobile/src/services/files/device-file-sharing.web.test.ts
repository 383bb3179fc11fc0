import { afterEach, expect, it, vi } from 'vitest';
import { createDeviceFileSharing } from './device-file-sharing.web';

afterEach(() => vi.unstubAllGlobals());

it.each([
  ['opens', null, 0],
  ['is canceled', 'AbortError', 0],
  ['is refused', 'NotAllowedError', 1],
])('when the share sheet %s (%s), starts %i downloads', async (_description, errorName, expectedCount) => {
  const click = vi.fn();
  const share = vi.fn(async () => errorName && Promise.reject(new DOMException('', errorName)));
  vi.stubGlobal('navigator', { canShare: () => true, share });
  vi.stubGlobal('document', { createElement: () => ({ click }) });
  await createDeviceFileSharing().share({ name: 'card.png', mimeType: 'image/png', bytes: Uint8Array.of(1) });

  expect(share.mock.lastCall[0].files).toMatchObject([{ name: 'card.png', type: 'image/png', size: 1 }]);
  expect(click).toHaveBeenCalledTimes(expectedCount);
});
