import type { DailyStat } from './api';
import { dayOfMonth, monthOf, type Day, type Month } from '../calendar/dates';
import { seriesOf, sumOver, type Curve } from '../figures/curves';
import type { Measure, Reading } from '../figures/readings';

/** Single days, derived from the running totals. A day that they do not prove is `null`. */
export function dailyStatsOf(
  days: readonly Day[],
  readingsIn: (month: Month) => readonly Reading[],
  joinedOn: Day | null,
): DailyStat[] {
  const curves = new Map<string, Curve>();
  const on = (date: Day, measure: Measure): number | null => {
    const month = monthOf(date);
    const curve = curves.get(month + measure) ?? seriesOf(readingsIn(month), measure, month, joinedOn).curve;
    curves.set(month + measure, curve);
    const value = sumOver(curve, dayOfMonth(date), dayOfMonth(date));
    // Totals start at zero on joining, which says nothing about the days before.
    return value === 0 && joinedOn !== null && date < joinedOn ? null : value;
  };
  return days.map((date) => ({ date, diamonds: on(date, 'diamonds'), liveMinutes: on(date, 'liveMinutes') }));
}
