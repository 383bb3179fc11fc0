import Papa from 'papaparse';
import type { ProgressListener } from './batches.ts';
import {
  COLUMN_FIELDS,
  detectColumns,
  detectSource,
  type ColumnField,
  type ColumnMapping,
  type DiarySource,
} from './columns.ts';
import { parseDateCell } from './date-cells.ts';
import { ImportError } from './import-error.ts';
import type { RowIssueLog } from './row-issue.ts';

export interface CsvTable {
  source: DiarySource;
  /** Every name is empty when the file has no header row. */
  header: string[];
  /** The first value of each column. */
  sampleValues: string[];
  detectedColumns: ColumnMapping;
  delimiter: string;
  /** The text below the header, with LF line ends. */
  body: string;
  bodyLineNumber: number;
}

export interface CsvRow {
  lineNumber: number;
  /** Trimmed, and empty for a field that has no column. */
  cells: Record<ColumnField, string>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 30;
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 128 * 1024;

function parseSample(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n', preview: SAMPLE_LINE_COUNT, skipEmptyLines: 'greedy' } as const;
  return Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), config).data;
}

function hasText(cell: string | undefined): cell is string {
  return Boolean(cell?.trim());
}

/**
 * The header is the line with the most known names, or else the first with the most cells. Papa Parse's own
 * delimiter detection is not used, because title rows and decimal commas mislead it.
 */
function findHeader(lines: readonly string[]): { lineIndex: number; delimiter: string; cells: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    lines.flatMap((line, lineIndex) => {
      const [cells = []] = parseSample(line, delimiter);
      const cellCount = cells.filter(hasText).length;
      if (cellCount < 2) return [];
      const knownCount = Object.keys(detectColumns(cells)).length;
      // One known name is no evidence: metadata such as `Date,2024-03-04` has one too.
      return { lineIndex, delimiter, cells, cellCount, score: knownCount > 1 ? knownCount : 0 };
    }),
  );
  const [header] = candidates.sort(
    (first, second) =>
      second.score - first.score || second.cellCount - first.cellCount || first.lineIndex - second.lineIndex,
  );
  if (!header) throw new ImportError('notCsv', `None of the first ${lines.length} lines has 2 columns`);
  return header;
}

export function openCsvTable(fileText: string): CsvTable {
  if (!hasText(fileText)) throw new ImportError('noRows', 'fileText is empty');
  if (fileText.startsWith('\uFFFD'))
    throw new ImportError('notCsv', 'fileText does not start with valid UTF-8');
  const text = fileText.replace(/\r\n?/g, '\n');
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n', SAMPLE_LINE_COUNT);
  const { lineIndex, delimiter, cells } = findHeader(lines);

  const isDataRow = cells.some(
    (cell) => parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst'),
  );
  const leadingLines = lines.slice(0, isDataRow ? lineIndex : lineIndex + 1);
  let body = text.slice(leadingLines.reduce((length, line) => length + line.length + 1, 0));
  // A quote opens a cell only directly after the delimiter.
  if (cells[1]?.startsWith(' ')) body = body.replaceAll(`${delimiter} "`, `${delimiter}"`);
  if (!hasText(body)) throw new ImportError('noRows', `No row follows the header on line ${lineIndex + 1}`);

  const sampleRows = parseSample(body, delimiter);
  const header = cells.map((cell) => (isDataRow ? '' : cell.trim()));
  const hasTrailingDelimiter = sampleRows.every((row) => row[header.length] === '');
  if (hasTrailingDelimiter) header.push('');
  return {
    source: detectSource(header),
    header,
    sampleValues: header.map(
      (_, index) =>
        sampleRows
          .map((row) => row[index])
          .find(hasText)
          ?.trim() ?? '',
    ),
    detectedColumns: detectColumns(header),
    delimiter,
    body,
    bodyLineNumber: leadingLines.length + 1,
  };
}

function countLines(values: readonly string[]): number {
  return values.reduce(
    (count, value) => count + (value.includes('\n') ? value.split('\n').length - 1 : 0),
    1,
  );
}

function selectCells(values: readonly string[], columns: ColumnMapping): CsvRow['cells'] {
  const cells = {} as CsvRow['cells'];
  for (const field of COLUMN_FIELDS) {
    const index = columns[field];
    cells[field] = index === undefined ? '' : (values[index]?.trim() ?? '');
  }
  return cells;
}

/** Keeps only the mapped cells, since an export can have 60 further columns. Empty rows are ignored. */
export function readCsvRows(
  { body, delimiter, header, bodyLineNumber }: CsvTable,
  columns: ColumnMapping,
  issueLog: RowIssueLog,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let nextLineNumber = bodyLineNumber;

  function addRows({ data, errors }: Papa.ParseResult<string[]>): void {
    const malformedIndexes = new Set(errors.map((error) => error.row));
    data.forEach((values, index) => {
      const lineNumber = nextLineNumber;
      nextLineNumber += countLines(values);
      if (malformedIndexes.has(index)) {
        const lastLineNumber = lineNumber + countLines([values.join().trimEnd()]) - 1;
        issueLog.skipRow({ lineNumber, label: '' }, 'invalidQuotes', String(lastLineNumber));
      } else if (values.some(hasText)) {
        // An unquoted delimiter has moved the later values into the wrong columns.
        if (values.length > header.length) issueLog.skipRow({ lineNumber, label: '' }, 'extraCells');
        else rows.push({ lineNumber, cells: selectCells(values, columns) });
      }
    });
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        addRows(result);
        onProgress(result.meta.cursor / body.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
