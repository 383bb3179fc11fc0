import { hash } from 'node:crypto';

// Each value depends only on its key, so a date has the same meals in a diary of any length or end date.

/** Returns a pseudorandom number that is at least `min` and below `max`. */
export function deriveNumber(key: string, min: number = 0, max: number = 1): number {
  return min + (hash('sha1', key, 'buffer').readUInt32BE() / 2 ** 32) * (max - min);
}

export function deriveUuid(key: string): string {
  return hash('sha1', key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
