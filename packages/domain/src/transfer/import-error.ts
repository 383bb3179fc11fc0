export const MAX_IMPORT_MEGABYTES = 50;
const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export type ImportErrorCode = 'tooLarge' | 'noRows' | 'notCsv' | 'invalidArchive' | 'noDiaryInArchive';

/** The whole file is unusable. A fault in one row is a RowIssue instead. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError('tooLarge', `byteCount must be at most ${MAX_IMPORT_BYTES}, received ${byteCount}`);
  }
}
