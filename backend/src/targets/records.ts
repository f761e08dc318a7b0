import type { TargetChange } from '@agency/core/targets/api';
import { TARGET_MEASURES, type TargetMeasure } from '@agency/core/targets/measures';
import { requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { memberNames } from '../agencies/members';
import { inBatches } from '../db/batches';
import type { StoredTargets, TargetState } from '../db/tables/targets';
import { mixed, NOTHING_SET, putTargets } from './store';

export async function targetHistory(scope: Scope, creatorId: string): Promise<TargetChange[]> {
  await requireCreator(scope, creatorId);
  const personOf = await memberNames(scope);
  const rows = await scope.db
    .selectFrom('targetChanges')
    .select(['month', 'measure', 'was as from', 'value as to', 'at', 'cause', 'actorId'])
    .where('creatorId', '=', creatorId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('pendingBatches').select('id').whereRef('pendingBatches.id', '=', 'batchId'))),
    )
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ actorId, ...change }) => ({ ...change, by: personOf(actorId)?.displayName ?? null }));
}

/** Those of the creators who have a target that a person set, in any month. */
export async function withOwnTargets(scope: Scope, creatorIds: readonly string[]): Promise<Set<string>> {
  const batches = await inBatches(creatorIds, (ids) =>
    scope.db.selectFrom('targets').selectAll().where('creatorId', 'in', ids).execute(),
  );
  const isOwn = (row: StoredTargets, measure: TargetMeasure): boolean =>
    row[measure] !== null && row[`${measure}State`] === 'set';
  const owned = batches.flat().filter((row) => TARGET_MEASURES.some((measure) => isOwn(row, measure)));
  return new Set(owned.map(({ creatorId }) => creatorId));
}

/** A duplicate record looks like a joiner, and a joiner's default is provisional. */
const WEAKEST_FIRST: TargetState[] = ['unset', 'provisional', 'rule', 'carried', 'set'];

/** Any target outweighs none. */
function weightOf(row: StoredTargets, measure: TargetMeasure): number {
  return WEAKEST_FIRST.indexOf(row[`${measure}State`]) + (row[measure] === null ? 0 : WEAKEST_FIRST.length);
}

/** Gives one record the targets and history of another record of the same person. In a tie its own stay. */
export async function mergeTargets(scope: WriteScope, goneId: string, keptId: string): Promise<void> {
  const rows = await scope.db
    .selectFrom('targets')
    .selectAll()
    .where('creatorId', 'in', [goneId, keptId])
    .execute();
  for (const gone of rows.filter(({ creatorId }) => creatorId === goneId)) {
    const kept =
      rows.find(({ creatorId, month }) => creatorId === keptId && month === gone.month) ?? NOTHING_SET;
    const merged = mixed((measure) => (weightOf(gone, measure) > weightOf(kept, measure) ? gone : kept));
    await putTargets(scope, gone.month, [{ creatorId: keptId, ...merged }]);
  }
  await scope.db
    .updateTable('targetChanges')
    .set({ creatorId: keptId })
    .where('creatorId', '=', goneId)
    .execute();
}
