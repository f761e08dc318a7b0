/** `YYYY-MM-DD`. Days and months compare correctly as strings. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;

export const DAY_MS = 86_400_000;

function twoDigits(number: number): string {
  return number < 10 ? `0${number}` : `${number}`;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function dayIn(month: Month, number: number): Day {
  return `${month}-${twoDigits(number)}`;
}

/** A roster asks several times for each of thousands of creators. */
const monthLengths = new Map<Month, number>();

export function daysInMonth(month: Month): number {
  const known = monthLengths.get(month);
  if (known !== undefined) return known;
  const length = new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)), 0)).getUTCDate();
  monthLengths.set(month, length);
  return length;
}

export function firstDayOf(month: Month): Day {
  return dayIn(month, 1);
}

export function lastDayOf(month: Month): Day {
  return dayIn(month, daysInMonth(month));
}

/** The UTC day of an instant given in milliseconds. */
export function utcDay(instant: number): Day {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

export function addMonths(month: Month, count: number): Month {
  const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + count;
  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
}

/** Negative when `to` is before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. */
export function daysFrom(first: Day, last: Day): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => addDays(first, offset));
}

/** Both ends included. */
export function monthsFrom(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}
