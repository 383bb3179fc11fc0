import type { TokenStorage } from './token-storage';

/** A browser has no keychain. localStorage is private to the origin, whose CSP allows only its own scripts. */
export function createSecureTokenStorage(): TokenStorage {
  return {
    find: async (userId) => localStorage.getItem(`token.${userId}`),
    put: async (userId, token) => localStorage.setItem(`token.${userId}`, token),
    remove: async (userId) => localStorage.removeItem(`token.${userId}`),
  };
}
