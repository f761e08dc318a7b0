import { addMonths, type Month } from '@agency/core/calendar';
import type { Insertable } from 'kysely';
import { visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { putRows } from '../db/put-rows';
import { flag } from '../db/schema';
import { putMonthlyRows } from '../figures/monthly-rows';
import { refreshStandings } from '../figures/standings';
import type { TargetChangesTable } from './tables';

interface NewTarget {
  creatorId: string;
  /** `null` clears the target, which also stops last month's from being carried over. */
  diamonds: number | null;
  carried?: boolean;
}

/** Stores targets, one per creator of this agency, with the standings that follow from them. */
export async function putTargets(
  scope: WriteScope,
  month: Month,
  targets: readonly NewTarget[],
): Promise<void> {
  const agencyId = scope.agency.id;
  const rows = targets.map(({ creatorId, diamonds, carried = false }) => ({
    agencyId,
    creatorId,
    month,
    diamonds,
    carried: flag(carried),
  }));
  await putMonthlyRows(scope, 'targets', month, rows);
  await refreshStandings(
    scope,
    rows.map((row) => row.creatorId),
    month,
  );
}

export type Change = Omit<Insertable<TargetChangesTable>, 'agencyId' | 'month' | 'at'>;

export async function recordChanges(
  scope: WriteScope,
  month: Month,
  changes: readonly Change[],
): Promise<void> {
  const shared = { agencyId: scope.agency.id, month, at: scope.now.toISOString() };
  await putRows(
    scope.db,
    'targetChanges',
    changes.map((change) => ({ ...shared, ...change })),
  );
}

/** Starts `month` with the month before's targets, for active creators with none set or cleared ahead. */
export async function carryTargets(
  scope: WriteScope,
  month: Month,
  onlyIds?: readonly string[],
): Promise<void> {
  const open = await visibleCreators(scope)
    .innerJoin('targets as ended', (join) =>
      join.onRef('ended.creatorId', '=', 'creators.id').on('ended.month', '=', addMonths(month, -1)),
    )
    .leftJoin('targets as ahead', (join) =>
      join.onRef('ahead.creatorId', '=', 'creators.id').on('ahead.month', '=', month),
    )
    .select(['ended.creatorId', 'ended.diamonds'])
    .where('creators.status', '=', 'active')
    .where('ended.diamonds', 'is not', null)
    .where('ahead.creatorId', 'is', null)
    .execute();
  const only = onlyIds && new Set(onlyIds);
  const carried = only ? open.filter(({ creatorId }) => only.has(creatorId)) : open;
  await putTargets(
    scope,
    month,
    carried.map((target) => ({ ...target, carried: true })),
  );
  await recordChanges(
    scope,
    month,
    carried.map(({ creatorId, diamonds }) => ({
      creatorId,
      cause: 'carry_over',
      wasState: 'unset',
      diamonds,
    })),
  );
}
