import { DAY_MS } from '@agency/core/calendar/dates';
import { after, HOUR_MS } from '../clock';
import type { Db, Reader } from '../db/database';

const KEY = 'steadyTime';
/** Twice the time between two steps, so that it catches up after the server has been off. */
const LONGEST_STEP_MS = 2 * HOUR_MS;

/** A time that follows the clock, but cannot jump ahead with it. */
async function steadyTime(db: Reader, now: Date, step: number): Promise<Date> {
  const stored = await db
    .selectFrom('installation')
    .select('value')
    .where('key', '=', KEY)
    .executeTakeFirst();
  return stored ? new Date(Math.min(Date.parse(stored.value) + step, now.getTime())) : now;
}

/** Call once an hour. */
export async function advanceSteadyTime(db: Db, now: Date): Promise<void> {
  const value = (await steadyTime(db, now, LONGEST_STEP_MS)).toISOString();
  await db
    .insertInto('installation')
    .values({ key: KEY, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}

/**
 * An instant that has passed even if the clock has been far ahead for half a day. Whatever deletes rows for
 * their age counts from here, not from now.
 */
export async function surelyPast(db: Reader, now: Date): Promise<Date> {
  return after(await steadyTime(db, now, 0), -DAY_MS);
}
