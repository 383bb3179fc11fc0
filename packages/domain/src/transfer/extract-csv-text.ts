import { strFromU8, unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';
import { assertImportSize, ImportError } from './import-error.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Excludes the `._NAME.csv` metadata entries that macOS adds. */
const CSV_ENTRY_NAME = /(^|\/)[^./][^/]*\.csv$/i;
/** An app's archive also holds exercise and measurement tables. */
const DIARY_ENTRY_NAME = /(^|\/)(nutrition.summary|servings|food.logs?|food.diary)[^/]*$/i;

function unzipEntries(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new ImportError('invalidArchive', `The ZIP archive cannot be read: ${String(error)}`);
  }
}

function extractDiaryEntry(bytes: Uint8Array): Uint8Array {
  const csvEntries: UnzipFileInfo[] = [];
  unzipEntries(bytes, (entry) => {
    if (CSV_ENTRY_NAME.test(entry.name)) csvEntries.push(entry);
    return false;
  });
  const candidates = csvEntries.filter(({ name }) => csvEntries.length === 1 || DIARY_ENTRY_NAME.test(name));
  const [entry] = candidates;
  if (!entry || candidates.length > 1) {
    throw new ImportError(
      'noDiaryInArchive',
      `Expected 1 diary CSV in the archive, found ${candidates.length}`,
    );
  }
  // fflate allocates `originalSize` bytes and never grows the buffer, so this also bounds memory.
  assertImportSize(entry.originalSize);
  return unzipEntries(bytes, ({ name }) => name === entry.name)[entry.name] ?? new Uint8Array();
}

/** `bytes` is a UTF-8 CSV file, or a ZIP archive that holds one. */
export function extractCsvText(bytes: Uint8Array): string {
  assertImportSize(bytes.length);
  const isArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return strFromU8(isArchive ? extractDiaryEntry(bytes) : bytes);
}
