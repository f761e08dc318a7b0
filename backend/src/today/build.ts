import { setImmediate } from 'node:timers/promises';
import { addDays, type Day } from '@agency/core/calendar/dates';
import { MILESTONE_DAYS, type CriteriaChange } from '@agency/core/milestones/milestones';
import type { Creator } from '@agency/core/roster/api';
import type { Morning } from '@agency/core/today/api';
import { MILESTONE_LISTED_DAYS, REMEMBERED_DAYS } from '@agency/core/today/appearances';
import { morningListOf, type ListedAction } from '@agency/core/today/morning-list';
import type { DueFollowUp } from '../coaching/follow-ups';
import { listCreators } from '../creators/roster';
import type { MarkRow } from '../db/tables/today';
import { milestonesOf } from '../milestones/milestones';
import { appearancesSince, type PersonScope } from './appearances';
import { briefingOf, type BuiltBriefing } from './briefing';

/** What a list is made from, besides the roster and the earlier lists. */
export interface ListInputs {
  changes: CriteriaChange[];
  followUps: DueFollowUp[];
}

/** The costly part of a morning, which is stored. Marks, contact and the goal are added on reading. */
export type BuiltMorning = Omit<Morning, 'briefing' | 'actions'> & {
  briefing: BuiltBriefing;
  actions: ListedAction[];
};

function byCreator<Row extends { creatorId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>(rows.map(({ creatorId }) => [creatorId, []]));
  for (const row of rows) groups.get(row.creatorId)?.push(row);
  return groups;
}

/** Only these creators' figures need reading: a milestone fell due this week, or one has been marked. */
function withRecentMilestone(creators: readonly Creator[], today: Day, shown: readonly MarkRow[]): Creator[] {
  const joiningDays = new Set<Day | null>(
    Object.values(MILESTONE_DAYS).flatMap((days) =>
      Array.from({ length: MILESTONE_LISTED_DAYS }, (_, late) => addDays(today, -days - late)),
    ),
  );
  const marked = byCreator(shown.filter(({ status, milestoneDue }) => status !== 'open' && milestoneDue));
  return creators.filter(({ id, joinedOn }) => joiningDays.has(joinedOn) || marked.has(id));
}

/** The briefing and the list for whoever the scope belongs to. */
export async function buildMorning(scope: PersonScope, inputs: ListInputs): Promise<BuiltMorning> {
  const { today } = scope;
  const creators = await listCreators(scope, scope.month);
  // Reading, ranking and summing a large roster each take a turn of the event loop.
  await setImmediate();
  const shown = await appearancesSince(scope, addDays(today, -REMEMBERED_DAYS));
  const milestones = await milestonesOf(scope, withRecentMilestone(creators, today, shown), inputs.changes);
  const appearances = byCreator(shown);
  const followUps = byCreator(inputs.followUps);
  const list = morningListOf(
    creators.map((creator) => ({
      creator,
      milestones: milestones.get(creator.id) ?? [],
      followUps: followUps.get(creator.id)?.map(({ followUp }) => followUp) ?? [],
      appearances: appearances.get(creator.id) ?? [],
    })),
    { today, firstFiguresOn: scope.agency.firstFiguresOn ?? today },
  );
  await setImmediate();
  const briefing = await briefingOf(scope, creators, milestones);
  return { date: today, builtAt: scope.now.toISOString(), briefing, ...list };
}
