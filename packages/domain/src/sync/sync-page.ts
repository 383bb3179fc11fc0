export const MAX_PAGE_RECORD_COUNT = 200;
export const MAX_PAGE_BYTES = 512 * 1024;
/** An upper bound for the JSON around a record's data. */
const ENVELOPE_BYTES = 200;

/** Returns the longest prefix of `rows` that fits a page. It includes the first row whatever its size. */
export function takePage<Row extends { byteCount: number }>(rows: readonly Row[]): Row[] {
  let totalByteCount = 0;
  return rows.slice(0, MAX_PAGE_RECORD_COUNT).filter((row, index) => {
    totalByteCount += row.byteCount + ENVELOPE_BYTES;
    return index === 0 || totalByteCount <= MAX_PAGE_BYTES;
  });
}

/** Unique among the records of one user. */
export function formatRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}
