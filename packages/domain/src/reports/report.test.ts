import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { timeZoneArbitrary } from '../../test/time-arbitraries.ts';
import { setFoodAmount } from '../meals/food-item.ts';
import { createMealTime, MEAL_SLOTS } from '../meals/meal-time.ts';
import { addReportPeriods, getPeriodRange, REPORT_PERIODS } from './report-period.ts';
import { buildReport } from './report.ts';

const NO_MACROS = { carbsG: 0, proteinG: 0, fatG: 0 };

afterEach(() => vi.unstubAllEnvs());

function createMeal(localDate, nutrients) {
  return createTestMeal({ localDate, foods: [createTestFood(nutrients)] });
}

/** Defaults to the week of Wednesday 2026-06-10, on that day. */
function buildTestReport(meals, { period = 'week', localDate = '2026-06-10', ...changes } = {}) {
  const range = getPeriodRange(period, localDate);
  return buildReport({ ...range, meals, goals: [createTestGoal()], today: '2026-06-10', ...changes });
}

describe('periods', () => {
  it.each([
    ['day', '2026-06-10', '2026-06-10', '2026-06-10'],
    ['week', '2026-06-14', '2026-06-08', '2026-06-14'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ])('returns the %s of %s', (period, localDate, startDate, endDate) => {
    expect(getPeriodRange(period, localDate)).toEqual({ startDate, endDate });
  });

  it('does not skip a short month', () => {
    expect(addReportPeriods('month', '2026-03-31', -1)).toBe('2026-02-28');
  });

  it('lists each day of a daylight saving week once', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const { days } = buildTestReport([], { localDate: '2026-03-29' });
    expect(days.map((day) => day.localDate.slice(8))).toEqual(['23', '24', '25', '26', '27', '28', '29']);
  });
});

describe('buildReport', () => {
  it('has no average without meals', () => {
    expect(buildTestReport([])).toMatchObject({ loggedDayCount: 0, elapsedDayCount: 3, average: null });
  });

  it('averages logged days and excludes today', () => {
    const meals = [
      createMeal('2026-06-08', { kcal: 1000 }),
      createMeal('2026-06-08', { kcal: 800 }),
      createMeal('2026-06-10', { kcal: 2200 }),
      createMeal('2026-06-12', { kcal: 300 }),
    ];
    expect(buildTestReport(meals, { today: '2026-06-12' })).toMatchObject({
      loggedDayCount: 3,
      elapsedDayCount: 5,
      average: { nutrients: { kcal: 2000 }, isTodayExcluded: true },
    });
  });

  it('includes today when it is the only logged day', () => {
    const { average } = buildTestReport([createMeal('2026-06-10', { kcal: 300 })]);
    expect(average).toMatchObject({ nutrients: { kcal: 300 }, isTodayExcluded: false });
  });

  it('counts a logged day that is ahead of today after travel', () => {
    const report = buildTestReport([createMeal('2026-06-11', { kcal: 300 })]);
    expect(report).toMatchObject({ loggedDayCount: 1, elapsedDayCount: 4 });
  });

  it('counts a day with only water as logged', () => {
    expect(buildTestReport([createMeal('2026-06-09', { ...NO_MACROS, kcal: 0 })])).toMatchObject({
      loggedDayCount: 1,
      average: { nutrients: { ...NO_MACROS, kcal: 0 }, macroPercentages: null },
    });
  });

  it('keeps the target that each day had', () => {
    const goals = [
      createTestGoal({ kcalTarget: 2200 }),
      createTestGoal({ effectiveDate: '2026-06-09', kcalTarget: 1800, carbPct: 40, proteinPct: 30 }),
    ];
    const meals = ['2026-06-08', '2026-06-09'].map((localDate) => createMeal(localDate, { kcal: 2100 }));
    const { days, average } = buildTestReport(meals, { goals });
    expect(days.slice(0, 2).map((day) => day.isOverTarget)).toEqual([false, true]);
    expect(average.kcalTarget).toBe(2000);
    expect(average.targetMacroPercentages).toEqual({ carbsG: 45, proteinG: 25, fatG: 30 });
  });

  it('does not mark a total that rounds to the target as over', () => {
    expect(buildTestReport([createMeal('2026-06-08', { kcal: 2000.4 })]).days[0].isOverTarget).toBe(false);
  });

  it('scales a portion once after repeated edits', () => {
    const food = setFoodAmount(setFoodAmount(createTestFood({ grams: 100, kcal: 150 }), 200), 200);
    expect(buildTestReport([createTestMeal({ foods: [food] })]).average.nutrients.kcal).toBe(300);
  });

  it.each([
    [{ carbsG: 250, proteinG: 100, fatG: 66.7 }, [50, 20, 30]],
    [{ carbsG: 9, proteinG: 9, fatG: 4 }, [34, 33, 33]],
    [{ carbsG: 0, proteinG: 0, fatG: 14 }, [0, 0, 100]],
  ])('converts %o to the percentages %o', (macros, expectedPercentages) => {
    const meals = [createMeal('2026-06-09', macros), createMeal('2026-06-09', { ...NO_MACROS, kcal: 500 })];
    expect(Object.values(buildTestReport(meals).average.macroPercentages)).toEqual(expectedPercentages);
  });
});

