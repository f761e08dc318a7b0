import { criteriaOn } from '@agency/core/milestones/milestones';
import { MEMBER_READS, OWNER_EDITS } from '../access/door';
import { route, type Route } from '../access/route';
import { criteriaChanges, listMilestones, setMilestoneCriteria } from './milestones';

export const milestonesRoutes: Route[] = [
  route('listMilestones', MEMBER_READS, async ({ scope, params }) => ({
    today: scope.today,
    milestones: await listMilestones(scope, params.id),
  })),

  route('getMilestoneCriteria', MEMBER_READS, async ({ scope }) =>
    criteriaOn(scope.today, await criteriaChanges(scope)),
  ),

  route('setMilestoneCriteria', OWNER_EDITS, ({ write, body }) =>
    write((scope) => setMilestoneCriteria(scope, body)),
  ),
];
