import { readFileSync } from 'node:fs';
import { mealSchema } from '@meal-logging/domain';
import { extractCsvText, openCsvTable, readDiary, type ImportAnswers } from '@meal-logging/domain/transfer';

export const READ_OPTIONS = {
  now: new Date(2026, 5, 10, 12),
  getFallbackName: (mealName: string) => `${mealName} total`.trim(),
  onProgress: () => Promise.resolve(),
};

export function readFixture(name: 'myfitnesspal' | 'cronometer') {
  return readFileSync(`${import.meta.dirname}/fixtures/${name}.csv`, 'utf8');
}

/** Runs the importer on `file`, and checks every resulting meal against `mealSchema`. */
export async function readTestDiary(file: string | Uint8Array, answers: Partial<ImportAnswers> = {}) {
  const table = openCsvTable(extractCsvText(typeof file === 'string' ? Buffer.from(file) : file));
  const { questions, diary } = await readDiary(
    table,
    { columns: table.detectedColumns, ...answers },
    READ_OPTIONS,
  );
  const meals = diary?.meals.map(({ meal }) => mealSchema.validateSync(meal, { strict: true })) ?? [];
  const [skippedRows, adjustedRows] = [diary?.skippedRows, diary?.adjustedRows].map((issues) =>
    issues?.map(({ lineNumber, reason }) => `${lineNumber} ${reason}`),
  );
  return {
    table,
    questions,
    diary,
    meals,
    foods: meals.flatMap((meal) => meal.foods),
    skippedRows,
    adjustedRows,
  };
}
