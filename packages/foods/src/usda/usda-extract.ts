import type { Nutrients } from '@meal-logging/domain';
import Papa from 'papaparse';

/** A row of `data/usda.csv`. Nutrients are per 100 g; the texts are USDA's own. */
export interface UsdaFood extends Nutrients {
  description: string;
  /** Household measures such as `0.5 cup, chopped`, each with the weight of the whole amount. */
  portions: { description: string; grams: number }[];
}

type ExtractRecord = Nutrients & { description: string; portions: string | null };

export function formatUsdaExtract(foods: readonly UsdaFood[]): string {
  const records = foods.map((food) => ({
    ...food,
    portions: food.portions.map(({ description, grams }) => `${description}^${grams}`).join('|'),
  }));
  const columns = ['description', 'kcal', 'carbsG', 'proteinG', 'fatG', 'portions'];
  return `${Papa.unparse(records, { columns, newline: '\n' })}\n`;
}

export function parseUsdaExtract(text: string): UsdaFood[] {
  const { data } = Papa.parse<ExtractRecord>(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return data.map((record) => ({
    ...record,
    portions: (record.portions?.split('|') ?? []).map((portion) => {
      const [description = '', grams] = portion.split('^');
      return { description, grams: Number(grams) };
    }),
  }));
}
