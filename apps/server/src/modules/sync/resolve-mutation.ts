import {
  getRecordKeys,
  isUneditedImport,
  type Meal,
  type RecordDataByType,
  type RecordType,
} from '@meal-logging/domain';
import type { Mutation } from '@meal-logging/domain/sync';
import type { StoredRecord } from '../../database/schema/sync.ts';

interface MutationContext {
  userId: string;
  deviceId: string;
  nextVersion: number;
  now: Date;
}

export function getBaseTimeMs({ baseWrittenAt }: Mutation): number {
  return baseWrittenAt === null ? 0 : Date.parse(baseWrittenAt);
}

/** Whether the device knew the state `stored` when it made `mutation`. */
export function hasSeenRecord(stored: StoredRecord, mutation: Mutation, deviceId: string): boolean {
  return stored.authorDeviceIds.includes(deviceId) || getBaseTimeMs(mutation) >= stored.writtenAt.getTime();
}

function writesUneditedImport({ type, data }: Mutation): boolean {
  return type === 'meal' && data !== null && isUneditedImport(data as Meal);
}

function shouldReplaceRecord(stored: StoredRecord, mutation: Mutation, deviceId: string): boolean {
  const isFirstWriteKept = mutation.type === 'firstLog' && stored.data !== null && mutation.data !== null;
  if (mutation.isResend) {
    const timeDifferenceMs = getBaseTimeMs(mutation) - stored.writtenAt.getTime();
    return isFirstWriteKept ? timeDifferenceMs < 0 : timeDifferenceMs > 0;
  }
  if (stored.data === null) return mutation.data !== null && hasSeenRecord(stored, mutation, deviceId);
  // An import repeats ids, so a device that is still pulling could otherwise revert another device's edit.
  if (writesUneditedImport(mutation)) return hasSeenRecord(stored, mutation, deviceId);
  return !isFirstWriteKept;
}

function calculateWrittenAt(stored: StoredRecord | undefined, mutation: Mutation, now: Date): Date {
  // A resent record keeps its time, so that a later copy from another device still replaces it.
  if (mutation.isResend) return new Date(getBaseTimeMs(mutation));
  // The clocks of two replicas can differ, and a write must still be later than the state that it replaces.
  const previousTimeMs = Math.max(stored?.writtenAt.getTime() ?? 0, getBaseTimeMs(mutation));
  return new Date(Math.max(now.getTime(), previousTimeMs + 1));
}

/** Returns the record after `mutation`. It has `nextVersion` only if the mutation took effect. */
export function resolveMutation(
  stored: StoredRecord | undefined,
  mutation: Mutation,
  { userId, deviceId, nextVersion, now }: MutationContext,
): StoredRecord {
  const { sequence, type, id, data } = mutation;
  if (stored && sequence <= (stored.deviceSequences[deviceId] ?? -1)) return stored;

  // A mutation that loses is recorded too: otherwise a delayed duplicate of it could win later.
  const deviceSequences = { ...stored?.deviceSequences, [deviceId]: sequence };
  if (stored && !shouldReplaceRecord(stored, mutation, deviceId)) {
    const authorDeviceIds = new Set(stored.authorDeviceIds);
    if (stored.data === null && data === null) authorDeviceIds.add(deviceId);
    return { ...stored, deviceSequences, authorDeviceIds: [...authorDeviceIds] };
  }
  return {
    userId,
    type,
    id,
    localDate: data && getRecordKeys(type, data as RecordDataByType[RecordType]).localDate,
    data,
    version: nextVersion,
    writtenAt: calculateWrittenAt(stored, mutation, now),
    authorDeviceIds: [deviceId],
    deviceSequences,
  };
}
