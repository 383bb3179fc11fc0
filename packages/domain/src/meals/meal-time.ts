import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ClockTime } from '../time/clock-time.ts';
import { formatLocalDate, type LocalDate } from '../time/local-date.ts';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export interface MealTime {
  /** The instant, in ISO 8601. */
  eatenAt: string;
  /** Minutes east of UTC where the meal was logged. */
  utcOffsetMinutes: number;
  /** The day that the meal counts toward. */
  localDate: LocalDate;
}

export const USUAL_SLOT_TIMES: Record<MealSlot, ClockTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '19:00',
};

export const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const DAY_START_TIME = '04:00';
const MAX_CAPTURE_AGE_DAYS = 7;

/** Reads `instant` in the device's time zone. */
export function createMealTime(instant: Date): MealTime {
  return {
    eatenAt: instant.toISOString(),
    utcOffsetMinutes: 0 - instant.getTimezoneOffset(),
    localDate: formatLocalDate(instant),
  };
}

/** Reads `localDate` and `clockTime` in the device's time zone. */
export function createMealTimeAt(localDate: LocalDate, clockTime: ClockTime): MealTime {
  return createMealTime(parseISO(`${localDate}T${clockTime}`));
}

/** Returns the date and time that a clock showed where the meal was logged. */
export function getWallTime({ eatenAt, utcOffsetMinutes }: MealTime): { date: LocalDate; time: ClockTime } {
  const timestamp = addMinutes(eatenAt, utcOffsetMinutes).toISOString();
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}

/** A meal logged in another time zone keeps its offset, so editing it after travel does not shift it. */
export function changeWallTime(mealTime: MealTime, localDate: LocalDate, clockTime: ClockTime): MealTime {
  const { utcOffsetMinutes } = mealTime;
  if (createMealTime(new Date(mealTime.eatenAt)).utcOffsetMinutes === utcOffsetMinutes) {
    return createMealTimeAt(localDate, clockTime);
  }
  const eatenAt = addMinutes(`${localDate}T${clockTime}:00Z`, -utcOffsetMinutes).toISOString();
  return { eatenAt, utcOffsetMinutes, localDate };
}

export function compareNewestFirst(first: MealTime, second: MealTime): number {
  return Date.parse(second.eatenAt) - Date.parse(first.eatenAt);
}

export function inferMealSlot(clockTime: ClockTime): MealSlot {
  if (clockTime < DAY_START_TIME) return 'snack';
  if (clockTime < '10:30') return 'breakfast';
  if (clockTime < '15:00') return 'lunch';
  return clockTime >= '17:00' && clockTime < '22:00' ? 'dinner' : 'snack';
}

export function canCountTowardYesterday(mealTime: MealTime): boolean {
  return getWallTime(mealTime).time < DAY_START_TIME;
}

export function isRecentCaptureTime(capturedAt: Date, now: Date): boolean {
  return capturedAt <= now && capturedAt >= subDays(now, MAX_CAPTURE_AGE_DAYS);
}

/** Returns `now` for today's current slot, and otherwise the usual time of `slot` on `localDate`, capped at `now`. */
export function selectInitialMealTime(now: Date, localDate: LocalDate, slot?: MealSlot): MealTime {
  const currentTime = createMealTime(now);
  const currentSlot = inferMealSlot(getWallTime(currentTime).time);
  const selectedSlot = slot ?? currentSlot;
  if (localDate === currentTime.localDate && selectedSlot === currentSlot) return currentTime;
  return createMealTime(min([now, createMealTimeAt(localDate, USUAL_SLOT_TIMES[selectedSlot]).eatenAt]));
}
