export type SkipReason =
  | 'invalidQuotes'
  | 'extraCells'
  | 'totalRow'
  | 'exercise'
  | 'deletedInSource'
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'noFood'
  | 'invalidNumber'
  | 'outOfRange'
  | 'differsFromDiary';

export type AdjustmentReason =
  | 'truncatedName'
  | 'invalidEncoding'
  | 'missingKcal'
  | 'unusableAmount'
  | 'invalidTime'
  | 'futureTime'
  | 'splitMeal';

export interface RowIssue<Reason = SkipReason | AdjustmentReason> {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** The row's food or meal name, by which a person recognizes it. Can be empty. */
  label: string;
  reason: Reason;
  /** The value that `reason` refers to. Can be empty. */
  value: string;
}

type RowReference = Pick<RowIssue, 'lineNumber' | 'label'>;

/** A malformed cell can hold the whole file. */
const MAX_TEXT_LENGTH = 200;

function createIssue<Reason>(row: RowReference, reason: Reason, value: string): RowIssue<Reason> {
  return {
    lineNumber: row.lineNumber,
    label: row.label.slice(0, MAX_TEXT_LENGTH),
    reason,
    value: value.slice(0, MAX_TEXT_LENGTH),
  };
}

/** Records every row that is left out or stored with a change. */
export class RowIssueLog {
  readonly skippedRows: RowIssue<SkipReason>[] = [];
  readonly adjustedRows: RowIssue<AdjustmentReason>[] = [];

  /** Returns null, which is a parser's result for a skipped row. */
  skipRow(row: RowReference, reason: SkipReason, value: string = ''): null {
    this.skippedRows.push(createIssue(row, reason, value));
    return null;
  }

  adjustRow(row: RowReference, reason: AdjustmentReason, value: string = ''): void {
    this.adjustedRows.push(createIssue(row, reason, value));
  }
}

export function sortIssues(issues: readonly RowIssue[]): RowIssue[] {
  return [...issues].sort((first, second) => first.lineNumber - second.lineNumber);
}
