import { TZDate } from '@date-fns/tz';
import { addLocalDays, formatLocalDate, type LocalDate } from '@meal-logging/domain';
import { setHours } from 'date-fns/setHours';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';

const SEND_HOUR = 9;

interface DueWeek {
  /** The latest Monday 09:00 that is not in the future. */
  dueAt: Date;
  /** The Monday of the week that ended before `dueAt`. */
  weekStart: LocalDate;
}

export function getDueWeek(now: Date, timezone: string): DueWeek {
  const sendTime = setHours(startOfISOWeek(new TZDate(now, timezone)), SEND_HOUR);
  const dueTime = sendTime <= now ? sendTime : subWeeks(sendTime, 1);
  return { dueAt: new Date(dueTime.getTime()), weekStart: addLocalDays(formatLocalDate(dueTime), -7) };
}
