import { randomUUID } from 'node:crypto';
import { createSecureTokenStorage } from './secure-token-storage';

// Only the native half is replaced, so the library's own validation of keys runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

it('stores and removes the token of each account separately', async () => {
  const storage = createSecureTokenStorage();
  const userIds = [randomUUID(), randomUUID()];
  await storage.put(userIds[0], 'first-token');
  await storage.put(userIds[1], 'second-token');
  await storage.remove(userIds[0]);
  expect(await Promise.all(userIds.map(storage.find))).toEqual([null, 'second-token']);
});
