import type { TFunction } from 'i18next';
import type { UnsyncedCounts } from '../../database/backup-repository';
import type { Formatter } from '../../i18n/formatter';

const KINDS = ['meals', 'photos', 'drafts', 'otherRecords'] as const;

/** For example `2 meals, 1 photo`. Empty when every count is 0. */
export function describeUnsyncedData(
  counts: UnsyncedCounts,
  t: TFunction,
  { formatNumber }: Formatter,
): string {
  return KINDS.filter((kind) => counts[kind] > 0)
    .map((kind) => t(`backup.counts.${kind}`, { count: counts[kind], amount: formatNumber(counts[kind]) }))
    .join(', ');
}
