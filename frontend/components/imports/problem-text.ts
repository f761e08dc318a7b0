import type { BadCell } from '@agency/core/imports/refusals';
import type { TFunction } from 'i18next';
import { failureText, type Failure } from '@/services/failure';
import { isolate } from '@/utils/bidi';
import type { Format } from '@/utils/format';

/** What the refusals of a file carry in `details`. Each has only its own part. */
interface FileDetails {
  fileName?: string;
  cells: BadCell[];
  total: number;
  exportFrom: string;
  exportThrough: string;
  missingFrom?: string;
  missingThrough?: string;
}

export function refusedFileName(failure: Failure): string | undefined {
  return (failure.details as Partial<FileDetails>).fileName;
}

/** The value is empty for an empty cell, and for a deputy, who may not see it. */
function cellText(t: TFunction, { row, column, value, repeats }: BadCell): string {
  const place = { row, other: repeats, column: isolate(column), value: isolate(value) };
  if (repeats) return t(value ? 'files.problem.twice' : 'files.problem.twiceUnnamed', place);
  return t(value ? 'files.problem.cell' : 'files.problem.place', place);
}

/** Why a file was refused and what to do about it, a sentence to a line. */
export function problemText(t: TFunction, format: Format, failure: Failure, mostCells = 5): string {
  const { cells, total, exportFrom, exportThrough, missingFrom, missingThrough } =
    failure.details as unknown as FileDetails;
  const { megabytes, what } = failure.details;
  if (failure.code === 'too_large' && !what) return t('files.problem.megabytes', { megabytes });
  if (failure.code === 'unusable_period') {
    const period = (from: string, through: string): { from: string; through: string } => ({
      from: format.fullDay(from),
      through: format.fullDay(through),
    });
    return [
      failureText(t, failure),
      t('files.problem.exportInstead', period(exportFrom, exportThrough)),
      ...(missingFrom && missingThrough
        ? [t('files.problem.loadFirst', period(missingFrom, missingThrough))]
        : []),
    ].join('\n');
  }
  if (failure.code !== 'bad_rows') return failureText(t, failure);

  const lines = cells.slice(0, mostCells).map((cell) => cellText(t, cell));
  const more = total > lines.length ? [t('files.problem.more', { number: total - lines.length })] : [];
  return [failureText(t, failure), ...lines, ...more].join('\n');
}
