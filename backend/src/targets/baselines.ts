import type { TargetBaseline } from '@agency/core/api/targets';
import { addMonths, type Month } from '@agency/core/calendar';
import { isFinal } from '@agency/core/pace';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';

/** A creator with no standing in the month before is left out. */
export async function baselinesFor(scope: Scope, month: Month): Promise<TargetBaseline[]> {
  const lastMonth = addMonths(month, -1);
  const carries = scope.agency.carryTargets === 1 && month > scope.month;
  const rows = await visibleCreators(scope)
    .innerJoin('standings as ended', (join) =>
      join.onRef('ended.creatorId', '=', 'creators.id').on('ended.month', '=', lastMonth),
    )
    .leftJoin('targets as ahead', (join) =>
      join.onRef('ahead.creatorId', '=', 'creators.id').on('ahead.month', '=', month),
    )
    .select(['id', 'status', 'target', 'projected', 'finishedThrough', 'ahead.month as decided'])
    .execute();
  return rows.map((row) => ({
    creatorId: row.id,
    lastTarget: row.target,
    lastResult: row.projected,
    estimated: row.status === 'active' && row.projected !== null && !isFinal(row, lastMonth),
    willCarry: carries && row.status === 'active' && row.target !== null && row.decided === null,
  }));
}
