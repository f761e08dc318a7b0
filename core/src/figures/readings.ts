import { DAY_MS, firstDayOf, type Month } from '../calendar/dates';

export const MEASURES = ['diamonds', 'liveMinutes', 'liveDays'] as const;
export type Measure = (typeof MEASURES)[number];

export const TIER_MOVES = ['ranked_up', 'maintained', 'not_maintained'] as const;
export type TierMove = (typeof TIER_MOVES)[number];

/**
 * A creator's figures for one period of a month, from a file or the feed. `null` is "not stated". As stored, the
 * amounts are those of the days `from` to `day`. `runningTotals` makes them count from the 1st, and everything
 * outside the import works with those.
 */
export interface Reading extends Record<Measure, number | null> {
  /** The period's first and last day of the month, from 1. */
  from: number;
  day: number;
  /** When the figures were taken, in milliseconds. */
  takenAt: number;
  /** Whether the source stated that time. Otherwise it is the time of the upload. */
  dated: boolean;
  /** The agency's running number of the import that brought it; `null` for the portal's feed. */
  importNumber: number | null;
  /**
   * `last_month` comes from the last-month columns. `first_seen` is the first row of a creator who had joined
   * before a period that starts mid-month, so that their earlier days are unknown.
   */
  origin: 'row' | 'last_month' | 'first_seen';
  tier: string | null;
  tierMove: TierMove | null;
}

/** One month's readings by creator, each list in the order applied. Those who have none are left out. */
export type ReadingsByCreator = Map<string, Reading[]>;

type Field = Measure | 'tier' | 'tierMove';
export const FIELDS: readonly Field[] = [...MEASURES, 'tier', 'tierMove'];

/** Gives, for a reading of `month`, how many of the month's days were over when it was taken. */
export function daysEndedIn(month: Month): (reading: Reading) => number {
  const monthStart = Date.parse(firstDayOf(month));
  return ({ takenAt }) => Math.floor((takenAt - monthStart) / DAY_MS);
}

/** Gives, for a reading of `month`, whether it states diamonds, and was taken once its last day was over. */
export function finishedIn(month: Month): (reading: Reading) => boolean {
  const daysEnded = daysEndedIn(month);
  return (reading) => reading.diamonds !== null && daysEnded(reading) >= reading.day;
}

/**
 * For each day number, the reading whose `field` counts: the one applied last, except that a dated one is
 * ignored after one with a later date.
 */
export function prevailing(readings: readonly Reading[], field: Field): (Reading | undefined)[] {
  const byDay: (Reading | undefined)[] = [];
  const latestDates: number[] = [];
  for (const reading of readings) {
    const { day, dated, takenAt } = reading;
    if (reading[field] === null || (dated && takenAt < (latestDates[day] ?? takenAt))) continue;
    if (dated) latestDates[day] = takenAt;
    byDay[day] = reading;
  }
  return byDay;
}

/** The month's value on show: that of the latest-ending reading that states it. */
export function latestValue<F extends Field>(readings: readonly Reading[], field: F): Reading[F] | null {
  return prevailing(readings, field).at(-1)?.[field] ?? null;
}

export function latestAmounts(readings: readonly Reading[]): Record<Measure, number | null> {
  return {
    diamonds: latestValue(readings, 'diamonds'),
    liveMinutes: latestValue(readings, 'liveMinutes'),
    liveDays: latestValue(readings, 'liveDays'),
  };
}

export function isAllZero(amounts: Record<Measure, number | null>): boolean {
  return MEASURES.every((measure) => !amounts[measure]);
}

/** The readings that end on each day number, in the order applied. */
export function byLastDay(readings: readonly Reading[]): (Reading[] | undefined)[] {
  const byDay: (Reading[] | undefined)[] = [];
  for (const reading of readings) (byDay[reading.day] ??= []).push(reading);
  return byDay;
}
