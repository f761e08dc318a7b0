export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Text as it stands in the file, or a spreadsheet's own number. An empty cell is `''`; a date is ISO text. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
}

/** The rows of a sheet or a CSV file that are not empty. */
export type Table = TableRow[];

export interface FileProblem {
  code: 'unreadable_file' | 'wrong_export' | 'unknown_columns' | 'unusable_period' | 'bad_rows' | 'too_large';
  message: string;
  details: Record<string, unknown>;
}

/** Why a file cannot be used. `problem` is plain data, so it can cross from a worker thread. */
export class FileRefusal extends Error {
  readonly problem: FileProblem;

  constructor(code: FileProblem['code'], message: string, details: FileProblem['details'] = {}) {
    super(message);
    this.problem = { code, message, details };
  }
}

/** 0 is A, 26 is AA. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}
