import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readFixture, readTestDiary } from '../../test/read-test-diary.ts';
import { openCsvTable, readCsvRows } from './csv-table.ts';
import { RowIssueLog } from './row-issue.ts';

const text = readFixture('myfitnesspal');
const bytes = Buffer.from(text);
const rows = Papa.parse<string[]>(text.trim()).data;
const oversizedBytes = new Uint8Array(50 * 1024 * 1024 + 1);

function createArchiveDeclaring(originalSize: number) {
  const archive = Buffer.from(zipSync({ 'servings.csv': Buffer.alloc(60_000) }, { level: 0 }));
  archive.writeUInt32LE(originalSize, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

describe('a file that was saved again', () => {
  it.each(
    Object.entries({
      'a BOM and mixed line ends': `\uFEFF${text.replace('\n', '\r\n').replace(/\n(?=2026-06-09)/, '\r')}`,
      'semicolons and decimal commas': Papa.unparse(rows, { delimiter: ';' })
        .replaceAll('.', ',')
        .replace('1250', '1.250'),
      'tabs and quotes': Papa.unparse(rows, { delimiter: '\t', quotes: true }),
      'spaces after the delimiter': Papa.unparse(rows, { delimiter: ', ' }),
      'a delimiter after each data row': text.replace(/^2026.*/gm, '$&,'),
      'title and empty rows': `sep=,\nMy diary\nDate,2026-06-10\n\n${text.replaceAll('\n', '\n \n')},,,\n`,
      'reversed columns': Papa.unparse(rows.map((row) => row.toReversed())),
      'an upper-case header': text.replace(/.*/, (header) => header.toUpperCase()),
      'other date spellings': text.replaceAll('2026-06-08', '8-Jun-26').replaceAll('2026-06-09', '46182'),
      'a ZIP archive around it': zipSync({
        'Export/Exercise-Summary.csv': Buffer.from('Date,Exercise\n2026-06-08,Run'),
        '__MACOSX/Export/._Nutrition-Summary.csv': Buffer.from('metadata'),
        'Export/Nutrition-Summary.csv': bytes,
      }),
    }),
  )('gives the same meals with %s', async (_, file) => {
    const { meals, skippedRows } = await readTestDiary(file);
    expect(meals).toEqual((await readTestDiary(text)).meals);
    expect(skippedRows).toEqual([]);
  });
});

describe('an unusable file', () => {
  it.each([
    { name: 'an empty file', code: 'noRows', file: '' },
    { name: 'a header alone', code: 'noRows', file: 'Date,Calories\n' },
    { name: 'prose', code: 'notCsv', file: 'Dear diary' },
    { name: 'UTF-16', code: 'notCsv', file: Buffer.from(`\uFEFF${text}`, 'utf16le') },
    { name: 'a truncated archive', code: 'invalidArchive', file: zipSync({ 'a.csv': bytes }).slice(0, 60) },
    { name: 'a workbook', code: 'noDiaryInArchive', file: zipSync({ 'xl/workbook.xml': bytes }) },
    {
      name: 'two diaries',
      code: 'noDiaryInArchive',
      file: zipSync({ 'servings.csv': bytes, 'servings 2.csv': bytes }),
    },
    { name: 'over 50 MB', code: 'tooLarge', file: oversizedBytes },
    { name: 'an entry over 50 MB', code: 'tooLarge', file: createArchiveDeclaring(oversizedBytes.length) },
  ])('rejects $name with $code', async ({ code, file }) => {
    await expect(readTestDiary(file)).rejects.toMatchObject({ code });
  });
});

describe('readCsvRows', () => {
  const table = openCsvTable(
    `Title\n\nDate,Food,Calories\n${'2026-06-01,"Tea,\n""green""",2\n'.repeat(20_000)}2026-06-02,"Pie,5\na,b,c\n`,
  );

  it('counts lines across chunks and quoted line breaks, and reports the extent of an unclosed quote', async () => {
    const issueLog = new RowIssueLog();
    const csvRows = await readCsvRows(table, table.detectedColumns, issueLog, async () => {});
    expect(csvRows.map((row) => row.lineNumber)).toEqual(
      Array.from({ length: 20_000 }, (_, index) => 4 + index * 2),
    );
    expect(new Set(csvRows.map((row) => row.cells.name))).toEqual(new Set(['Tea,\n"green"']));
    expect(issueLog.skippedRows).toMatchObject([
      { lineNumber: 40_004, reason: 'invalidQuotes', value: '40005' },
    ]);
  });

  it('stops when onProgress rejects', async () => {
    const rowsPromise = readCsvRows(table, {}, new RowIssueLog(), () =>
      Promise.reject(new Error('canceled')),
    );
    await expect(rowsPromise).rejects.toThrow('canceled');
  });
});
