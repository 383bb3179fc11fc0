import type { SessionResponse } from '@meal-logging/domain';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { AccountRepository, type StoredAccount } from '../../database/account-repository';
import type { Database } from '../../database/database';
import type { Services } from '../../services/services';

export interface SignedInAccount extends StoredAccount {
  /** Null once the server has rejected it. The diary stays usable until the next sign-in. */
  token: string | null;
}

/** The accounts on this device, and which of them is active. */
export class SessionStore {
  /** The active account is first. */
  accounts: readonly SignedInAccount[] = [];
  private readonly repository: AccountRepository;

  private constructor(
    readonly database: Database,
    private readonly services: Services,
  ) {
    this.repository = new AccountRepository(database);
    makeObservable(this, { accounts: observableRef });
    services.apiClient.subscribeToTokenRejections(
      (token) => void this.removeToken(token).catch(console.warn),
    );
  }

  static async load(database: Database, services: Services): Promise<SessionStore> {
    const store = new SessionStore(database, services);
    await store.reloadAccounts();
    return store;
  }

  async signIn({ token, user }: SessionResponse): Promise<void> {
    await this.services.tokenStorage.put(user.id, token);
    await this.repository.activate({ userId: user.id, email: user.email });
    await this.reloadAccounts();
  }

  async signOut({ userId, token }: SignedInAccount): Promise<void> {
    await this.repository.remove(userId);
    await this.services.tokenStorage.remove(userId);
    await this.reloadAccounts();
    // Signing out works offline: a token that could not be revoked expires on the server.
    if (token) void this.services.authService.signOut(token).catch(console.warn);
  }

  private async removeToken(token: string): Promise<void> {
    const account = this.accounts.find((candidate) => candidate.token === token);
    if (!account) return;
    await this.services.tokenStorage.remove(account.userId);
    await this.reloadAccounts();
  }

  private async reloadAccounts(): Promise<void> {
    const storedAccounts = await this.repository.list();
    const accounts = await Promise.all(
      storedAccounts.map(async (account) => ({
        ...account,
        token: await this.services.tokenStorage.find(account.userId),
      })),
    );
    runInAction(() => (this.accounts = accounts));
  }
}
