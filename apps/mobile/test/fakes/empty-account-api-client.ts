import { EMPTY_SYNC_RESPONSE } from '@meal-logging/domain/sync';
import { ApiClient } from '../../src/services/api/api-client';

/** Answers a pull as the server does for a new account, so a first sign-in proceeds. Other requests fail. */
export function createEmptyAccountApiClient() {
  return new ApiClient('', async (path, { body }) => {
    if (path !== '/sync' || JSON.parse(body as string).mutations.length > 0) {
      throw new TypeError('No server runs in component tests');
    }
    return { ok: true, text: async () => JSON.stringify(EMPTY_SYNC_RESPONSE) } as Response;
  });
}
