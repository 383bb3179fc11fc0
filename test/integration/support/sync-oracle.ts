import { formatRecordKey, type Mutation } from '@meal-logging/domain/sync';
import { expect } from 'vitest';

interface LocalWrite {
  data: object | null;
  step: number;
  /** The step at which the device's latest successful sync before this write started. */
  syncedStep: number;
  /** The device has had a live copy since that sync, so it cannot have seen a current tombstone. */
  isEdit: boolean;
}

export type ServerState = Map<string, { data: object | null; version: number }>;

/**
 * Checks the server against the conflict rules. It knows what each user did and in which order requests arrived, and
 * ignores the sequences and timestamps of the protocol, except to tell a duplicate from a new mutation.
 */
export class SyncOracle {
  private step = 0;
  private readonly syncedSteps: number[] = [];
  /** The next three are keyed by device index and record key. */
  private readonly writes = new Map<string, LocalWrite[]>();
  private readonly latestArrivals = new Map<string, Mutation>();
  private readonly creationSteps = new Map<string, number>();
  private readonly tombstones = new Map<string, { step: number; deviceIndex: number }>();

  recordWrite(deviceIndex: number, recordKey: string, data: object | null, hadLiveCopy: boolean) {
    const key = `${deviceIndex}/${recordKey}`;
    const step = ++this.step;
    const syncedStep = this.syncedSteps[deviceIndex] ?? 0;
    if (!hadLiveCopy) this.creationSteps.set(key, step);
    const isEdit = (this.creationSteps.get(key) ?? -1) < syncedStep;
    this.writes.set(key, [...(this.writes.get(key) ?? []), { data, step, syncedStep, isEdit }]);
  }

  /** Returns a function to call if the sync succeeds. */
  startSync(deviceIndex: number) {
    const step = ++this.step;
    return () => void (this.syncedSteps[deviceIndex] = step);
  }

  checkRequest(deviceIndex: number, mutations: Mutation[], before: ServerState, after: ServerState) {
    for (const mutation of mutations) {
      const recordKey = formatRecordKey(mutation);
      const key = `${deviceIndex}/${recordKey}`;
      if (mutation.sequence <= (this.latestArrivals.get(key)?.sequence ?? 0)) {
        expect(after.get(recordKey), `a duplicate changed ${recordKey}`).toEqual(before.get(recordKey));
        continue;
      }
      this.latestArrivals.set(key, mutation);
      const { data } = after.get(recordKey)!;
      const wasDeleted = before.get(recordKey)?.data === null;
      const allowedValues = wasDeleted
        ? this.listOutcomesOverTombstone(deviceIndex, mutation)
        : [mutation.data];
      expect(allowedValues, `the outcome for ${recordKey}`).toContainEqual(data);
      if (data === null && !wasDeleted) this.tombstones.set(recordKey, { step: ++this.step, deviceIndex });
    }
  }

  /** The last write of each device to each record must have reached the server. */
  checkDelivery() {
    for (const [key, writes] of this.writes) {
      expect(this.latestArrivals.get(key)?.data, `the last write to ${key}`).toEqual(writes.at(-1)!.data);
    }
  }

  private listOutcomesOverTombstone(deviceIndex: number, mutation: Mutation) {
    if (mutation.data === null) return [null];
    const recordKey = formatRecordKey(mutation);
    const tombstone = this.tombstones.get(recordKey)!;
    const write = this.writes
      .get(`${deviceIndex}/${recordKey}`)!
      .findLast(({ data }) => JSON.stringify(data) === JSON.stringify(mutation.data))!;
    if (write.isEdit) return [null];
    if (tombstone.deviceIndex === deviceIndex || tombstone.step < write.syncedStep) return [mutation.data];
    // An interrupted sync may or may not have delivered the tombstone.
    return [null, mutation.data];
  }
}
