import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { CatalogFood } from '../food-row.ts';
import { CATALOG_DIRECTORY } from '../node/paths.ts';
import { parseMealTemplates, type MealTemplate } from './meal-template.ts';

const MEALS_DIRECTORY = join(CATALOG_DIRECTORY, '../meals');

export async function loadMealTemplates(catalog: readonly CatalogFood[]): Promise<MealTemplate[]> {
  const foodsByName = new Map(catalog.map((food) => [food.food_name, food]));
  const fileNames = (await readdir(MEALS_DIRECTORY)).filter((fileName) => fileName.endsWith('.yaml')).sort();
  const templatesByFile = await Promise.all(
    fileNames.map(async (fileName) => {
      const text = await readFile(join(MEALS_DIRECTORY, fileName), 'utf8');
      return parseMealTemplates({ category: basename(fileName, '.yaml'), text }, foodsByName);
    }),
  );
  return templatesByFile.flat();
}
