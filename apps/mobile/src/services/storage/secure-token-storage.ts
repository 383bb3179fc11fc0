import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './token-storage';

/** Each token has its own key, because some iOS versions refuse values over 2,048 bytes. */
export function createSecureTokenStorage(): TokenStorage {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    find: (userId) => SecureStore.getItemAsync(`token.${userId}`, options),
    put: (userId, token) => SecureStore.setItemAsync(`token.${userId}`, token, options),
    remove: (userId) => SecureStore.deleteItemAsync(`token.${userId}`, options),
  };
}
