import type { Month } from '@agency/core/calendar/dates';
import { handoutsOf, type Handout } from '@agency/core/team/assignment';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import { logHandouts, type Move } from './moves';

/** The moves that wait for the first day of `month`. */
export async function scheduledFor({ db, agency }: Scope, month: Month): Promise<Handout[]> {
  const rows = await db
    .selectFrom('scheduledMoves')
    .select(['creatorId as id', 'toId as agentId'])
    .where((row) => row.and({ agencyId: agency.id, month }))
    .where('replacedBy', 'is', null)
    .orderBy('scheduledMoves.id')
    .execute();
  return handoutsOf([...new Map(rows.map((row) => [row.id, row])).values()]);
}

/** The owner's newest word on a creator stands, so `batchId` takes the place of what was scheduled for these. */
export async function replaceScheduled(
  scope: WriteScope,
  creatorIds: readonly string[],
  batchId: string,
): Promise<number> {
  const replaced = await inBatches(creatorIds, (ids) =>
    scope.db
      .updateTable('scheduledMoves')
      .set({ replacedBy: batchId })
      .where('creatorId', 'in', ids)
      .where('replacedBy', 'is', null)
      .returning('month')
      .execute(),
  );
  return replaced.flat().filter(({ month }) => month > scope.month).length;
}

export async function scheduleMoves(
  scope: WriteScope,
  moves: readonly Move[],
  month: Month,
  batchId: string,
): Promise<void> {
  const stamp = { agencyId: scope.agency.id, month, batchId, replacedBy: null };
  await putRows(
    scope.db,
    'scheduledMoves',
    moves.map(({ creatorId, toId }) => ({ ...stamp, creatorId, toId })),
  );
  await logHandouts(scope, 'move_scheduled', moves, { month });
}

/** Drops what a batch scheduled, brings back what it replaced, and returns how many moves it dropped. */
export async function undoScheduled({ db, agency, month }: WriteScope, batchId: string): Promise<number> {
  const dropped = await db
    .deleteFrom('scheduledMoves')
    .where((row) => row.and({ agencyId: agency.id, batchId }))
    .where('month', '>', month)
    .returning('id')
    .execute();
  await db
    .updateTable('scheduledMoves')
    .set({ replacedBy: null })
    .where((row) => row.and({ agencyId: agency.id, replacedBy: batchId }))
    .execute();
  return dropped.length;
}
