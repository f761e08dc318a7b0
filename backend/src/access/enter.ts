import { entitlementOf } from '@agency/core/agency/subscription';
import { firstDayOf, lastDayOf, monthOf } from '@agency/core/calendar/dates';
import { agencyToday } from '@agency/core/calendar/open-month';
import { STANDING_RULES } from '@agency/core/pace/standing';
import { after, dayInZone, HOUR_MS } from '../clock';
import type { Db, Reader } from '../db/database';
import { isDiskFull } from '../db/disk-full';
import { notFound } from '../refusal';
import type { Scope, WriteScope, Writing } from './scope';
import type { Services } from './services';
import { transact } from './transact';
import { queueUpkeep } from './upkeep-queue';

interface Loaded {
  scope: Scope;
  /** What `turnMonths` has to do before the agency may be read or written. */
  due: 'rebuild' | 'turn' | null;
}

async function load(db: Reader, agencyId: string, now: Date): Promise<Loaded> {
  const row = await db
    .selectFrom('agencies')
    .leftJoin('subscriptions', 'subscriptions.agencyId', 'agencies.id')
    .leftJoin('standingRules', 'standingRules.agencyId', 'agencies.id')
    .selectAll('agencies')
    .select(['subscriptions.status', 'seats', 'seatsPending', 'periodEnd', 'renews'])
    .select(['standingRules.version', 'rebuiltThrough'])
    .select((query) =>
      query
        .selectFrom('memberships')
        .select(query.fn.countAll<number>().as('count'))
        .where('memberships.agencyId', '=', agencyId)
        .where('memberships.role', '=', 'agent')
        .where('memberships.status', '=', 'active')
        .as('seatsUsed'),
    )
    .where('agencies.id', '=', agencyId)
    .executeTakeFirst();
  const { status, seats, seatsPending, periodEnd, renews, seatsUsed, version, rebuiltThrough, ...agency } =
    row ?? notFound();
  const subscribed = status !== null && seats !== null && periodEnd !== null && renews !== null;
  const subscription = subscribed ? { status, seats, seatsPending, periodEnd, renews } : null;
  const plan = entitlementOf(subscription, seatsUsed ?? 0, now);
  const { timeZone } = agency;
  const today = agencyToday(dayInZone(now, timeZone), () => dayInZone(after(now, HOUR_MS), timeZone), agency);
  const scope = { db, agency, plan, now, today, month: monthOf(today), agentId: null, member: null };
  if (version !== STANDING_RULES || rebuiltThrough !== null) return { scope, due: 'rebuild' };
  return { scope, due: agency.openMonth === scope.month ? null : 'turn' };
}

/** The scope with the agency's row and plan as they stand after the caller's own changes. */
export async function reloaded<S extends Scope>(scope: S): Promise<S> {
  const { agency, plan, today, month } = (await load(scope.db, scope.agency.id, scope.now)).scope;
  return { ...scope, agency, plan, today, month };
}

async function lockAgency(db: Db, agencyId: string): Promise<void> {
  await db
    .updateTable('agencies')
    .set((row) => ({ rosterVersion: row.ref('rosterVersion') }))
    .where('id', '=', agencyId)
    .execute();
}

/** Takes the agency's lock, and gives its scope or else does one piece of what is due. */
async function tryToEnter(writing: Writing, agencyId: string): Promise<WriteScope | null> {
  await lockAgency(writing.db, agencyId);
  const loaded = await load(writing.db, agencyId, writing.now);
  const scope = { ...writing, ...loaded.scope, db: writing.db };
  if (loaded.due === null) return scope;
  await writing.turnMonths(scope);
  return null;
}

/** Takes the agency's lock inside a transaction and gives the whole agency's scope. */
export async function enterAgency(writing: Writing, agencyId: string): Promise<WriteScope> {
  return (await tryToEnter(writing, agencyId)) ?? enterAgency(writing, agencyId);
}

/** A whole-agency transaction, for jobs and operator commands. */
export function writeAgency<T>(
  services: Services,
  agencyId: string,
  work: (scope: WriteScope) => Promise<T>,
): Promise<T> {
  return transact(services, async (writing) => work(await enterAgency(writing, agencyId)), agencyId);
}

/** An agency whose month cannot be turned is shown at the nearer end of the month that is open. */
function unturned(scope: Scope): Scope {
  const month = scope.agency.openMonth;
  return { ...scope, month, today: scope.month > month ? lastDayOf(month) : firstDayOf(month) };
}

/** The whole agency's scope for reading. Whatever is due is done first, in short transactions. */
export async function readAgency(services: Services, agencyId: string): Promise<Scope> {
  const { scope, due } = await load(services.database.reader, agencyId, services.clock());
  if (due === null) return scope;
  try {
    await queueUpkeep(scope, () => transact(services, (writing) => tryToEnter(writing, agencyId), agencyId));
  } catch (error) {
    if (due === 'turn' && isDiskFull(error)) return unturned(scope);
    throw error;
  }
  return readAgency(services, agencyId);
}
