export const MEASURES = ['diamonds', 'liveMinutes', 'liveDays'] as const;
export type Measure = (typeof MEASURES)[number];

export const TIER_MOVES = ['ranked_up', 'maintained', 'not_maintained'] as const;
export type TierMove = (typeof TIER_MOVES)[number];

/** One source's word on a creator's totals from the 1st through `day`. `null` is "not stated". */
export interface Reading extends Record<Measure, number | null> {
  /** Day of the month, from 1. */
  day: number;
  /** When the figures were taken, in milliseconds. */
  takenAt: number;
  /** The agency's running number of the import that brought it; `null` for the portal's feed. */
  importNumber: number | null;
  tier: string | null;
  tierMove: TierMove | null;
}

type Field = Measure | 'tier' | 'tierMove';
export const FIELDS: readonly Field[] = [...MEASURES, 'tier', 'tierMove'];

/**
 * For each day number, the reading whose `field` counts: the one taken later, then the one added later.
 * Lists of readings are always in the order they were added.
 */
export function prevailing(readings: readonly Reading[], field: Field): (Reading | undefined)[] {
  const byDay: (Reading | undefined)[] = [];
  for (const reading of readings) {
    if (reading[field] === null) continue;
    const rival = byDay[reading.day];
    if (!rival || reading.takenAt >= rival.takenAt) byDay[reading.day] = reading;
  }
  return byDay;
}

/** The month's value on show: that of the latest-ending reading that states it. */
export function latestValue<F extends Field>(readings: readonly Reading[], field: F): Reading[F] | null {
  return prevailing(readings, field).at(-1)?.[field] ?? null;
}

/** Drops readings that can never count again. What an undo of `undoable` would bring back is kept. */
export function withoutSuperseded(readings: readonly Reading[], undoable: number | null): Reading[] {
  const isUndoable = (reading: Reading): boolean => undoable !== null && reading.importNumber === undoable;
  const settled = readings.filter((reading) => !isUndoable(reading));
  const counting = FIELDS.map((field) => prevailing(settled, field));
  const counts = (reading: Reading): boolean => counting.some((byDay) => byDay[reading.day] === reading);
  return readings.filter((reading) => isUndoable(reading) || counts(reading));
}
