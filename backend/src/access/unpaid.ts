import { UNPAID_LIMITS } from '@agency/core/contract/limits';
import type { Db } from '../db/database';
import { refuse } from '../refusal';
import type { Scope } from './scope';
import type { Services } from './services';
import { takeTry } from './throttle';

const AGENCIES_PER_ADDRESS = 30;

type Limited = keyof typeof UNPAID_LIMITS;

function refusePastLimit(kind: Limited): never {
  const limit = UNPAID_LIMITS[kind];
  refuse('plan_required', `Without a plan, the limit on ${kind} is ${limit}`, {
    state: 'none',
    reason: `unpaid_${kind}`,
    limit,
    count: limit,
  });
}

/** Call inside a write, before it adds rows to `table`. An agency that has ever had a plan always has room. */
export async function requireUnpaidRoom(
  { db, agency, plan }: Scope,
  table: Exclude<Limited, 'agencies'>,
  adding = 1,
): Promise<void> {
  if (plan.subscriptionState !== 'none') return;
  const { rows } = await db
    .selectFrom(table)
    .select((query) => query.fn.countAll<number>().as('rows'))
    .where('agencyId', '=', agency.id)
    .executeTakeFirstOrThrow();
  if (rows + adding > UNPAID_LIMITS[table]) refusePastLimit(table);
}

/** Call before the write that creates an agency. Accounts are free, so a limit for each is not enough. */
export async function limitNewAgencies(services: Services, address: string): Promise<void> {
  // In local mode every caller is this machine.
  if (services.config.mode === 'local') return;
  await takeTry(services, [{ subject: `agency from ${address}`, most: AGENCIES_PER_ADDRESS }]);
}

/** Call inside the write that creates an agency for this user. */
export async function requireRoomForAgency({ config }: Services, db: Db, userId: string): Promise<void> {
  // The update locks the user's row, so that simultaneous requests count each other's agencies.
  const { email, confirmedAt } = await db
    .updateTable('users')
    .set((row) => ({ locale: row.ref('locale') }))
    .where('id', '=', userId)
    .returning(['email', 'confirmedAt'])
    .executeTakeFirstOrThrow();
  if (config.newAgencies !== 'open' && !(confirmedAt && config.newAgencies.includes(email))) {
    refuse('forbidden', 'This server takes no new agencies', { reason: 'agencies_closed' });
  }
  const unpaid = await db
    .selectFrom('agencies')
    .leftJoin('subscriptions', 'subscriptions.agencyId', 'agencies.id')
    .select('agencies.id')
    .where('ownerId', '=', userId)
    .where('subscriptions.agencyId', 'is', null)
    .execute();
  if (unpaid.length >= UNPAID_LIMITS.agencies) refusePastLimit('agencies');
}
