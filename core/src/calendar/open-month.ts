import { firstDayOf, monthOf, type Day, type Month } from './dates';

interface Books {
  /** Earlier months are closed. */
  openMonth: Month;
  /** The newest day that anyone's figures cover. */
  figuresThrough: Day | null;
}

/**
 * An agency's today, given the date on its clocks. When they go back into a closed month it reopens, unless
 * they are within its last hour or a later month has figures. Otherwise today is the 1st of the first month
 * that can be open.
 */
export function agencyToday(
  localDay: Day,
  dayInAnHour: () => Day,
  { openMonth, figuresThrough }: Books,
): Day {
  if (monthOf(localDay) >= openMonth) return localDay;
  const soon = dayInAnHour();
  const earliest = monthOf(figuresThrough !== null && figuresThrough > soon ? figuresThrough : soon);
  if (earliest === monthOf(localDay)) return localDay;
  return firstDayOf(earliest < openMonth ? earliest : openMonth);
}
