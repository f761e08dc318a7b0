import { dayOfMonth } from '../calendar/dates';
import { FileRefusal, type Table, type TableRow } from '../text/table';
import { withWesternDigits } from '../text/typed-text';
import { isBlank, readPeriod, textOf } from './cells';
import { asDiamonds, asHours, asLiveDays } from './field-readers';
import {
  EXPORT_FIELDS,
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

/** What the owner said that each header means, by `wordKey`. `null` is "not used". */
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
  const keys = headers.map(wordKey);
  const fields: Layout['fields'] = keys.map(() => null);
  const chosen = keys.map((key) => [key, choices.get(key)] as const);
  const known = [...KNOWN_HEADERS].filter(([key]) => !choices.has(key));
  for (const [key, field] of [...chosen, ...known]) {
    if (field && keys.includes(key) && !fields.includes(field)) fields[keys.indexOf(key)] = field;
  }
  return { headers, sampleRows, fields };
}

export function missingFields(fields: Layout['fields']): ExportField[] {
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

/** The optional columns that a file does not have. */
export function fieldsNotFound(fields: Layout['fields']): ExportField[] {
  return EXPORT_FIELDS.filter((field) => !fields.includes(field) && !REQUIRED_FIELDS.includes(field));
}

const LAST_MONTH_START = USUAL_ORDER.indexOf('lastMonthDiamonds');

/** In the export of a custom range, other figures stand in those columns, such as diamonds from matches. */
function mayHoldLastMonth({ headers, sampleRows }: Layout): boolean {
  const from = readPeriod(sampleRows[0]?.[USUAL_ORDER.indexOf('period')] ?? '')?.from;
  if (from && dayOfMonth(from) > 1) return false;
  const diamondsWord = wordKey(headers[USUAL_ORDER.indexOf('diamonds')] ?? '');
  return [asDiamonds, asHours, asLiveDays].every((read, offset) => {
    const column = LAST_MONTH_START + offset;
    if (read !== asDiamonds && wordKey(headers[column] ?? '').includes(diamondsWord)) return false;
    return sampleRows
      .map((row) => row[column] ?? '')
      .every((cell) => isBlank(cell) || read(cell) !== undefined);
  });
}

function withUsualOrder(layout: Layout): Layout {
  const order = mayHoldLastMonth(layout) ? USUAL_ORDER : USUAL_ORDER.slice(0, LAST_MONTH_START);
  const fields = layout.fields.map((field, column) => {
    const usual = order[column] ?? null;
    return field ?? (layout.fields.includes(usual) || !layout.headers[column] ? null : usual);
  });
  return { ...layout, fields };
}

/** In any language, "Manage creators" has figures for the last 30 days, and "Task" starts with a month. */
function otherExportIn(top: Table, header: number): keyof typeof OTHER_EXPORTS | undefined {
  const headers = (header < 0 ? top : top.slice(0, header + 1)).flatMap(shownCells).map(wordKey);
  const marked = (['manage_creators', 'task'] as const).find((kind) =>
    OTHER_EXPORTS[kind].marks.some((mark) => headers.some((text) => text.includes(wordKey(mark)))),
  );
  const [titles = [], first = []] = top.slice(header, header + 2).map(shownCells);
  if (marked || header < 0 || first.some(readPeriod)) return marked;
  if (/^20\d\d[-/.]?(0[1-9]|1[0-2])$/.test(first[0] ?? '')) return 'task';
  return titles.some((title) => /(^|\D)30(\D|$)/.test(withWesternDigits(title)))
    ? 'manage_creators'
    : undefined;
}

function wrongExport(kind: keyof typeof OTHER_EXPORTS): FileRefusal {
  return new FileRefusal(
    'wrong_export',
    `This is the portal's "${OTHER_EXPORTS[kind].name}" export. Download "Creator data" instead, from the 1st of the month.`,
    { kind },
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

/** Finds the header row, below any title and on any sheet, and gives the rows under it. */
export function findColumns(sheets: Table[], choices: HeaderChoices): Headed {
  for (const table of sheets) {
    const found = underKnownHeader(table, choices);
    if (found) return found;
  }

  const longest = sheets.reduce((best, table) => (table.length > best.length ? table : best), []);
  const top = longest.slice(0, HEADER_SEARCH_ROWS);
  const index = likelyHeader(top);
  const other = otherExportIn(top, index);
  if (other) throw wrongExport(other);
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
