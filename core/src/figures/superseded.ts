import type { Month } from '../calendar/dates';
import { byLastDay, FIELDS, finishedIn, prevailing, type Reading } from './readings';

/** Whether `added` only repeats finished month totals that `known` already has, and so changes no figure. */
export function onlyRepeats(added: readonly Reading[], known: readonly Reading[], month: Month): boolean {
  const isFinished = finishedIn(month);
  const isFinal = (reading: Reading): boolean => reading.from === 1 && isFinished(reading);
  return added.every((reading) => {
    const rivals = known.filter(({ day }) => day === reading.day);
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

/**
 * Drops readings that can never count again. Imports from number `undoableFrom` on can still be undone, so
 * their readings displace no others.
 */
export function withoutSuperseded(readings: Reading[], month: Month, undoableFrom: number): Reading[] {
  const settled = readings.filter(({ importNumber }) => (importNumber ?? 0) < undoableFrom);
  const rivalsOn = byLastDay(settled);
  const contested = settled.filter(({ day }) => (rivalsOn[day]?.length ?? 0) > 1);
  if (contested.length === 0) return readings;
  // Besides those that count, the latest dated ones outdate files yet to come, and later days add to finished ones.
  const kinds = [contested, contested.filter(({ dated }) => dated), contested.filter(finishedIn(month))];
  const needed = kinds.flatMap((kind) => FIELDS.map((field) => prevailing(kind, field)));
  return readings.filter((reading) => {
    const rivals = rivalsOn[reading.day] ?? [];
    if (!rivals.includes(reading) || reading === rivals.at(-1)) return true;
    // Which of two different periods counts depends on the days before them, and those may yet change.
    return (
      rivals.some(({ from }) => from !== reading.from) ||
      needed.some((byDay) => byDay[reading.day] === reading)
    );
  });
}
