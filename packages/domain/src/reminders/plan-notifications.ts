import { parseISO } from 'date-fns/parseISO';
import { findLoggedDay, type LoggedDay } from '../pet/logged-day.ts';
import type { Settings } from '../records/record-types.ts';
import {
  addLocalDays,
  formatLocalDate,
  getWeekStart,
  listLocalDates,
  type DateRange,
  type LocalDate,
} from '../time/local-date.ts';

export const REMINDER_SLOTS = ['lunch', 'dinner'] as const;
export type ReminderSlot = (typeof REMINDER_SLOTS)[number];

/** Two reminders a day and four Mondays make at most 60 notifications; iOS keeps 64. */
const PLANNED_DAY_COUNT = 28;
export const WEEKLY_REPORT_TIME = '09:00';

export interface PlannedNotification {
  kind: ReminderSlot | 'weeklyReport';
  triggerAt: Date;
  /** The route that a tap opens. */
  url: string;
}

/** The days whose meals can change the plan made on `today`. */
export function getPlanningRange(today: LocalDate): DateRange {
  return { startDate: addLocalDays(today, -7), endDate: addLocalDays(today, PLANNED_DAY_COUNT - 1) };
}

/**
 * Returns every notification that should be pending, soonest first. Each is a one-off, because a repeating
 * trigger cannot skip a day. Times are read in the device's time zone.
 */
export function planNotifications(
  settings: Settings,
  loggedDays: readonly LoggedDay[],
  now: Date,
): PlannedNotification[] {
  const today = formatLocalDate(now);
  const loggedWeekStarts = new Set(loggedDays.map((day) => getWeekStart(day.localDate)));
  const notifications: PlannedNotification[] = [];

  for (const date of listLocalDates(today, getPlanningRange(today).endDate)) {
    for (const slot of REMINDER_SLOTS) {
      if (settings[`${slot}Enabled`] && !findLoggedDay(loggedDays, date)?.slots.includes(slot)) {
        notifications.push({
          kind: slot,
          triggerAt: parseISO(`${date}T${settings[`${slot}Time`]}`),
          url: '/',
        });
      }
    }
    // `loggedWeekStarts` holds Mondays, so only the Monday after a logged week matches.
    const reportDate = addLocalDays(date, -7);
    if (settings.weeklyReport && loggedWeekStarts.has(reportDate)) {
      notifications.push({
        kind: 'weeklyReport',
        triggerAt: parseISO(`${date}T${WEEKLY_REPORT_TIME}`),
        url: `/reports?tab=week&date=${reportDate}`,
      });
    }
  }
  return notifications
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());
}
