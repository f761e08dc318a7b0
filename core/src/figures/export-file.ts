import { lastDayOf, monthOf, utcDay, type Day } from '../calendar';
import { LIMITS } from '../limits';
import { FileRefusal, type Cell, type Table, type TableRow } from '../table';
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
  type Period,
} from './cells';
import { findColumns, type HeaderChoices, type Layout } from './columns';
import { badRows, tooManyCreators, unusablePeriod, type BadCell } from './refusals';
import { LONGEST_NAME, MOST_IN_MONTH, type Listing, type Report } from './report';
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
  reports: Report[];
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

const handleName: Reader<string> = (cell) => {
  const name = textOf(cell).replace(/^@/, '');
  return name !== '' && name.length <= LONGEST_NAME ? name : undefined;
};

/** Gives `null` for a row that is no creator's. What cannot be read is added to `faults`. */
function readRow(row: TableRow, layout: Layout, faults: BadCell[]): [Period, Listing] | null {
  const cellOf = (field: ExportField): Cell => row.cells[layout.fields.indexOf(field)] ?? '';
  const headerOf = (field: ExportField): string => layout.headers[layout.fields.indexOf(field)] ?? '';
  const required = <Value>(field: ExportField, read: Reader<Value>): Value | null => {
    const value = read(cellOf(field));
    if (value !== undefined) return value;
    const shown = textOf(cellOf(field)).slice(0, LONGEST_SHOWN_VALUE);
    faults.push({ row: row.number, column: headerOf(field), value: shown });
    return null;
  };
  const optional = <Value>(field: ExportField, read: Reader<Value>): Value | null =>
    isBlank(cellOf(field)) ? null : required(field, read);

  const portalCreatorId = readCreatorId(cellOf('creatorId')) ?? null;
  const nameless = isBlank(cellOf('handle'));
  const isNoteOrSum = nameless && portalCreatorId === null && !readPeriod(cellOf('period'));
  if (isNoteOrSum || textOf(cellOf('period')) === headerOf('period')) return null;

  const period = required('period', readPeriod);
  const handle = required('handle', nameless ? () => undefined : handleName);
  const joinedOn = optional('joinTime', readUtcDay);
  const amounts = {
    diamonds: optional('diamonds', diamonds),
    liveMinutes: optional('liveDuration', minutes(readDuration)),
    liveDays: optional('liveDays', liveDays),
  };
  const lastMonth = {
    diamonds: optional('lastMonthDiamonds', diamonds),
    liveMinutes: optional('lastMonthDuration', minutes(readHours)),
    liveDays: optional('lastMonthLiveDays', liveDays),
  };
  if (period === null || handle === null) return null;

  const tierMove = TIER_MOVES_BY_WORD.get(wordKey(String(cellOf('tierStatus')))) ?? null;
  return [
    period,
    {
      row: row.number,
      portalCreatorId,
      handle,
      displayName: null,
      joinedOn,
      manager: optional('manager', (cell) => textOf(cell).slice(0, LONGEST_NAME)),
      left: isSentence(cellOf('creatorId')) || LEFT_WORDS.has(wordKey(String(cellOf('status')))),
      totals: [{ through: period.through, ...amounts, tier: null, tierMove }],
      lastMonth: Object.values(lastMonth).some((value) => value !== null) ? lastMonth : null,
    },
  ];
}

function checkPeriod(period: Period, today: Day): void {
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
  const reports = new Map<string, Report>();
  let listed = 0;

  for (const row of rows) {
    const read = readRow(row, layout, faults);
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
