import {
  areListedApart,
  mayBeOnePerson,
  mergedFacts,
  mergedReadings,
  mergedUndoRecords,
} from '@agency/core/imports/merging';
import type { CreatorFacts } from '@agency/core/imports/register';
import { sql } from 'kysely';
import { requireCreator } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import type { Tables } from '../db/tables/all';
import { loadStoredMonth } from '../figures/read-ledger';
import { refreshStandings } from '../figures/standings';
import { revisedRow, writeRevisions, type Revision } from '../figures/write-ledger';
import { refuse } from '../refusal';
import { mergeTargets } from '../targets/records';
import { moveCreators } from '../team/moves';
import { afterFigures } from './after-figures';
import { rewriteFacts } from './creator-facts';
import { restateDoubt } from './doubts';
import { requireNoImportUnderWay, undoRecordOf, updateImport } from './history';
import { mergeThreads } from './merge-threads';
import { dropCreators } from './remove-creators';

type Merge = (scope: WriteScope, goneId: string, keptId: string) => Promise<unknown>;

/** Hands every row of a table over. */
function moving(table: keyof Tables): Merge {
  return ({ db }, goneId, keptId) =>
    sql`update ${sql.table(table)} set "creatorId" = ${keptId} where "creatorId" = ${goneId}`.execute(db);
}

/** Hands rows over, except where the kept record has its own with the same values in `key`. */
function filling<Table extends keyof Tables>(table: Table, ...key: (keyof Tables[Table] & string)[]): Merge {
  const [rows, columns] = [sql.table(table), sql.join(key.map((column) => sql.ref(column)))];
  return ({ db }, goneId, keptId) =>
    sql`update ${rows} set "creatorId" = ${keptId} where "creatorId" = ${goneId}
      and (${columns}) not in (select ${columns} from ${rows} where "creatorId" = ${keptId})`.execute(db);
}

/** An author's id for a note need only differ from their others on the same creator. */
const mergeNotes: Merge = ({ db }, goneId, keptId) =>
  db
    .updateTable('notes')
    .set((note) => ({ creatorId: keptId, clientId: note.ref('id') }))
    .where('creatorId', '=', goneId)
    .execute();

const mergeActivity: Merge = ({ db, agency }, goneId, keptId) =>
  db
    .updateTable('activity')
    .set({ details: sql`replace(details, ${goneId}, ${keptId})` })
    .where('agencyId', '=', agency.id)
    .where('details', 'like', `%${goneId}%`)
    .execute();

async function mergeFigures(scope: WriteScope, goneId: string, keptId: string): Promise<void> {
  const months = await scope.db
    .selectFrom('figures')
    .select('month')
    .where('creatorId', '=', goneId)
    .execute();
  const revisions: Revision[] = [];
  for (const { month } of months) {
    const stored = await loadStoredMonth(scope, [keptId, goneId], month);
    const [kept = [], gone = []] = [stored.get(keptId), stored.get(goneId)];
    if (areListedApart(kept, gone)) {
      const message = 'One file lists both, each with their own diamonds, so they are different accounts';
      refuse('different_creators', message, { reason: 'listed_apart' });
    }
    revisions.push({ month, rows: [revisedRow(keptId, mergedReadings(kept, gone))] });
  }
  await writeRevisions(scope, revisions);
}

/** What a merge does with each table that refers to a creator. With `null`, nothing. A test holds it complete. */
export const MERGES: Partial<Record<keyof Tables, Merge | null>> = {
  closedRosters: filling('closedRosters', 'month'),
  closedAssignments: filling('closedAssignments', 'month'),
  figures: mergeFigures,
  standings: null,
  targets: mergeTargets,
  // They move with the targets.
  targetChanges: null,
  assignmentChanges: moving('assignmentChanges'),
  scheduledMoves: filling('scheduledMoves', 'month'),
  declinedMoves: filling('declinedMoves', 'agencyId'),
  actionMarks: filling('actionMarks', 'membershipId', 'date'),
  doubts: (scope, _goneId, keptId) => restateDoubt(scope, keptId, null),
  notes: mergeNotes,
  threads: mergeThreads,
  activity: mergeActivity,
};

/** So that the imports which made or changed either record can still be undone. */
async function mergeUndoRecords(scope: WriteScope, kept: CreatorFacts, gone: CreatorFacts): Promise<void> {
  const imports = await scope.db
    .selectFrom('imports')
    .select(['id', 'undo'])
    .where('agencyId', '=', scope.agency.id)
    .where('undo', 'is not', null)
    .orderBy('number', 'desc')
    .execute();
  const records = mergedUndoRecords(imports.map(undoRecordOf), kept, gone);
  for (const [index, { id }] of imports.entries()) {
    await updateImport(scope, id, { undo: JSON.stringify(records[index]) });
  }
}

/** Makes two records of one person one. Where both have an agent, or a target for a month, the kept one's stays. */
export async function mergeCreators(scope: WriteScope, keptId: string, goneId: string): Promise<void> {
  const [kept, gone] = [await requireCreator(scope, keptId), await requireCreator(scope, goneId)];
  if (keptId === goneId) refuse('invalid_request', 'otherId: Name another creator');
  if (!mayBeOnePerson(kept, gone)) {
    refuse('different_creators', 'The portal gives these two different IDs, so they are different accounts');
  }
  await requireNoImportUnderWay(scope);

  for (const merge of Object.values(MERGES)) await merge?.(scope, goneId, keptId);
  await mergeUndoRecords(scope, kept, gone);
  await dropCreators(scope, [goneId]);
  await refreshStandings(
    scope,
    await rewriteFacts(scope, [{ before: kept, after: mergedFacts(kept, gone) }]),
  );
  if (gone.agentId !== null && gone.agentId !== kept.agentId) {
    // When both had an agent, the history says that the second record came from its own.
    const fromId = kept.agentId && gone.agentId;
    await moveCreators(scope, [{ creatorId: keptId, fromId, toId: kept.agentId ?? gone.agentId }], 'owner');
  }
  await touchRoster(scope);
  await afterFigures(scope);
}
