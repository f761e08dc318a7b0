import type { Creator } from '@agency/core/roster/api';
import type { Edits } from '@agency/core/contract/edits';
import {
  criteriaOn,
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
import { pushChange } from '../live/push';
import { acceptedEdits } from '../edits';

export async function criteriaChanges(scope: Scope): Promise<CriteriaChange[]> {
  const rows = await scope.db
    .selectFrom('milestoneCriteria')
    .select(['since', 'criteria'])
    .where('agencyId', '=', scope.agency.id)
    .orderBy('since')
    .execute();
  return rows.map(({ since, criteria }) => ({ since, criteria: JSON.parse(criteria) as MilestoneCriteria }));
}

export async function setMilestoneCriteria(
  scope: WriteScope,
  edits: Edits<MilestoneCriteria>,
): Promise<MilestoneCriteria> {
  const stored = criteriaOn(scope.today, await criteriaChanges(scope));
  const criteria = { ...stored, ...acceptedEdits(edits, stored) };
  const agencyId = scope.agency.id;
  // A change of time zone, or a corrected clock, can put today before the last change.
  await scope.db
    .deleteFrom('milestoneCriteria')
    .where('agencyId', '=', agencyId)
    .where('since', '>=', scope.today)
    .execute();
  await scope.db
    .insertInto('milestoneCriteria')
    .values({ agencyId, since: scope.today, criteria: JSON.stringify(criteria) })
    .execute();
  pushChange(scope, ['agency', 'roster']);
  return criteria;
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
