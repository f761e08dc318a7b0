import type { Month } from '../calendar/dates';
import { byLastDay, FIELDS, finishedIn, prevailing, type Reading } from './readings';

/** Whether `added` only repeats finished month totals that `known` already has, and so changes no figure. */
export function onlyRepeats(added: readonly Reading[], known: readonly Reading[], month: Month): boolean {
  return added.every((reading) => {
    const rivals = known.filter(({ day }) => day === reading.day);
    if (rivals.length === 0) return false;
    const isFinished = finishedIn(month);
    const isFinal = (some: Reading): boolean => some.from === 1 && isFinished(some);
    return (
      isFinal(reading) &&
      FIELDS.every((field) => {
        if (reading[field] === null) return true;
        const rival = prevailing(rivals, field).at(-1);
        return rival !== undefined && isFinal(rival) && rival[field] === reading[field];
      })
    );
  });
}

/** Of readings that end on one day, those that count, that outdate files yet to come, or that later days add to. */
function stillNeeded(rivals: Reading[], month: Month): (Reading | undefined)[] {
  const kinds = [rivals, rivals.filter(({ dated }) => dated), rivals.filter(finishedIn(month))];
  return [rivals.at(-1), ...kinds.flatMap((kind) => FIELDS.map((field) => prevailing(kind, field).at(-1)))];
}

/**
 * Drops readings that can never count again. Imports from number `undoableFrom` on can still be undone, so
 * their readings displace no others.
 */
export function withoutSuperseded(readings: Reading[], month: Month, undoableFrom: number): Reading[] {
  const settled = readings.filter(({ importNumber }) => (importNumber ?? 0) < undoableFrom);
  const superseded = byLastDay(settled).flatMap((rivals = []) => {
    // Which of two different periods counts depends on the days before them, and those may yet change.
    const isOnePeriod = rivals.length > 1 && rivals.every(({ from }) => from === rivals[0]?.from);
    const needed = isOnePeriod ? stillNeeded(rivals, month) : rivals;
    return rivals.filter((reading) => !needed.includes(reading));
  });
  return readings.filter((reading) => !superseded.includes(reading));
}
