import { writeFile } from 'node:fs/promises';
import { CatalogError } from '../src/catalog/catalog-error.ts';
import { buildDatabase } from '../src/node/build-database.ts';
import { DATABASE_PATH } from '../src/node/paths.ts';

try {
  const { bytes, catalogCount, usdaCount } = await buildDatabase();
  await writeFile(DATABASE_PATH, bytes);
  console.log(`Wrote ${catalogCount} catalog rows and ${usdaCount} USDA rows to ${DATABASE_PATH}`);
} catch (error) {
  if (!(error instanceof CatalogError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
