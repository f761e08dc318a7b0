import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { Creator } from '@agency/core/roster/api';
import type { ClearedTargets, TargetBaseline } from '@agency/core/targets/api';
import { baselinesOf, type CreatorBaseline } from '@agency/core/targets/baseline';
import { byMeasure } from '@agency/core/targets/measures';
import { tableRows, type TargetRow } from '@agency/core/targets/table';
import type { Scope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';
import { listCreators } from '../creators/roster';
import { inBatches } from '../db/batches';
import { targetSettingsOf } from './settings';
import { storedTargets } from './store';

async function baselinesFor(scope: Scope, month: Month): Promise<CreatorBaseline[]> {
  const lastMonth = addMonths(month, -1);
  const creators = await listCreators(scope, lastMonth, 'in_month');
  return (await inBatches(creators, async (batch) => baselinesOf(batch, lastMonth))).flat();
}

/** A month's creators, each with what a rule starts from. */
export async function subjectsOf(scope: Scope, month: Month): Promise<TargetRow[]> {
  const creators = await listCreators(scope, month, 'in_month');
  return tableRows(creators, await baselinesFor(scope, month), { month, today: scope.today });
}

export async function clearedTargets(scope: Scope, month: Month): Promise<ClearedTargets> {
  const stored = [...(await storedTargets(scope, month))];
  return byMeasure((measure) =>
    stored.flatMap(([id, now]) => (now[`${measure}State`] === 'set' && now[measure] === null ? [id] : [])),
  );
}

/** The creators of a month that has not begun, with the targets that it will start with. */
export async function withComingTargets(
  scope: Scope,
  month: Month,
  creators: readonly Creator[],
): Promise<TargetRow[]> {
  const { standingRule } = await targetSettingsOf(scope);
  const opening = {
    month,
    standingRule,
    carries: scope.agency.carryTargets === 1,
    tierFloors: tierFloorsOf(scope),
    cleared: await clearedTargets(scope, month),
  };
  return tableRows(creators, await baselinesFor(scope, month), { month, today: scope.today }, opening);
}

/** In a fixed order, so that an unchanged list is known as such. */
export async function listBaselines(scope: Scope, month: Month): Promise<TargetBaseline[]> {
  const coming =
    month > scope.month ? await withComingTargets(scope, month, await listCreators(scope, month)) : [];
  const carried = new Set(
    coming.flatMap(({ id, undecided }) => (undecided.diamonds === 'carry_over' ? [id] : [])),
  );
  const baselines = await baselinesFor(scope, month);
  baselines.sort((one, other) => (one.creatorId < other.creatorId ? -1 : 1));
  return baselines.map((baseline) => ({ ...baseline, willCarry: carried.has(baseline.creatorId) }));
}
