import { lastDayOf, monthOf, utcDay, type Day } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { FileRefusal, type Table } from '../text/table';
import { mayBeRounded, readTimeInName, type DataPeriod } from './cells';
import { findColumns, type HeaderChoices, type Layout } from './columns';
import { RowReader } from './export-rows';
import { badRows, tooManyCreators, unusablePeriod } from './refusals';
import type { Listing, SourceFigures } from './source-figures';

export interface ExportContext {
  fileName: string;
  /** The time of upload, in milliseconds. */
  now: number;
  choices: HeaderChoices;
}

export interface ExportFile {
  layout: Layout;
  /** One for each period; the portal's own files have one. */
  figures: SourceFigures[];
}

function checkPeriod(period: DataPeriod, today: Day): void {
  const monthEnd = lastDayOf(monthOf(period.from));
  const usableThrough = monthEnd < today ? monthEnd : today;
  if (period.through > monthEnd) throw unusablePeriod('crosses_month', period, usableThrough);
  if (period.through > today) throw unusablePeriod('future', period, usableThrough);
}

/** One true ID in 10,000 ends in `0000`. When all of a file's do, a spreadsheet has rounded them. */
function dropRoundedIds(listings: Listing[]): void {
  if (listings.some(({ portalCreatorId: id }) => id !== null && !mayBeRounded(id))) return;
  for (const listing of listings) listing.portalCreatorId = null;
}

/** Reads the portal's "Creator data" export, or throws a `FileRefusal`. */
export function readExport(sheets: Table[], { fileName, now, choices }: ExportContext): ExportFile {
  const { layout, rows: underHeader } = findColumns(sheets, choices);
  const reader = new RowReader(layout);
  const rows = reader.creatorRows(underHeader);
  if (rows.length === 0) {
    throw new FileRefusal('unreadable_file', 'The file has headers but no creators. Export it again.', {
      reason: 'empty',
    });
  }
  // The period comes first: the 48 LIVE days of a two-month range are not the cells' fault.
  for (const period of new Set(rows.flatMap((row) => reader.periodOf(row) ?? [])))
    checkPeriod(period, utcDay(now));

  const timeInName = readTimeInName(fileName);
  const origin = {
    source: fileName,
    takenAt: Math.min(timeInName ?? now, now),
    dated: timeInName !== undefined,
  };
  const byPeriod = new Map<string, SourceFigures>();
  let active = 0;
  for (const row of rows) {
    const read = reader.read(row);
    if (reader.faults.length > LIMITS.creators) break;
    if (!read) continue;
    const { period, listing } = read;
    if (!listing.left && ++active > LIMITS.creators) throw tooManyCreators();
    const key = period.from + period.through;
    const figures = byPeriod.get(key) ?? { ...origin, ...period, listings: [] };
    byPeriod.set(key, figures);
    figures.listings.push(listing);
  }
  if (reader.faults.length > 0) throw badRows(reader.faults, { ...layout });

  const figures = [...byPeriod.values()];
  dropRoundedIds(figures.flatMap(({ listings }) => listings));
  return { layout, figures };
}
