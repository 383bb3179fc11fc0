import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type CatalogFile, parseCatalog } from '../catalog/parse-catalog.ts';
import { resolveCatalog } from '../catalog/resolve-catalog.ts';
import { parseUsdaExtract } from '../usda/usda-extract.ts';
import { createUsdaRows } from '../usda/usda-rows.ts';
import { CATALOG_DIRECTORY, USDA_EXTRACT_PATH } from './paths.ts';
import { serializeDatabase } from './serialize-database.ts';

async function readCatalogFiles(): Promise<CatalogFile[]> {
  const fileNames = (await readdir(CATALOG_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort();
  return Promise.all(
    fileNames.map(async (fileName) => ({
      category: basename(fileName, '.yaml'),
      text: await readFile(join(CATALOG_DIRECTORY, fileName), 'utf8'),
    })),
  );
}

/** Builds the contents of `foods.db` from the catalog files and the USDA extract. */
export async function buildDatabase(): Promise<{
  bytes: Uint8Array;
  catalogCount: number;
  usdaCount: number;
}> {
  const usdaFoods = parseUsdaExtract(await readFile(USDA_EXTRACT_PATH, 'utf8'));
  const catalog = resolveCatalog(parseCatalog(await readCatalogFiles()), usdaFoods);
  const catalogNames = catalog.flatMap((food) => [food.food_name, ...food.aliases]);
  const usdaRows = createUsdaRows(usdaFoods, catalogNames);
  const bytes = await serializeDatabase(catalog, usdaRows);
  return { bytes, catalogCount: catalog.length, usdaCount: usdaRows.length };
}
