import { firstDayOf, monthOf, type Day } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { FileRefusal } from '../text/table';
import type { DataPeriod } from './cells';

const MOST_SHOWN = 20;

export interface BadCell {
  row: number;
  /** The column's header. */
  column: string;
  value: string;
  /** Set when the fault is that this earlier row gives the same creator other figures. */
  repeats?: number;
}

export function badRows(cells: BadCell[], details: Record<string, unknown>): FileRefusal {
  const shown = cells.slice(0, MOST_SHOWN);
  const lines = shown.map(({ row, column, value, repeats }) => {
    const fault = repeats ? `is also in row ${repeats}, with different figures` : 'is not a usable value';
    return `Row ${row}, column "${column}": "${value}" ${fault}.`;
  });
  if (cells.length > shown.length) lines.push(`There are ${cells.length - shown.length} more.`);
  return new FileRefusal('bad_rows', lines.join(' '), { ...details, cells: shown, total: cells.length });
}

const PERIOD_FAULTS = {
  crosses_month: 'crosses a month end',
  future: 'ends after today in UTC',
  no_start: 'starts mid-month, and there are no figures that end the day before it',
  unfinished: 'starts after a day that was still running when its figures were taken',
};
type PeriodFault = keyof typeof PERIOD_FAULTS;

/** `usableThrough` ends the period to export instead. Loading the `missing` days first would do as well. */
export function unusablePeriod(
  reason: PeriodFault,
  { from, through }: DataPeriod,
  usableThrough: string,
  details: Record<string, unknown> & { missingFrom?: Day; missingThrough?: Day } = {},
): FileRefusal {
  const exportFrom = firstDayOf(monthOf(usableThrough));
  const { missingFrom, missingThrough } = details;
  const orFirst = missingFrom ? `, or first load ${missingFrom} ~ ${missingThrough}` : '';
  return new FileRefusal(
    'unusable_period',
    `The period ${from} ~ ${through} ${PERIOD_FAULTS[reason]}. Export ${exportFrom} ~ ${usableThrough} instead${orFirst}.`,
    { ...details, reason, from, through, exportFrom, exportThrough: usableThrough },
  );
}

export function tooManyCreators(): FileRefusal {
  const message = `An agency can hold at most ${LIMITS.creators.toLocaleString('en')} active creators.`;
  return new FileRefusal('too_large', message, { what: 'creators', limit: LIMITS.creators });
}
