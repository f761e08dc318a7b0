import type { Month } from '../calendar/dates';
import { byLastDay, finishedIn, latestAmounts, type Measure, type Reading } from './readings';

type Totals = Record<Measure, number | null>;

const NOTHING: Totals = { diamonds: 0, liveMinutes: 0, liveDays: 0 };

function plus(earlier: number | null, later: number | null): number | null {
  return earlier === null || later === null ? null : earlier + later;
}

function addedTo(before: Totals, reading: Reading): Reading {
  return {
    ...reading,
    diamonds: plus(before.diamonds, reading.diamonds),
    liveMinutes: plus(before.liveMinutes, reading.liveMinutes),
    liveDays: plus(before.liveDays, reading.liveDays),
  };
}

/**
 * Stored readings with amounts that count from the 1st. A period that starts later adds to what the creator had
 * the day before, which is why loading an earlier day again corrects every total after it.
 */
export function runningTotals(stored: Reading[], month: Month): Reading[] {
  if (stored.every(({ from }) => from === 1)) return stored;
  const isFinished = finishedIn(month);
  // A part of a day must not replace the whole day that later ones were added to.
  const closeOf = (ofDay: Reading[]): Totals =>
    latestAmounts(ofDay.some(isFinished) ? ofDay.filter(isFinished) : ofDay);

  const closes: Totals[] = [];
  const running: Reading[] = [];
  for (const ofDay of byLastDay(stored)) {
    const totals = (ofDay ?? []).map((reading) => addedTo(closes[reading.from - 1] ?? NOTHING, reading));
    // A creator who was absent from a day's file earned nothing on it.
    closes.push(totals.length > 1 ? closeOf(totals) : (totals[0] ?? closes.at(-1) ?? NOTHING));
    running.push(...totals);
  }
  return running;
}
