import { tz, TZDate } from '@date-fns/tz';
import { addLocalDays, formatLocalDate } from '@meal-logging/domain';
import { parseISO } from 'date-fns/parseISO';
import type { usageCounters } from '../../database/schema/quota.ts';
import type { AuthenticatedUser } from '../auth/authenticate.ts';

export type UsageCounter = typeof usageCounters.$inferSelect;

/** Returns `storedCounter` until its `resetAt`, and afterwards an empty counter in the user's current time zone. */
export function getCurrentCounter(
  storedCounter: UsageCounter | undefined,
  { id: userId, timezone }: Pick<AuthenticatedUser, 'id' | 'timezone'>,
  now: Date,
): UsageCounter {
  if (storedCounter && now < storedCounter.resetAt) return storedCounter;

  // A calendar date gets one counter at most. Otherwise moving one zone west would bring a reset every hour.
  const localDate = formatLocalDate(new TZDate(now, timezone));
  const date =
    storedCounter && localDate <= storedCounter.date ? addLocalDays(storedCounter.date, 1) : localDate;
  const nextMidnight = parseISO(addLocalDays(date, 1), { in: tz(timezone) });
  return { userId, date, resetAt: new Date(nextMidnight.getTime()), analyses: 0, recommendations: 0 };
}
