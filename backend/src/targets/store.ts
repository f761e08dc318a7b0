import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { Insertable } from 'kysely';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { putRows } from '../db/put-rows';
import { flag } from '../db/flag';
import { putMonthlyRows, withMonth } from '../figures/monthly-rows';
import { refreshStandings } from '../figures/standings';
import type { TargetChangesTable } from '../db/tables/targets';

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
    days: null,
    hours: null,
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

/** The creators whom a carry-over into `month` is for: active, with no target set or cleared ahead. */
export async function openToCarry(scope: Scope, month: Month): Promise<Set<string>> {
  const open = await withMonth(visibleCreators(scope).where('status', '=', 'active'), 'targets', month)
    .select(['id', 'creatorId'])
    .execute();
  return new Set(open.filter(({ creatorId }) => creatorId === null).map(({ id }) => id));
}

/** Starts `month` with the month before's targets. */
export async function carryTargets(
  scope: WriteScope,
  month: Month,
  onlyIds?: readonly string[],
): Promise<void> {
  const open = await openToCarry(scope, month);
  const only = new Set(onlyIds ?? open);
  const ended = await withMonth(visibleCreators(scope), 'targets', addMonths(month, -1))
    .select(['id as creatorId', 'diamonds'])
    .execute();
  const carried = ended.filter(
    ({ creatorId, diamonds }) => diamonds !== null && open.has(creatorId) && only.has(creatorId),
  );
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
