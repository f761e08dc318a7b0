import type { Day } from '@agency/core/calendar/dates';
import { Cron } from 'croner';

/** The only source of the time. */
export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export function systemClock(): Date {
  return new Date();
}

export function after(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** How far the clocks of several instances may differ. */
const SKEW_MS = 5 * MINUTE_MS;

/** The latest that something with this lifetime can end. A later end was set by a clock that was ahead. */
export function latestExpiry(now: Date, lifetimeMs: number): string {
  return after(now, lifetimeMs + SKEW_MS).toISOString();
}

/** Making a format takes far longer than using one. Swedish writes a day as YYYY-MM-DD. */
const dayFormats = new Map<string, Intl.DateTimeFormat>();

export function dayInZone(instant: Date, timeZone: string): Day {
  const key = timeZone.toLowerCase();
  const format = dayFormats.get(key) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  dayFormats.set(key, format);
  return format.format(instant);
}

/** The first time after `instant` that the zone's clocks show `hour` o'clock. */
export function nextHourInZone(instant: Date, hour: number, timeZone: string): Date {
  const next = new Cron(`0 ${hour} * * *`, { timezone: timeZone }).nextRun(instant);
  if (!next) throw new Error(`No hour ${hour} follows ${instant.toISOString()} in ${timeZone}`);
  return next;
}
