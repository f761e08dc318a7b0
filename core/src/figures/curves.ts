import { dayOfMonth, monthOf, type Day, type Month } from '../calendar/dates';
import { daysEndedIn, finishedIn, prevailing, type Measure, type Reading } from './readings';

/**
 * A month's running total by day number: `curve[0]` is 0, and `curve[5]` the total at the end of the 5th, or
 * `null` when unknown. It stops at the last covered day, whose value is the total so far. For a creator whose
 * first days are unknown, it is `null` from `curve[0]` up to the eve of their first figures, and 0 there.
 */
export type Curve = (number | null)[];

export interface Series {
  curve: Curve;
  /** The month's total so far; `null` when no reading states it. */
  total: number | null;
  /** The last covered day number that had ended when its figures were taken; 0 for none. */
  finished: number;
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
  const first = byDay.find(Boolean) ?? last;
  // Totals count from joining, unless a reading from before that day says otherwise.
  const eveOfJoining = joinedOn !== null && monthOf(joinedOn) === month ? dayOfMonth(joinedOn) - 1 : 0;
  const start = first.day > eveOfJoining ? eveOfJoining : 0;
  curve.fill(0, 0, start + 1);

  const daysEnded = daysEndedIn(month);
  let previous = { day: start, total: 0 };
  for (let day = start + 1; day <= last.day; day++) {
    const reading = byDay[day];
    if (!reading) continue;
    const total = reading[measure] ?? 0;
    // A total that has not moved proves every day in between, and so does absence from those days' files.
    if (total === previous.total) curve.fill(total, previous.day, day);
    else if (reading.from > 1) curve.fill(previous.total, previous.day, reading.from);
    if (daysEnded(reading) >= day || day === last.day) curve[day] = total;
    previous = { day, total };
  }
  if (first.from > 1 && readings.some(({ origin }) => origin === 'first_seen')) {
    curve.fill(null, 0, first.from - 1);
  }
  return { curve, total: last[measure], finished: Math.max(0, Math.min(last.day, daysEnded(last))) };
}

/** Whether single days are unknown because a file was exported before the portal's day had ended. */
export function exportsTooEarly(readings: readonly Reading[], month: Month): boolean {
  const isFinished = finishedIn(month);
  return prevailing(readings, 'diamonds').some(
    (reading) => reading !== undefined && reading.importNumber !== null && !isFinished(reading),
  );
}

/** What was earned on days `first` to `last`. Unknown when either end is, or when the total went down. */
export function sumOver(curve: Curve, first: number, last: number): number | null {
  const before = curve[first - 1] ?? null;
  const after = curve[last] ?? null;
  return before === null || after === null || after < before ? null : after - before;
}

/**
 * A group's running total. A creator adds nothing before their figures begin, and holds their last total once
 * they stop. Any other day that is unknown for anyone is unknown for the group.
 */
export function sumCurves(curves: readonly Curve[]): Curve {
  const length = curves.reduce((longest, curve) => Math.max(longest, curve.length), 1);
  return Array.from({ length }, (_, day) => {
    let total = 0;
    for (const curve of curves) {
      const value = curve[Math.min(day, curve.length - 1)] ?? null;
      if (value !== null) total += value;
      else if (day > curve.indexOf(0)) return null;
    }
    return total;
  });
}
