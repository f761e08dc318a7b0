import { dayIn, daysInMonth, type Day, type Month } from '../calendar/dates';
import { sumOver, type Curve } from '../figures/curves';
import { ownDays } from './pace';
import { extrapolate } from './progress';

export interface MonthLines {
  month: Month;
  curve: Curve;
  lastMonthCurve: Curve;
  target: number | null;
  /** `null` when there is nothing left to project. */
  projected: number | null;
  /** A new creator's line to target starts on their joining day. */
  newSince?: Day | null;
}

/** Each line of the cumulative chart at the end of one day; `null` where the line has no value. */
export interface ChartDay {
  actual: number | null;
  target: number | null;
  projected: number | null;
  lastMonth: number | null;
}

/** By day number, from 0 (the month's start). The projection runs on from the last covered day. */
export function chartDays(lines: MonthLines): ChartDay[] {
  const { month, curve, lastMonthCurve, target, projected, newSince = null } = lines;
  const length = daysInMonth(month);
  const covered = curve.length - 1;
  const total = curve[covered] ?? 0;
  const own = (day: number): number => ownDays({ newSince }, day);
  const projects = projected !== null && covered > 0 && covered < length;
  return Array.from({ length: length + 1 }, (_, day) => ({
    actual: curve[day] ?? null,
    target: target === null ? null : extrapolate({ total: target, days: own(length) }, own(day)),
    projected:
      projects && day >= covered
        ? total + extrapolate({ total: projected - total, days: length - covered }, day - covered)
        : null,
    lastMonth: lastMonthCurve.length > 1 ? (lastMonthCurve[day] ?? null) : null,
  }));
}

/** The top of an axis from zero: a round number that halves into a whole one. */
export function axisTop(highest: number): number {
  const unit = 10 ** Math.max(0, Math.floor(Math.log10(Math.max(1, highest))) - 1);
  const steps = [2, 4, 6, 10, 12, 16, 20, 24, 30, 40, 50, 60, 80];
  return unit * (steps.find((step) => step * unit >= highest) ?? 100);
}

interface DayRow {
  date: Day;
  diamonds: number | null;
  total: number | null;
  liveMinutes: number | null;
}

/** The covered days of a month from joining, oldest first, for checking against the portal. */
export function dayRows(month: Month, curve: Curve, liveMinutesCurve: Curve, joinedOn: Day | null): DayRow[] {
  return curve
    .slice(1)
    .map((total, index) => ({
      date: dayIn(month, index + 1),
      diamonds: sumOver(curve, index + 1, index + 1),
      total,
      liveMinutes: sumOver(liveMinutesCurve, index + 1, index + 1),
    }))
    .filter((row) => joinedOn === null || row.date >= joinedOn || row.total !== 0);
}
