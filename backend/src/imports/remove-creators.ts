import { deleteCreators, visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { recountAgencyFigures } from '../figures/write-ledger';
import { pushChange, pushScopeChange } from '../live/push';
import { afterFigures } from './after-figures';
import { announceImports, nextImportNumber, requireNoImportUnderWay, settleImportsBefore } from './history';

/** Deletes creators with everything that refers to them, and tells those who could see them. */
export async function dropCreators(scope: WriteScope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const batches = await inBatches(ids, (batch) =>
    deleteCreators(scope).where('id', 'in', batch).returning('agentId').execute(),
  );
  await pushScopeChange(
    scope,
    batches.flat().map(({ agentId }) => agentId),
  );
  pushChange(scope, ['notes', 'threads']);
}

/** Removes creators who do not belong. With nobody left, the agency is as before its first figures. */
export async function removeCreators(scope: WriteScope, ids: readonly string[]): Promise<void> {
  await requireNoImportUnderWay(scope);
  await dropCreators(scope, ids);
  await recountAgencyFigures(scope);
  await afterFigures(scope);
  const anyoneLeft = await visibleCreators(scope).select('id').limit(1).executeTakeFirst();
  if (!anyoneLeft) await settleImportsBefore(scope, await nextImportNumber(scope));
  announceImports(scope);
}
