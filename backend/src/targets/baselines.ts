import type { TargetBaseline } from '@agency/core/targets/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { isFinal } from '@agency/core/pace/pace';
import type { Scope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { openToCarry } from './store';

/** A creator with neither target nor figures in the month before is left out. */
export async function baselinesFor(scope: Scope, month: Month): Promise<TargetBaseline[]> {
  const lastMonth = addMonths(month, -1);
  const carries = scope.agency.carryTargets === 1 && month > scope.month;
  const open = carries ? await openToCarry(scope, month) : new Set<string>();
  const creators = await listCreators(scope, lastMonth);
  return creators
    .filter(({ target, projected }) => target !== null || projected !== null)
    .map((row) => ({
      creatorId: row.id,
      lastTarget: row.target,
      lastResult: row.projected,
      estimated: row.status === 'active' && row.projected !== null && !isFinal(row, lastMonth),
      willCarry: row.target !== null && open.has(row.id),
    }));
}
