import { addMonths, DAY_MS, firstDayOf, monthOf, utcDay, type Day } from '@agency/core/calendar/dates';
import { after, MINUTE_MS, nextHourInZone } from '../clock';
import type { ConnectionRow } from '../db/tables/portal';

export const REFRESH_MINUTES = 15;

/** An hour before the morning list is built. */
const NIGHTLY_HOUR = 5;
const PULL_HOURS = [0, 6, 12, 18].map((hours) => NIGHTLY_HOUR + hours);
const MOST_MONTHS_BACK = 6;
const FIRST_RETRY_MS = 10 * MINUTE_MS;

export function nextPull(instant: Date, timeZone: string): Date {
  return new Date(Math.min(...PULL_HOURS.map((hour) => nextHourInZone(instant, hour, timeZone).getTime())));
}

/**
 * A pull is full when none has succeeded since the last nightly hour. It then starts with the month before
 * the last full one, which also catches up after an outage or a lapse. Others start with yesterday's month.
 */
export function pullRange(
  fullPullAt: string | null,
  now: Date,
  timeZone: string,
): { from: Day; full: boolean } {
  const monthAt = (instant: number): string => monthOf(utcDay(instant));
  // One that lies ahead was noted under a wrong clock.
  const lastFull = fullPullAt !== null && fullPullAt <= now.toISOString() ? new Date(fullPullAt) : null;
  if (lastFull && nextHourInZone(lastFull, NIGHTLY_HOUR, timeZone) > now) {
    return { from: firstDayOf(monthAt(now.getTime() - DAY_MS)), full: false };
  }
  const wanted = addMonths(monthAt((lastFull ?? now).getTime()), -1);
  const earliest = addMonths(monthAt(now.getTime()), -MOST_MONTHS_BACK);
  return { from: firstDayOf(wanted > earliest ? wanted : earliest), full: true };
}

/** As the portal asks, up to a day; otherwise ever later, but no later than the next regular pull. */
export function retryTime(now: Date, timeZone: string, failures: number, asked: Date | undefined): Date {
  if (asked) return new Date(Math.min(asked.getTime(), after(now, DAY_MS).getTime()));
  return new Date(
    Math.min(now.getTime() + FIRST_RETRY_MS * 2 ** failures, nextPull(now, timeZone).getTime()),
  );
}

/** When Refresh is next allowed; `null` for now. A longer wait than is ever set comes from a wrong clock. */
export function refreshAllowedAt({ refreshAt, problem }: ConnectionRow, now: Date): string | null {
  const waitMs = refreshAt === null ? 0 : Date.parse(refreshAt) - now.getTime();
  return waitMs > 0 && waitMs <= (problem === null ? REFRESH_MINUTES * MINUTE_MS : DAY_MS) ? refreshAt : null;
}
