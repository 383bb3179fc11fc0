import { string } from 'yup';

/** A wall-clock time as `HH:mm`. String order is chronological order. */
export type ClockTime = string;

export interface TwelveHourTime {
  hour: number;
  minute: number;
  period: 'AM' | 'PM';
}

export const clockTimeSchema = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be formatted as HH:mm');

export function createClockTime(hour: number, minute: number): ClockTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function convertToTwelveHourTime(clockTime: ClockTime): TwelveHourTime {
  const hour = Number(clockTime.slice(0, 2));
  return { hour: hour % 12 || 12, minute: Number(clockTime.slice(3)), period: hour < 12 ? 'AM' : 'PM' };
}

export function convertToClockTime({ hour, minute, period }: TwelveHourTime): ClockTime {
  return createClockTime((hour % 12) + (period === 'PM' ? 12 : 0), minute);
}
