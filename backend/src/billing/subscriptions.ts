import { randomUUID } from 'node:crypto';
import { isPaid, monthsAfter, nextCheck, type Purchase } from '@agency/core/billing/purchases';
import type { Scope, WriteScope } from '../access/scope';
import type { Reader } from '../db/database';
import { scheduleJob, wakeSkippedJobs } from '../jobs/job';
import { pushChange } from '../live/push';

export const RECHECK_JOB = 'subscription-check';

export async function purchaseOf(db: Reader, agencyId: string): Promise<Purchase | null> {
  const row = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where('agencyId', '=', agencyId)
    .executeTakeFirst();
  if (!row) return null;
  const { agencyId: _agencyId, ...purchase } = row;
  return purchase;
}

export function currentPurchase({ db, agency }: Scope): Promise<Purchase | null> {
  return purchaseOf(db, agency.id);
}

/** Makes the plan follow this purchase. Work that an unpaid plan held back, such as the sync, runs at once. */
export async function savePurchase(scope: WriteScope, purchase: Purchase): Promise<void> {
  await scope.db
    .insertInto('subscriptions')
    .values({ ...purchase, agencyId: scope.agency.id })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(purchase))
    .execute();
  pushChange(scope, ['agency']);
  const due = nextCheck(purchase, scope.now);
  if (due) await scheduleJob(scope, RECHECK_JOB, new Date(due));
  if (isPaid(purchase, scope.now)) await wakeSkippedJobs(scope);
}

/** An operator's plan, in place of any other. It starts now and does not renew. Returns when it ends. */
export async function grantPlan(
  scope: WriteScope,
  { seats, months }: { seats: number; months: number },
): Promise<string> {
  const boughtAt = scope.now.toISOString();
  const periodEnd = monthsAfter(boughtAt, months);
  await savePurchase(scope, {
    store: 'granted',
    reference: randomUUID(),
    boughtAt,
    sandbox: 0,
    status: 'active',
    seats,
    seatsPending: null,
    periodEnd,
    renews: 0,
  });
  return periodEnd;
}
