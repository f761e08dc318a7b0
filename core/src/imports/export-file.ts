import { lastDayOf, monthOf, utcDay, type Day } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { FileRefusal, type Cell, type Table, type TableRow } from '../text/table';
import {
  isBlank,
  isSentence,
  readCount,
  readCreatorId,
  readDuration,
  readHours,
  readPeriod,
  readTimeInName,
  readUtcDay,
  textOf,
  type DataPeriod,
} from './cells';
import { findColumns, type HeaderChoices, type Layout } from './columns';
import { badRows, tooManyCreators, unusablePeriod, type BadCell } from './refusals';
import { LONGEST_NAME, MOST_IN_MONTH, type Listing, type SourceFigures } from './source-figures';
import { LEFT_STATUSES, meaningsOf, TIER_STATUSES, wordKey, type ExportField } from './vocabulary';

const LONGEST_SHOWN_VALUE = 60;
const TIER_MOVES_BY_WORD = meaningsOf(TIER_STATUSES);
const LEFT_WORDS = new Set(LEFT_STATUSES.map(wordKey));

export interface ExportContext {
  fileName: string;
  /** The time of upload, in milliseconds. */
  now: number;
  choices: HeaderChoices;
}

export interface ExportFile {
  layout: Layout;
  /** One for each period; the portal's own files have one. */
  reports: SourceFigures[];
}

type Reader<Value> = (cell: Cell) => Value | undefined;

const diamonds: Reader<number> = (cell) => readCount(cell, MOST_IN_MONTH.diamonds);
const liveDays: Reader<number> = (cell) => readCount(cell, MOST_IN_MONTH.liveDays);

function minutes(read: Reader<number>): Reader<number> {
  return (cell) => {
    const value = read(cell);
    return value !== undefined && value <= MOST_IN_MONTH.liveMinutes ? value : undefined;
  };
}

const duration = minutes(readDuration);
const hours = minutes(readHours);
const managerName: Reader<string> = (cell) => textOf(cell).slice(0, LONGEST_NAME);

const handleName: Reader<string> = (cell) => {
  const name = textOf(cell).replace(/^@/, '');
  return !isBlank(cell) && name !== '' && name.length <= LONGEST_NAME ? name : undefined;
};

/** For columns in which the same few values come back row after row. */
function remembering<Value>(read: (cell: Cell) => Value): (cell: Cell) => Value {
  const known = new Map<Cell, Value>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell) as Value;
  };
}

/** Its reader gives `null` for a row that is no creator's, and adds what cannot be read to `faults`. */
function rowReader(layout: Layout, faults: BadCell[]): (row: TableRow) => [DataPeriod, Listing] | null {
  const columns = new Map(layout.fields.map((field, column) => [field, column]));
  const periodIn = remembering(readPeriod);
  const wordIn = remembering((cell) => wordKey(String(cell)));
  const headerOf = (field: ExportField): string => layout.headers[layout.fields.indexOf(field)] ?? '';
  const cellOf = ({ cells }: TableRow, field: ExportField): Cell =>
    cells[columns.get(field) ?? cells.length] ?? '';
  const required = <Value>(row: TableRow, field: ExportField, read: Reader<Value>): Value | null => {
    const value = read(cellOf(row, field));
    if (value !== undefined) return value;
    const shown = textOf(cellOf(row, field)).slice(0, LONGEST_SHOWN_VALUE);
    faults.push({ row: row.number, column: headerOf(field), value: shown });
    return null;
  };
  const optional = <Value>(row: TableRow, field: ExportField, read: Reader<Value>): Value | null =>
    isBlank(cellOf(row, field)) ? null : required(row, field, read);

  return (row) => {
    const portalCreatorId = readCreatorId(cellOf(row, 'creatorId')) ?? null;
    if (!periodIn(cellOf(row, 'period'))) {
      const isNoteOrSum = isBlank(cellOf(row, 'handle')) && portalCreatorId === null;
      if (isNoteOrSum || textOf(cellOf(row, 'period')) === headerOf('period')) return null;
    }

    const period = required(row, 'period', periodIn);
    const handle = required(row, 'handle', handleName);
    const joinedOn = optional(row, 'joinTime', readUtcDay);
    const totals = {
      through: period?.through ?? '',
      diamonds: optional(row, 'diamonds', diamonds),
      liveMinutes: optional(row, 'liveDuration', duration),
      liveDays: optional(row, 'liveDays', liveDays),
      tier: null,
      tierMove: TIER_MOVES_BY_WORD.get(wordIn(cellOf(row, 'tierStatus'))) ?? null,
    };
    const lastMonth = {
      diamonds: optional(row, 'lastMonthDiamonds', diamonds),
      liveMinutes: optional(row, 'lastMonthDuration', hours),
      liveDays: optional(row, 'lastMonthLiveDays', liveDays),
    };
    if (period === null || handle === null) return null;

    const listing = {
      row: row.number,
      portalCreatorId,
      handle,
      displayName: null,
      joinedOn,
      manager: optional(row, 'manager', managerName),
      left: isSentence(cellOf(row, 'creatorId')) || LEFT_WORDS.has(wordIn(cellOf(row, 'status'))),
      totals: [totals],
      lastMonth: Object.values(lastMonth).some((value) => value !== null) ? lastMonth : null,
    };
    return [period, listing];
  };
}

function checkPeriod(period: DataPeriod, today: Day): void {
  const monthEnd = lastDayOf(monthOf(period.from));
  const usableThrough = monthEnd < today ? monthEnd : today;
  if (period.through > monthEnd) throw unusablePeriod('crosses_month', period, usableThrough);
  if (period.through > today) throw unusablePeriod('future', period, usableThrough);
}

/** Reads the portal's "Creator data" export, or throws a `FileRefusal`. */
export function readExport(sheets: Table[], { fileName, now, choices }: ExportContext): ExportFile {
  const { layout, rows } = findColumns(sheets, choices);
  const takenAt = Math.min(readTimeInName(fileName) ?? now, now);
  const faults: BadCell[] = [];
  const reports = new Map<string, SourceFigures>();
  const readRow = rowReader(layout, faults);
  let listed = 0;

  for (const row of rows) {
    const read = readRow(row);
    if (faults.length > LIMITS.creators) break;
    if (!read) continue;
    if (++listed > LIMITS.creators) throw tooManyCreators();
    const [period, listing] = read;
    const key = period.from + period.through;
    const report = reports.get(key) ?? { source: fileName, takenAt, ...period, listings: [] };
    reports.set(key, report);
    report.listings.push(listing);
  }

  if (faults.length > 0) throw badRows(faults, { ...layout });
  if (listed === 0) {
    throw new FileRefusal('unreadable_file', 'The file has headers but no creators. Export it again.', {
      reason: 'empty',
    });
  }
  for (const report of reports.values()) checkPeriod(report, utcDay(now));
  return { layout, reports: [...reports.values()] };
}
