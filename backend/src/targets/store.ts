import type { Month } from '@agency/core/calendar/dates';
import type { TargetChange } from '@agency/core/targets/api';
import { TARGET_MEASURES, type TargetMeasure } from '@agency/core/targets/measures';
import type { Insertable } from 'kysely';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { touchCreators } from '../creators/changes';
import { putRows } from '../db/put-rows';
import type { StoredTargets, TargetChangesTable, TargetState } from '../db/tables/targets';
import { atLeast, deleteMonthlyRows, putMonthlyRows, withMonth } from '../figures/monthly-rows';

export const NOTHING_SET: StoredTargets = {
  diamonds: null,
  days: null,
  hours: null,
  diamondsState: 'unset',
  daysState: 'unset',
  hoursState: 'unset',
};

/** Takes each measure, with its state, from the row that is picked for it. */
export function mixed(pick: (measure: TargetMeasure) => StoredTargets): StoredTargets {
  const { diamonds, diamondsState } = pick('diamonds');
  const { days, daysState } = pick('days');
  const { hours, hoursState } = pick('hours');
  return { diamonds, days, hours, diamondsState, daysState, hoursState };
}

/** The targets of the caller's creators: all of them, or at least those named. */
export async function storedTargets(
  scope: Scope,
  month: Month,
  creatorIds?: readonly string[],
): Promise<Map<string, StoredTargets>> {
  if (creatorIds?.length === 0) return new Map();
  const everyone = visibleCreators(scope);
  const creators = creatorIds ? atLeast(everyone, creatorIds) : everyone;
  const rows = await withMonth(creators, 'targets', month)
    .select(['id', 'diamonds', 'days', 'hours', 'diamondsState', 'daysState', 'hoursState'])
    .execute();
  return new Map(
    rows.map(({ id, diamonds, days, hours, diamondsState, daysState, hoursState }) => [
      id,
      diamondsState && daysState && hoursState
        ? { diamonds, days, hours, diamondsState, daysState, hoursState }
        : NOTHING_SET,
    ]),
  );
}

/** Replaces all of a month's targets for these creators. One given without a state counts as set by a person. */
export async function putTargets(
  scope: WriteScope,
  month: Month,
  targets: readonly (Partial<StoredTargets> & { creatorId: string })[],
): Promise<void> {
  const rows = targets.map(({ creatorId, diamonds = null, days = null, hours = null, ...states }) => ({
    agencyId: scope.agency.id,
    creatorId,
    month,
    diamonds,
    days,
    hours,
    diamondsState: states.diamondsState ?? (diamonds === null ? 'unset' : 'set'),
    daysState: states.daysState ?? (days === null ? 'unset' : 'set'),
    hoursState: states.hoursState ?? (hours === null ? 'unset' : 'set'),
  }));
  const isEmpty = (row: StoredTargets): boolean =>
    TARGET_MEASURES.every((each) => row[`${each}State`] === 'unset');
  const idsOf = (some: typeof rows): string[] => some.map(({ creatorId }) => creatorId);
  const filled = rows.filter((row) => !isEmpty(row));
  await putMonthlyRows(scope, 'targets', month, filled);
  await deleteMonthlyRows(scope, 'targets', month, idsOf(rows.filter(isEmpty)));
  if (rows.length > 0) await touchCreators(scope, idsOf(rows));
}

export interface Change {
  creatorId: string;
  measure: TargetMeasure;
  value: number | null;
  state: TargetState;
  cause: TargetChange['cause'];
}

export interface Outcome {
  rows: (StoredTargets & { creatorId: string })[];
  history: Insertable<TargetChangesTable>[];
}

/** What changes make of the `stored` targets, and add to the history. Those of a batch are the caller's doing. */
export function outcomeOf(
  scope: Scope,
  month: Month,
  stored: ReadonlyMap<string, StoredTargets>,
  changes: readonly Change[],
  batchId: string | null,
): Outcome {
  const agencyId = scope.agency.id;
  const actorId = batchId && (scope.member?.id ?? null);
  const at = scope.now.toISOString();
  const rows = new Map<string, StoredTargets & { creatorId: string }>();
  const history = [];
  for (const { creatorId, measure, value, state, cause } of changes) {
    const row = rows.get(creatorId) ?? { creatorId, ...(stored.get(creatorId) ?? NOTHING_SET) };
    const [was, wasState] = [row[measure], row[`${measure}State`]];
    // That the standing rule came to the same answer again is no news.
    if (batchId !== null || value !== was) {
      history.push({
        agencyId,
        creatorId,
        month,
        measure,
        was,
        wasState,
        value,
        cause,
        batchId,
        actorId,
        at,
      });
    }
    row[measure] = value;
    row[`${measure}State`] = state;
    rows.set(creatorId, row);
  }
  return { rows: [...rows.values()], history };
}

export async function storeOutcome(
  scope: WriteScope,
  month: Month,
  { rows, history }: Outcome,
): Promise<void> {
  if (rows.length === 0) return;
  await putTargets(scope, month, rows);
  await putRows(scope.db, 'targetChanges', history);
}

/** Makes changes that are nobody's doing. */
export function changeTargets(
  scope: WriteScope,
  month: Month,
  stored: ReadonlyMap<string, StoredTargets>,
  changes: readonly Change[],
): Promise<void> {
  return storeOutcome(scope, month, outcomeOf(scope, month, stored, changes, null));
}
