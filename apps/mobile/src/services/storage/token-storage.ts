/** One session token for each account on this device. */
export interface TokenStorage {
  find(userId: string): Promise<string | null>;
  put(userId: string, token: string): Promise<void>;
  remove(userId: string): Promise<void>;
}