describe('across time zones and daylight saving', () => {
  // The daylight saving transitions of `timeZoneArbitrary`, and a year's end.
  const dateArbitrary = fc.constantFrom(
    ...['2026-03-08', '2026-03-29', '2026-04-05', '2026-09-06', '2026-10-04', '2026-10-25', '2026-11-01'],
    '2026-12-31',
  );
  const amountArbitrary = fc.nat(90_000).map((hundredths) => hundredths / 100);
  const nutrientKeys = ['kcal', 'carbsG', 'proteinG', 'fatG'];
  const entryArbitrary = fc.record({
    timezone: timeZoneArbitrary,
    offsetMinutes: fc.oneof(fc.integer({ min: -2000, max: 3000 }), fc.integer({ min: -50_000, max: 50_000 })),
    slot: fc.constantFrom(...MEAL_SLOTS),
    foods: fc.array(fc.record(Object.fromEntries(nutrientKeys.map((key) => [key, amountArbitrary]))), {
      minLength: 1,
      maxLength: 3,
    }),
  });

  function logMeal({ timezone, offsetMinutes, slot, foods }, localDate) {
    vi.stubEnv('TZ', timezone);
    const instant = new Date(Date.parse(localDate) + offsetMinutes * 60_000);
    const meal = createTestMeal({ ...createMealTime(instant), slot, foods: foods.map(createTestFood) });
    return { meal, expectedDate: instant.toLocaleDateString('sv', { timeZone: timezone }) };
  }

  const sumValues = (items, key) => items.reduce((total, item) => total + item[key], 0);

  it('gives totals that equal the sum of their meals', () => {
    const scenarioArbitrary = fc.record({
      period: fc.constantFrom(...REPORT_PERIODS),
      localDate: dateArbitrary,
      viewerTimezone: timeZoneArbitrary,
      entries: fc.array(entryArbitrary, { maxLength: 15, size: 'max' }),
    });
    fc.assert(
      fc.property(scenarioArbitrary, ({ period, localDate, viewerTimezone, entries }) => {
        const loggedMeals = entries.map((entry) => logMeal(entry, localDate));
        const meals = loggedMeals.map(({ meal }) => meal);
        const options = { period, localDate, today: '2027-06-01' };
        vi.stubEnv('TZ', 'UTC');
        const utcReport = buildTestReport(meals, options);
        vi.stubEnv('TZ', viewerTimezone);
        const report = buildTestReport(meals, options);
        expect(report).toEqual(utcReport);

        const listFoods = (startDate, endDate) =>
          loggedMeals
            .filter(({ expectedDate }) => expectedDate >= startDate && expectedDate <= endDate)
            .flatMap(({ meal }) => meal.foods);
        for (const key of nutrientKeys) {
          for (const day of report.days) {
            const expectedTotal = sumValues(listFoods(day.localDate, day.localDate), key);
            const slotNutrients = day.slots.map((slot) => slot.nutrients);
            expect(day.nutrients[key]).toBeCloseTo(expectedTotal, 6);
            expect(sumValues(slotNutrients, key)).toBeCloseTo(expectedTotal, 6);
          }
          const periodTotal = (report.average?.nutrients[key] ?? 0) * report.loggedDayCount;
          expect(periodTotal).toBeCloseTo(sumValues(listFoods(report.startDate, report.endDate), key), 6);
        }
        const percentages = report.average?.macroPercentages;
        if (percentages) expect(percentages.carbsG + percentages.proteinG + percentages.fatG).toBe(100);
      }),
    );
  });
});
