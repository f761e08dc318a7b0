import type { Month } from '@agency/core/calendar/dates';
import type { Batch, TargetEdit } from '@agency/core/targets/api';
import { TARGET_MEASURES } from '@agency/core/targets/measures';
import { sql } from 'kysely';
import { writeAgency } from '../access/enter';
import type { Scope, Writer, WriteScope } from '../access/scope';
import type { Services } from '../access/services';
import { after, HOUR_MS } from '../clock';
import { touchCreators } from '../creators/changes';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import { putRows } from '../db/put-rows';
import type { ServerJob } from '../jobs/job';
import { Refusal } from '../refusal';
import { concludeBatch, draftEdits, setTargets, type DraftBatch } from './edits';

// SQLite runs one transaction at a time. So a large batch's history goes in first, in short transactions, and
// stays hidden until the last one has copied the targets from it.

export const ROWS_PER_WRITE = 500;

function isUnchanged(locked: Scope, before: Scope): boolean {
  return locked.agency.rosterVersion === before.agency.rosterVersion && locked.month === before.month;
}

/** False when the batch was not, or no longer, pending. */
async function endPending(db: Db, id: string): Promise<boolean> {
  const ended = await db.deleteFrom('pendingBatches').where('id', '=', id).returning('id').execute();
  return ended.length > 0;
}

async function discard(db: Db, agencyId: string, batchId: string): Promise<void> {
  if (!(await endPending(db, batchId))) return;
  await db
    .deleteFrom('targetChanges')
    .where((row) => row.and({ agencyId, batchId }))
    .execute();
}

async function writeHistoryAhead(services: Services, scope: Scope, batch: DraftBatch): Promise<void> {
  const agencyId = scope.agency.id;
  const whileUnchanged = (work: (locked: WriteScope) => Promise<unknown>): Promise<unknown> =>
    writeAgency(services, agencyId, async (locked) => isUnchanged(locked, scope) && work(locked));
  const pending = { id: batch.id, agencyId, expiresAt: after(scope.now, HOUR_MS).toISOString() };
  await whileUnchanged(({ db }) => db.insertInto('pendingBatches').values(pending).execute());
  await inBatches(
    batch.history,
    (rows) => whileUnchanged(({ db }) => putRows(db, 'targetChanges', rows)),
    ROWS_PER_WRITE,
  );
}

/** Copies the batch's targets from its history, within the database. */
async function publish(scope: WriteScope, batch: DraftBatch): Promise<Batch> {
  const { db, agency } = scope;
  for (const measure of TARGET_MEASURES.filter((each) => batch.history.some((row) => row.measure === each))) {
    const state = `${measure}State` as const;
    const values = db
      .selectFrom('targetChanges')
      .select(['agencyId', 'creatorId', 'month', 'value', sql.lit('set').as('state')])
      .where((row) => row.and({ agencyId: agency.id, batchId: batch.id, measure }));
    await db
      .insertInto('targets')
      .columns(['agencyId', 'creatorId', 'month', measure, state])
      .expression(values)
      .onConflict((conflict) =>
        conflict
          .columns(['creatorId', 'month'])
          .doUpdateSet({ [measure]: sql.id('excluded', measure), [state]: 'set' }),
      )
      .execute();
  }
  await touchCreators(
    scope,
    batch.rows.map(({ creatorId }) => creatorId),
  );
  return concludeBatch(scope, 'targets_changed', batch);
}

/** `setTargets` for a call of any size, which keeps other agencies waiting only briefly. */
export async function setTargetsInSteps(
  services: Services,
  { scope, write }: Writer,
  month: Month,
  edits: readonly TargetEdit[],
): Promise<Batch> {
  const inOneGo = (locked: WriteScope): Promise<Batch> => setTargets(locked, month, edits);
  if (edits.length <= ROWS_PER_WRITE) return write(inOneGo);
  // Only the write may refuse, since it may instead have to repeat an earlier answer.
  const batch = await draftEdits(scope, month, edits).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
  if (!batch) return write(inOneGo);
  try {
    await writeHistoryAhead(services, scope, batch);
    return await write(async (locked) => {
      if (isUnchanged(locked, scope) && (await endPending(locked.db, batch.id)))
        return publish(locked, batch);
      await discard(locked.db, scope.agency.id, batch.id);
      return inOneGo(locked);
    });
  } finally {
    await services.database.transact((db) => discard(db, scope.agency.id, batch.id), scope.agency.id);
  }
}

/** Clears away what a crash left pending. */
export const pendingBatchesJob: ServerJob = {
  kind: 'pending-batches',
  everyMs: HOUR_MS,
  async run({ database, clock }) {
    const stale = database.reader
      .selectFrom('pendingBatches')
      .where('expiresAt', '<=', clock().toISOString());
    for (const { id, agencyId } of await stale.selectAll().execute()) {
      await database.transact((db) => discard(db, agencyId, id), agencyId);
    }
  },
};
