import type { DeleteAccountRequest, SessionResponse } from '@meal-logging/domain';
import { Mutex } from 'async-mutex';
import { action, makeObservable, observableRef, runInAction } from 'mobx';
import { AccountRepository, type StoredAccount } from '../../database/account-repository';
import type { Database } from '../../database/database';
import type { Services } from '../../services/services';
import { AccountSync } from '../../sync/account-sync';
import type { SyncServices } from '../../sync/sync-context';

export interface SignedInAccount extends StoredAccount {
  /** Null once the server has rejected it. The diary stays usable until the next sign-in. */
  token: string | null;
}

export interface DeviceAccount extends SignedInAccount {
  sync: AccountSync;
}

type SessionServices = SyncServices & Pick<Services, 'authService' | 'tokenStorage'>;

/** The accounts on this device, and which of them is active. */
export class SessionStore {
  /** The active account is first. */
  accounts: readonly DeviceAccount[] = [];
  /** Set when the active account is deleted, until the user has seen the notice. */
  deletedEmail: string | null = null;
  private readonly repository: AccountRepository;
  /** A change spans SQLite, secure storage and files, and must not interleave with another. */
  private readonly mutex = new Mutex();

  private constructor(
    readonly database: Database,
    private readonly services: SessionServices,
  ) {
    this.repository = new AccountRepository(database);
    makeObservable(this, {
      accounts: observableRef,
      deletedEmail: observableRef,
      dismissDeletionNotice: action,
    });
    services.apiClient.subscribeToTokenRejections((token, code) => {
      // A 401 can come from an expired token or a restored server, so it never erases data.
      (code === 'account_deleted' ? this.eraseAccount(token) : this.removeToken(token)).catch(console.warn);
    });
  }

  static async load(database: Database, services: SessionServices): Promise<SessionStore> {
    const store = new SessionStore(database, services);
    await store.changeAccounts(() => store.completeErasures().catch(console.warn));
    return store;
  }

  signIn({ token, user }: SessionResponse): Promise<void> {
    return this.changeAccounts(async () => {
      await this.services.tokenStorage.put(user.id, token);
      await this.repository.activate({ userId: user.id, email: user.email });
    });
  }

  switchAccount(userId: string): Promise<void> {
    return this.changeAccounts(async () => {
      const account = this.findAccount('userId', userId);
      if (account) await this.repository.activate(account);
    });
  }

  /** Erases the account's local data, unless some of it exists only on this device. */
  signOut({ userId, token, sync }: DeviceAccount): Promise<void> {
    return this.changeAccounts(async () => {
      sync.abort();
      const isErased = await this.repository.remove(userId);
      await this.services.tokenStorage.remove(userId);
      // Signing out works offline: a token that could not be revoked expires on the server.
      if (token) this.services.authService.signOut(token).catch(console.info);
      if (isErased) await this.services.photoFiles.removeUser(userId);
    });
  }

  async deleteAccount(token: string, request: DeleteAccountRequest): Promise<void> {
    await this.services.authService.deleteAccount(token, request);
    await this.eraseAccount(token);
  }

  dismissDeletionNotice(): void {
    this.deletedEmail = null;
  }

  private findAccount(field: 'userId' | 'token', value: string): DeviceAccount | undefined {
    return this.accounts.find((account) => account[field] === value);
  }

  private removeToken(token: string): Promise<void> {
    return this.changeAccounts(async () => {
      const account = this.findAccount('token', token);
      if (account) await this.services.tokenStorage.remove(account.userId);
    });
  }

  private eraseAccount(token: string): Promise<void> {
    return this.changeAccounts(async () => {
      const account = this.findAccount('token', token);
      if (!account) return;
      account.sync.abort();
      await this.repository.erase(account.userId);
      if (account === this.accounts[0]) runInAction(() => (this.deletedEmail = account.email));
      await this.removeTokenAndFiles(account.userId);
    });
  }

  private async completeErasures(): Promise<void> {
    for (const userId of await this.repository.listPendingErasures()) {
      await this.removeTokenAndFiles(userId);
      await this.repository.completeErasure(userId);
    }
  }

  private async removeTokenAndFiles(userId: string): Promise<void> {
    await this.services.tokenStorage.remove(userId);
    await this.services.photoFiles.removeUser(userId);
  }

  /** Reloads `accounts` after a failure too, since `change` may have been partly applied. */
  private changeAccounts(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => change().finally(() => this.reloadAccounts()));
  }

  private async reloadAccounts(): Promise<void> {
    const storedAccounts = await this.repository.list();
    const accounts = await Promise.all(
      storedAccounts.map(async (account) => ({
        ...account,
        token: await this.services.tokenStorage.find(account.userId),
        sync: this.getOrCreateSync(account.userId),
      })),
    );
    runInAction(() => (this.accounts = accounts));
  }

  private getOrCreateSync(userId: string): AccountSync {
    const sync = this.findAccount('userId', userId)?.sync;
    if (sync && !sync.isAborted) return sync;
    const { database, services } = this;
    return new AccountSync({
      database,
      services,
      userId,
      getToken: () => this.findAccount('userId', userId)?.token ?? null,
    });
  }
}
