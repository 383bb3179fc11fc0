import { fileURLToPath } from 'node:url';

function resolvePackagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url).href);
}

export const CATALOG_DIRECTORY = resolvePackagePath('catalog');
export const USDA_EXTRACT_PATH = resolvePackagePath('data/usda.csv');
export const DATABASE_PATH = resolvePackagePath('../../apps/mobile/assets/foods.db');
