import { monthOf, type Day } from '../calendar/dates';

/** A step takes no further day once it has this many rows. */
const STEP_ROWS = 20_000;

/**
 * Splits an import's periods into steps that are applied one by one, oldest first: a month each, or less when
 * it has many rows. Periods that end on the same day stay together, in the order given.
 */
export function stepsOf<Period extends { through: Day; rows: number }>(
  periods: readonly Period[],
): Period[][] {
  const steps: Period[][] = [];
  for (const day of [...new Set(periods.map(({ through }) => through))].sort()) {
    const step = steps.at(-1) ?? [];
    const hasRoom = step.reduce((sum, { rows }) => sum + rows, 0) < STEP_ROWS;
    const ofDay = periods.filter(({ through }) => through === day);
    if (hasRoom && step.some(({ through }) => monthOf(through) === monthOf(day))) step.push(...ofDay);
    else steps.push(ofDay);
  }
  return steps;
}
