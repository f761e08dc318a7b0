import type { Creator } from '@agency/core/roster/api';
import {
  MILESTONE_KINDS,
  milestoneMonths,
  milestoneOf,
  type CriteriaChange,
  type Milestone,
  type MilestoneCriteria,
} from '@agency/core/milestones/milestones';
import { requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { loadReadings } from '../figures/read-ledger';

export async function criteriaChanges(scope: Scope): Promise<CriteriaChange[]> {
  const rows = await scope.db
    .selectFrom('milestoneCriteria')
    .select(['since', 'criteria'])
    .where('agencyId', '=', scope.agency.id)
    .orderBy('since')
    .execute();
  return rows.map(({ since, criteria }) => ({ since, criteria: JSON.parse(criteria) as MilestoneCriteria }));
}

export async function setMilestoneCriteria(scope: WriteScope, criteria: MilestoneCriteria): Promise<void> {
  const agencyId = scope.agency.id;
  // A change of time zone can put today before the last change.
  await scope.db
    .deleteFrom('milestoneCriteria')
    .where('agencyId', '=', agencyId)
    .where('since', '>=', scope.today)
    .execute();
  await scope.db
    .insertInto('milestoneCriteria')
    .values({ agencyId, since: scope.today, criteria: JSON.stringify(criteria) })
    .execute();
}

/** Both milestones by creator id. A creator whose joining day is unknown has none. */
export async function milestonesOf(
  scope: Scope,
  creators: readonly Pick<Creator, 'id' | 'joinedOn'>[],
  changes: readonly CriteriaChange[],
): Promise<Map<string, Milestone[]>> {
  const joined = creators.flatMap(({ id, joinedOn }) => (joinedOn === null ? [] : [{ id, joinedOn }]));
  const found = new Map<string, Milestone[]>();
  await inBatches(joined, async (batch) => {
    const months = new Set(batch.flatMap(({ joinedOn }) => milestoneMonths(joinedOn)));
    const readings = await loadReadings(
      scope,
      batch.map(({ id }) => id),
      [...months],
    );
    for (const { id, joinedOn } of batch) {
      found.set(
        id,
        MILESTONE_KINDS.map((kind) =>
          milestoneOf(kind, {
            joinedOn,
            today: scope.today,
            changes,
            readingsIn: (month) => readings(id, month),
          }),
        ),
      );
    }
  });
  return found;
}

export async function listMilestones(scope: Scope, creatorId: string): Promise<Milestone[]> {
  const creator = await requireCreator(scope, creatorId);
  const found = await milestonesOf(scope, [creator], await criteriaChanges(scope));
  return found.get(creatorId) ?? [];
}
