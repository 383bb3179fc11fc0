import { makeObservable, observableRef, runInAction } from 'mobx';
import { PhotoUploadRepository } from '../database/photo-upload-repository';
import { clearRejections, renewDeviceId } from '../database/sync-repository';
import { getErrorCode, type ErrorCode } from '../services/app-error';
import { coalesceCalls } from './coalesce-calls';
import type { SyncContext } from './sync-context';
import { syncRecords, writeUnlessAborted } from './sync-records';
import { downloadPhoto, uploadDuePhotos } from './transfer-photos';

/** Lets the screen that follows a save render first, and lets related writes share a request. */
const PUSH_DELAY_MS = 300;
const INITIAL_RETRY_DELAY_MS = 2000;
/** How often an open app asks for other devices' changes. Also the longest delay after a failure. */
const POLL_INTERVAL_MS = 60_000;

type TimerName = 'push' | 'poll' | 'upload';

function reportFailure(error: unknown): ErrorCode {
  const code = getErrorCode(error);
  if (code === 'unexpected') console.error(error);
  return code;
}

/** Replicates one account. Records and photos run independently, so a slow upload delays no meal. */
export class AccountSync {
  /** Why the latest record sync failed, or null if it succeeded. */
  errorCode: ErrorCode | null = null;
  private readonly context: SyncContext;
  private readonly abortController = new AbortController();
  private readonly timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  private schedulerCount = 0;
  private failureCount = 0;
  private isDeviceIdRenewed = false;
  private isRetryRequested = false;

  constructor(context: Omit<SyncContext, 'signal'>) {
    this.context = { ...context, signal: this.abortController.signal };
    makeObservable(this, { errorCode: observableRef });
  }

  get isAborted(): boolean {
    return this.context.signal.aborted;
  }

  /** Syncs now, after each local write, on reconnect and periodically, until the returned function is called. */
  startScheduler(): () => void {
    const { database, services } = this.context;
    const unsubscribeFromWrites = database.subscribe((topics) => {
      if (topics.includes('outbox')) this.setTimer('push', PUSH_DELAY_MS, this.runRecordSync);
    });
    const unsubscribeFromNetwork = services.networkMonitor.subscribe((isOnline) => {
      void (isOnline ? this.syncNow() : this.runRecordSync());
    });
    this.schedulerCount += 1;
    void this.syncNow();
    return () => {
      unsubscribeFromWrites();
      unsubscribeFromNetwork();
      this.schedulerCount -= 1;
      if (this.schedulerCount === 0) this.clearTimers();
    };
  }

  /** Also retries rejected records and failed uploads. Never rejects: see `errorCode`. */
  async syncNow(): Promise<void> {
    this.isRetryRequested = true;
    await this.runRecordSync();
    await this.runUploads();
  }

  /** Returns a URI for an image view, after downloading the photo if necessary. Null if it is unavailable now. */
  async loadPhotoUri(mealId: string, photoId: string): Promise<string | null> {
    const key = { userId: this.context.userId, mealId, photoId };
    const { photoFiles } = this.context.services;
    const localUri = await photoFiles.findUri(key);
    if (localUri) return localUri;
    await downloadPhoto(this.context, key).catch(reportFailure);
    return photoFiles.findUri(key);
  }

  /** Cancels the requests in flight. The instance sends and stores nothing afterwards. */
  abort(): void {
    this.abortController.abort();
    this.clearTimers();
  }

  private readonly runRecordSync = coalesceCalls(async () => {
    const errorCode = await this.prepareRun()
      .then(() => syncRecords(this.context))
      .then(() => null, reportFailure);
    runInAction(() => (this.errorCode = errorCode));
    this.failureCount = errorCode ? this.failureCount + 1 : 0;
    const retryDelayMs = errorCode ? INITIAL_RETRY_DELAY_MS * 2 ** (this.failureCount - 1) : Infinity;
    this.setTimer('poll', Math.min(retryDelayMs, POLL_INTERVAL_MS), this.runRecordSync);
    void this.runUploads();
  });

  private readonly runUploads = coalesceCalls(async () => {
    try {
      const delayMs = await uploadDuePhotos(this.context);
      if (delayMs !== null) this.setTimer('upload', delayMs, this.runUploads);
    } catch (error) {
      reportFailure(error);
    }
  });

  private async prepareRun(): Promise<void> {
    const { database, services, userId } = this.context;
    if (!this.isDeviceIdRenewed) {
      this.isDeviceIdRenewed = await writeUnlessAborted(this.context, (queries) =>
        renewDeviceId(queries, userId, services.createId()),
      );
    }
    if (!this.isRetryRequested) return;
    this.isRetryRequested = false;
    await writeUnlessAborted(this.context, (queries) => clearRejections(queries, userId));
    await new PhotoUploadRepository(database, userId).markAllDue();
  }

  private setTimer(name: TimerName, delayMs: number, task: () => Promise<void>): void {
    if (this.schedulerCount === 0 || this.isAborted) return;
    clearTimeout(this.timers.get(name));
    this.timers.set(
      name,
      setTimeout(() => void task(), delayMs),
    );
  }

  private clearTimers(): void {
    for (const timer of this.timers.values()) clearTimeout(timer);
  }
}
