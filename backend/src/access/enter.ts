import { entitlementOf } from '@agency/core/agency/subscription';
import { firstDayOf, monthOf } from '@agency/core/calendar/dates';
import { dayInZone } from '../clock';
import type { Db, Reader } from '../db/database';
import { notFound } from '../refusal';
import type { Scope, WriteScope, Writing } from './scope';
import type { Services } from './services';
import { transact } from './transact';

async function loadScope(db: Reader, agencyId: string, now: Date): Promise<Scope> {
  const row = await db
    .selectFrom('agencies')
    .leftJoin('subscriptions', 'subscriptions.agencyId', 'agencies.id')
    .selectAll('agencies')
    .select(['subscriptions.status', 'seats', 'seatsPending', 'periodEnd', 'renews'])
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
  const { status, seats, seatsPending, periodEnd, renews, seatsUsed, ...agency } = row ?? notFound();
  const subscribed = status !== null && seats !== null && periodEnd !== null && renews !== null;
  const subscription = subscribed ? { status, seats, seatsPending, periodEnd, renews } : null;
  const localDay = dayInZone(now, agency.timeZone);
  // Moving to a zone that is still in last month must not reopen that month.
  const today = monthOf(localDay) < agency.openMonth ? firstDayOf(agency.openMonth) : localDay;
  const plan = entitlementOf(subscription, seatsUsed ?? 0, now);
  return { db, agency, plan, now, today, month: monthOf(today), agentId: null, member: null };
}

/** The scope with the agency's row and plan as they stand after the caller's own changes. */
export async function reloaded<S extends Scope>(scope: S): Promise<S> {
  const { agency, plan, today, month } = await loadScope(scope.db, scope.agency.id, scope.now);
  return { ...scope, agency, plan, today, month };
}

async function lockAgency(db: Db, agencyId: string): Promise<void> {
  await db
    .updateTable('agencies')
    .set((row) => ({ rosterVersion: row.ref('rosterVersion') }))
    .where('id', '=', agencyId)
    .execute();
}

/** Takes the agency's lock inside a transaction and gives the whole agency's scope. */
export async function enterAgency(writing: Writing, agencyId: string): Promise<WriteScope> {
  await lockAgency(writing.db, agencyId);
  const scope = { ...(await loadScope(writing.db, agencyId, writing.now)), ...writing };
  if (scope.agency.openMonth === scope.month) return scope;
  await writing.turnMonths(scope);
  return reloaded(scope);
}

/** A whole-agency transaction, for jobs and operator commands. */
export function writeAgency<T>(
  services: Services,
  agencyId: string,
  work: (scope: WriteScope) => Promise<T>,
): Promise<T> {
  return transact(services, async (writing) => work(await enterAgency(writing, agencyId)));
}

/** The whole agency's scope for reading. The month's first reader rolls it over. */
export async function readAgency(services: Services, agencyId: string): Promise<Scope> {
  const scope = await loadScope(services.database.reader, agencyId, services.clock());
  if (scope.agency.openMonth === scope.month) return scope;
  await writeAgency(services, agencyId, async () => undefined);
  return reloaded(scope);
}
