import { addDays } from '@agency/core/calendar/dates';
import type { RosterCues } from '@agency/core/overview/api';
import { NEW_FOR_DAYS } from '@agency/core/roster/filter';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { dueFollowUps } from '../coaching/follow-ups';
import { criteriaChanges, milestonesOf } from '../milestones/milestones';

export async function openFollowUps(scope: Scope): Promise<RosterCues['followUps']> {
  const due = await dueFollowUps(scope);
  return due.flatMap(({ creatorId, followUp, closed }) => (closed ? [] : { creatorId, dueOn: followUp }));
}

/** For each new creator, the first milestone that can still be met, or else their last. */
async function nextMilestones(scope: Scope): Promise<RosterCues['milestones']> {
  const newcomers = await visibleCreators(scope)
    .select(['id', 'joinedOn'])
    .where('status', '=', 'active')
    .where('joinedOn', '>=', addDays(scope.today, -NEW_FOR_DAYS))
    .execute();
  const found = await milestonesOf(scope, newcomers, await criteriaChanges(scope));
  return [...found].flatMap(([creatorId, milestones]) => {
    const next =
      milestones.find(({ met, dueDate }) => met === null && dueDate >= scope.today) ?? milestones.at(-1);
    return next ? { creatorId, ...next } : [];
  });
}

export async function rosterCuesOf(scope: Scope): Promise<RosterCues> {
  return { followUps: await openFollowUps(scope), milestones: await nextMilestones(scope) };
}
