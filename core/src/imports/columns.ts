import { FileRefusal, type Table, type TableRow } from '../text/table';
import { readPeriod, textOf } from './cells';
import {
  HEADER_NAMES,
  meaningsOf,
  OTHER_EXPORTS,
  REQUIRED_FIELDS,
  USUAL_ORDER,
  wordKey,
  type ExportField,
} from './vocabulary';

export const MOST_COLUMNS = 200;
export const LONGEST_HEADER = 200;
const HEADER_SEARCH_ROWS = 30;
const SAMPLE_ROWS = 3;

/** The owner's word on what a header means, by `wordKey`. `null` is "not used". */
export type HeaderChoices = ReadonlyMap<string, ExportField | null>;

/** A file's columns, as the mapping screen shows them. */
export interface Layout {
  headers: string[];
  sampleRows: string[][];
  /** What each column holds. */
  fields: (ExportField | null)[];
}

const KNOWN_HEADERS = meaningsOf(HEADER_NAMES);

function shownCells(row: TableRow): string[] {
  return row.cells.slice(0, MOST_COLUMNS).map((cell) => textOf(cell).slice(0, LONGEST_HEADER));
}

function layoutAt(table: Table, index: number, choices: HeaderChoices): Layout {
  const [headers = [], ...sampleRows] = table.slice(index, index + 1 + SAMPLE_ROWS).map(shownCells);
  const meant = headers.map(wordKey).map((key) => (choices.has(key) ? choices : KNOWN_HEADERS).get(key));
  const fields = meant.map((field, column) => (field && meant.indexOf(field) === column ? field : null));
  return { headers, sampleRows, fields };
}

export function missingFields(fields: Layout['fields']): ExportField[] {
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

function withUsualOrder(layout: Layout): Layout {
  const fields = layout.fields.map((field, column) => {
    const usual = USUAL_ORDER[column] ?? null;
    return field ?? (layout.fields.includes(usual) || !layout.headers[column] ? null : usual);
  });
  return { ...layout, fields };
}

function refuseOtherExports(top: Table): void {
  const headers = top.flatMap(shownCells).map(wordKey);
  const other = OTHER_EXPORTS.find(({ mark }) => headers.some((header) => header.includes(wordKey(mark))));
  if (!other) return;
  throw new FileRefusal(
    'wrong_export',
    `This is the portal's "${other.name}" export. Download "Creator data" instead, from the 1st of the month.`,
    { kind: other.kind },
  );
}

/** Unknown headers are taken to stand above the first period, or else in the fullest row. */
function likelyHeader(top: Table): number {
  const filled = top.map((row) => row.cells.filter((cell) => cell !== '').length);
  const fullest = Math.max(0, ...filled);
  const firstData = top.findIndex(
    (row, index) => (filled[index] ?? 0) >= REQUIRED_FIELDS.length && row.cells.some(readPeriod),
  );
  if (firstData >= 0) return firstData - 1;
  return fullest >= REQUIRED_FIELDS.length ? filled.indexOf(fullest) : -1;
}

/** A table's columns, and the rows under its header. */
interface Headed {
  layout: Layout;
  rows: Table;
}

function underKnownHeader(table: Table, choices: HeaderChoices): Headed | undefined {
  for (let index = 0; index < Math.min(table.length, HEADER_SEARCH_ROWS); index++) {
    const layout = layoutAt(table, index, choices);
    if (missingFields(layout.fields).length === 0) return { layout, rows: table.slice(index + 1) };
  }
  return undefined;
}

/** The columns that an export is read from, if its first rows settle the whole layout. */
export function columnsRead(top: Table, choices: HeaderChoices): number[] | undefined {
  const layout = underKnownHeader(top, choices)?.layout;
  if (layout?.sampleRows.length !== SAMPLE_ROWS) return undefined;
  return layout.fields.flatMap((field, column) => (field ? [column] : []));
}

/** Finds the header row, below any title and on any sheet, and gives the rows under it. */
export function findColumns(sheets: Table[], choices: HeaderChoices): Headed {
  for (const table of sheets) {
    const found = underKnownHeader(table, choices);
    if (found) return found;
  }

  const longest = sheets.reduce((best, table) => (table.length > best.length ? table : best), []);
  const top = longest.slice(0, HEADER_SEARCH_ROWS);
  const index = likelyHeader(top);
  refuseOtherExports(index < 0 ? top : top.slice(0, index + 1));
  if (index < 0) {
    throw new FileRefusal(
      'unreadable_file',
      'The file holds no table with a header row. Upload the portal\'s "Creator data" export as .xlsx or as CSV UTF-8.',
    );
  }
  const layout = layoutAt(longest, index, choices);
  const missing = missingFields(layout.fields);
  const names = missing.map((field) => `"${HEADER_NAMES[field][0]}"`).join(', ');
  throw new FileRefusal(
    'unknown_columns',
    `No column was recognised as ${names}. Upload the file in the app once and say which column is which.`,
    { ...withUsualOrder(layout), missing },
  );
}
