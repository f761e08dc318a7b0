import { addMonths, dayOfMonth, daysInMonth, monthOf, type Day } from '../calendar/dates';
import type { Curve } from '../figures/curves';

export interface TotalOnDay {
  diamonds: number;
  /** Some figures skip that day, and are read off the straight line between the days that they cover. */
  estimated: boolean;
}

/** The day number of the month before that compares with this day. A whole month compares with a whole month. */
export function sameDayLastMonth(day: Day): number {
  const last = daysInMonth(addMonths(monthOf(day), -1));
  return dayOfMonth(day) === daysInMonth(monthOf(day)) ? last : Math.min(dayOfMonth(day), last);
}

function pointOn(curve: Curve, dayNumber: number): TotalOnDay {
  const day = Math.min(dayNumber, curve.length - 1);
  const known = curve[day] ?? null;
  if (known !== null) return { diamonds: known, estimated: false };
  let [before, after] = [day, day];
  while (curve[before] === null) before--;
  while (curve[after] === null) after++;
  const [low, high] = [curve[before] ?? 0, curve[after] ?? 0];
  return { diamonds: low + ((high - low) * (day - before)) / (after - before), estimated: true };
}

/** What a group had earned by the end of a day, or `null` when nobody has figures in that month. */
export function totalOnDay(curves: readonly Curve[], dayNumber: number): TotalOnDay | null {
  const points = curves.filter((curve) => curve.length > 1).map((curve) => pointOn(curve, dayNumber));
  if (points.length === 0) return null;
  return {
    diamonds: Math.round(points.reduce((sum, point) => sum + point.diamonds, 0)),
    estimated: points.some((point) => point.estimated),
  };
}
