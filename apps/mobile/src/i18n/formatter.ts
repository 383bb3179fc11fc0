import {
  addLocalDays,
  convertToTwelveHourTime,
  parseDecimal,
  parseLocalDate,
  type ClockTime,
  type LocalDate,
} from '@meal-logging/domain';
import type { TFunction } from 'i18next';

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatKcal: (kcal: number) => string;
  /** For an editable field: no grouping, and empty for NaN. */
  formatInput: (value: number, fractionDigits: number) => string;
  /** NaN for text that is not a number. */
  parseNumber: (text: string) => number;
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  /** `Today`, `Yesterday`, or the date. */
  formatRelativeDate: (localDate: LocalDate, today: LocalDate) => string;
  formatTime: (clockTime: ClockTime) => string;
}

export function createFormatter(locale: DeviceLocale, t: TFunction): Formatter {
  // The catalog is English, so names of months and days are English too.
  const dateLanguageTag = locale.languageTag.startsWith('en') ? locale.languageTag : 'en';
  // Constructing an Intl format costs far more than using it.
  const numberFormats: Intl.NumberFormat[] = [];
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatNumber(value: number, fractionDigits: number = 0): string {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale.languageTag, {
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  function formatDate(localDate: LocalDate, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(dateLanguageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(parseLocalDate(localDate).getTime());
  }

  return {
    formatNumber,
    formatDate,
    formatKcal: (kcal) => t('nutrition.kcalValue', { kcal: formatNumber(kcal) }),
    formatInput: (value, fractionDigits) =>
      Number.isNaN(value)
        ? ''
        : String(Number(value.toFixed(fractionDigits))).replace('.', locale.decimalSeparator),
    parseNumber: (text) => parseDecimal(text, locale.decimalSeparator) ?? NaN,
    formatRelativeDate(localDate, today) {
      if (localDate === today) return t('common.today');
      if (localDate === addLocalDays(today, -1)) return t('common.yesterday');
      return formatDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'monthDayYear');
    },
    formatTime(clockTime) {
      if (locale.uses24HourClock) return clockTime;
      const { hour, period } = convertToTwelveHourTime(clockTime);
      return `${hour}:${clockTime.slice(3)} ${t(`common.periods.${period}`)}`;
    },
  };
}
