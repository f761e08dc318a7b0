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
}

export function refusedFileName(failure: Failure): string | undefined {
  return (failure.details as Partial<FileDetails>).fileName;
}

/** Why a file was refused and what to do about it, a sentence to a line. */
export function problemText(t: TFunction, format: Format, failure: Failure, mostCells = 5): string {
  const { cells, total, exportFrom, exportThrough } = failure.details as unknown as FileDetails;
  const { megabytes, what } = failure.details;
  if (failure.code === 'too_large' && !what) return t('files.problem.megabytes', { megabytes });
  if (failure.code === 'unusable_period') {
    const period = { from: format.fullDay(exportFrom), through: format.fullDay(exportThrough) };
    return [failureText(t, failure), t('files.problem.exportInstead', period)].join('\n');
  }
  if (failure.code !== 'bad_rows') return failureText(t, failure);

  const lines = cells
    .slice(0, mostCells)
    .map(({ row, column, value, repeats }) =>
      repeats
        ? t('files.problem.twice', { row, other: repeats, value: isolate(value) })
        : t('files.problem.cell', { row, column: isolate(column), value: isolate(value) }),
    );
  const more = total > lines.length ? [t('files.problem.more', { number: total - lines.length })] : [];
  return [failureText(t, failure), ...lines, ...more].join('\n');
}
