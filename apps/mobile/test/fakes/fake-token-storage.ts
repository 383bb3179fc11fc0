import type { TokenStorage } from '../../src/services/storage/token-storage';

export function createFakeTokenStorage(): TokenStorage {
  const tokens = new Map<string, string>();
  return {
    find: async (userId) => tokens.get(userId) ?? null,
    put: async (userId, token) => void tokens.set(userId, token),
    remove: async (userId) => void tokens.delete(userId),
  };
}
