import { MACRO_KEYS, parseLocalDate, type MacroKey } from '@meal-logging/domain';
import { calculateAxisMaxKcal, type Report, type ReportAverage } from '@meal-logging/domain/reports';
import { format } from 'date-fns/format';

/** Both are null when the server's public address is unknown. */
export interface SummaryLinks {
  /** Also null when the server does not serve the web app. */
  reportUrl: string | null;
  unsubscribeUrl: string | null;
}

export interface SummaryDay {
  weekday: string;
  /** Null when the day has no meal. */
  kcal: string | null;
  kcalTarget: string;
  isOverTarget: boolean;
  /** Fractions of the chart's axis. */
  barFraction: number;
  targetFraction: number;
}

/** The formatted figures that the text part and the HTML part share. */
export interface SummaryContent extends SummaryLinks {
  title: string;
  dateRange: string;
  loggedDays: string;
  averageKcal: string;
  averageKcalTarget: string;
  days: SummaryDay[];
  /** Empty when the meals have no macros. */
  macros: { key: MacroKey; name: string; percentage: number; targetPercentage: number }[];
  encouragement: string;
  disclaimer: string;
}

const MACRO_NAMES = { carbsG: 'Carbs', proteinG: 'Protein', fatG: 'Fat' };
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

function selectEncouragement(loggedDayCount: number): string {
  if (loggedDayCount === 7) return 'Every day of the week is in your diary. Nicely done!';
  if (loggedDayCount >= 4) return 'Most of your week is in your diary. That’s how a habit grows.';
  return 'Every meal you log counts, and you can always add one after you eat.';
}

export function createSummaryContent(
  report: Report,
  average: ReportAverage,
  links: SummaryLinks,
): SummaryContent {
  const { startDate, endDate, days, loggedDayCount } = report;
  const { macroPercentages, targetMacroPercentages } = average;
  const axisMaxKcal = calculateAxisMaxKcal(days);
  return {
    ...links,
    title: 'Your week in meals',
    dateRange: [startDate, endDate].map((date) => format(parseLocalDate(date), 'MMM d')).join(' – '),
    loggedDays: `${loggedDayCount} of ${days.length} days logged`,
    averageKcal: INTEGER_FORMAT.format(average.nutrients.kcal),
    averageKcalTarget: INTEGER_FORMAT.format(average.kcalTarget),
    days: days.map(({ localDate, mealCount, nutrients, goal, isOverTarget }) => ({
      weekday: format(parseLocalDate(localDate), 'EEE d'),
      kcal: mealCount > 0 ? INTEGER_FORMAT.format(nutrients.kcal) : null,
      kcalTarget: INTEGER_FORMAT.format(goal.kcalTarget),
      isOverTarget,
      barFraction: nutrients.kcal / axisMaxKcal,
      targetFraction: goal.kcalTarget / axisMaxKcal,
    })),
    macros: macroPercentages
      ? MACRO_KEYS.map((key) => ({
          key,
          name: MACRO_NAMES[key],
          percentage: macroPercentages[key],
          targetPercentage: targetMacroPercentages[key],
        }))
      : [],
    encouragement: selectEncouragement(loggedDayCount),
    disclaimer: 'These values are estimates, not medical advice.',
  };
}
