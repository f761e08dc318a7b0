import { addDays, utcDay } from '@agency/core/calendar/dates';

/** The local time, as `HH:mm`, at which the portal's present day ends. Its days are UTC days. */
export function portalDayEnd(now: Date, timeZone: string): string {
  const midnight = new Date(addDays(utcDay(now.getTime()), 1));
  return midnight.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}
