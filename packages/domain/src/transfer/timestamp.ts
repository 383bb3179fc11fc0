import { addMinutes } from 'date-fns/addMinutes';
import { isValid } from 'date-fns/isValid';
import {
  canCountTowardYesterday,
  createMealTimeAt,
  MAX_UTC_OFFSET_MINUTES,
  type MealTime,
} from '../meals/meal-time.ts';
import { createClockTime, type ClockTime } from '../time/clock-time.ts';
import { addLocalDays, type LocalDate } from '../time/local-date.ts';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(Z|([-+])(\d\d):(\d\d))$/;

/** Formats the wall time with its offset, as in `2026-06-10T08:30:00.000+09:00`. */
export function formatTimestamp({ eatenAt, utcOffsetMinutes }: MealTime): string {
  const offsetMinutes = Math.round(utcOffsetMinutes);
  const magnitude = Math.abs(offsetMinutes);
  const offset = `${offsetMinutes < 0 ? '-' : '+'}${createClockTime(Math.floor(magnitude / 60), magnitude % 60)}`;
  return addMinutes(eatenAt, offsetMinutes).toISOString().replace('Z', offset);
}

/**
 * Takes the exact instant and the offset from `timestamp`. When `date` or `time` disagrees with it, that cell was
 * edited in a spreadsheet and wins. Without a valid `timestamp`, the time is in the device's zone.
 */
export function resolveMealTime(
  { date, time, timestamp }: { date: LocalDate; time: ClockTime | null; timestamp: string },
  defaultTime: ClockTime,
): MealTime {
  const [text = '', wallDate, wallTime, zone, sign, hours = 0, minutes = 0] =
    TIMESTAMP.exec(timestamp.toUpperCase()) ?? [];
  const instant = new Date(text);
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (!isValid(instant) || magnitude > MAX_UTC_OFFSET_MINUTES) {
    return { ...createMealTimeAt(date, time ?? defaultTime), localDate: date };
  }
  const utcOffsetMinutes = sign === '-' ? 0 - magnitude : magnitude;
  const mealTime = { eatenAt: instant.toISOString(), utcOffsetMinutes, localDate: date };
  const isSameDay =
    wallDate === date || (wallDate === addLocalDays(date, 1) && canCountTowardYesterday(mealTime));
  if (isSameDay && (time ?? wallTime) === wallTime) return mealTime;
  return { ...mealTime, eatenAt: new Date(`${date}T${time ?? wallTime}:00${zone}`).toISOString() };
}
