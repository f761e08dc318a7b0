import {
  addMonths,
  DAY_MS,
  dayOfMonth,
  daysInMonth,
  firstDayOf,
  monthOf,
  type Day,
  type Month,
} from '../calendar/dates';
import { FIELDS, latestValue, prevailing, type Measure, type Reading } from './readings';

/**
 * A month's running total by day number: `curve[0]` is 0, and `curve[5]` the total at the end of the 5th, or
 * `null` when unknown. It stops at the last covered day, whose value is the total so far.
 */
export type Curve = (number | null)[];

export interface Series {
  curve: Curve;
  /** The month's total so far; `null` when no reading states it. */
  total: number | null;
  /** The last covered day number that had ended when its figures were taken; 0 for none. */
  finished: number;
}

function startOf(month: Month): number {
  return Date.parse(firstDayOf(month));
}

/** How many of the month's days were over when a reading was taken. */
function daysEnded(monthStart: number, reading: Reading): number {
  return Math.floor((reading.takenAt - monthStart) / DAY_MS);
}

/** Whether `added` only says again what `known` said once those days had ended, and so changes no figure. */
export function onlyRepeats(added: readonly Reading[], known: readonly Reading[], month: Month): boolean {
  return added.every((reading) => {
    const final = known.filter(
      (other) => other.day === reading.day && daysEnded(startOf(month), other) >= other.day,
    );
    return (
      reading.diamonds !== null &&
      FIELDS.every((field) => reading[field] === null || reading[field] === latestValue(final, field))
    );
  });
}

/** Works out as much of one measure's running total as the readings prove. */
export function seriesOf(
  readings: readonly Reading[],
  measure: Measure,
  month: Month,
  joinedOn: Day | null,
): Series {
  const byDay = prevailing(readings, measure);
  const last = byDay.at(-1);
  if (!last) return { curve: [0], total: null, finished: 0 };

  const curve: Curve = new Array<number | null>(last.day + 1).fill(null);
  // Totals count from joining, unless a reading from before that day says otherwise.
  const eveOfJoining = joinedOn !== null && monthOf(joinedOn) === month ? dayOfMonth(joinedOn) - 1 : 0;
  const start = byDay.findIndex(Boolean) > eveOfJoining ? eveOfJoining : 0;
  curve.fill(0, 0, start + 1);

  const monthStart = startOf(month);
  let previous = { day: start, total: 0 };
  for (let day = start + 1; day <= last.day; day++) {
    const reading = byDay[day];
    if (!reading) continue;
    const total = reading[measure] ?? 0;
    // A total that has not moved proves every day in between.
    if (total === previous.total) curve.fill(total, previous.day, day);
    if (daysEnded(monthStart, reading) >= day || day === last.day) curve[day] = total;
    previous = { day, total };
  }
  return {
    curve,
    total: last[measure],
    finished: Math.max(0, Math.min(last.day, daysEnded(monthStart, last))),
  };
}

/** What was earned on days `first` to `last`. Unknown when either end is, or when the total went down. */
export function sumOver(curve: Curve, first: number, last: number): number | null {
  const before = curve[first - 1] ?? null;
  const after = curve[last] ?? null;
  return before === null || after === null || after < before ? null : after - before;
}

/** Looks up one measure's series by month; `undefined` where there are no figures. */
export type SeriesByMonth = (month: Month) => Series | undefined;

/** What was earned on the `count` finished days that end on `lastDay`, across month ends. */
export function sumOverFinished(seriesIn: SeriesByMonth, lastDay: Day, count: number): number | null {
  let month = monthOf(lastDay);
  let last = dayOfMonth(lastDay);
  let total = 0;
  for (let left = count; ;) {
    const series = seriesIn(month);
    const taken = Math.min(left, last);
    const part = series && series.finished >= last ? sumOver(series.curve, last - taken + 1, last) : null;
    if (part === null) return null;
    total += part;
    left -= taken;
    if (left === 0) return total;
    month = addMonths(month, -1);
    last = daysInMonth(month);
  }
}

/**
 * A group's running total. A creator whose figures stop early holds their last total; a day that is unknown
 * for anyone is unknown for the group.
 */
export function sumCurves(curves: readonly Curve[]): Curve {
  const length = curves.reduce((longest, curve) => Math.max(longest, curve.length), 1);
  return Array.from({ length }, (_, day) => {
    let total = 0;
    for (const curve of curves) {
      const value = curve[Math.min(day, curve.length - 1)] ?? null;
      if (value === null) return null;
      total += value;
    }
    return total;
  });
}
