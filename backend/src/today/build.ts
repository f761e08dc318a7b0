import { setImmediate } from 'node:timers/promises';
import { MILESTONE_LISTED_DAYS, needsAttention, rankActions } from '@agency/core/today/actions';
import type { Creator } from '@agency/core/roster/api';
import type { Morning } from '@agency/core/today/api';
import { addDays, type Day } from '@agency/core/calendar/dates';
import { MILESTONE_DAYS, type CriteriaChange } from '@agency/core/milestones/milestones';
import type { Scope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { briefingOf } from './briefing';
import { milestonesOf } from '../milestones/milestones';
import type { MarkRow } from '../db/tables/today';

/** What a list is made from, besides the roster. */
export interface ListInputs {
  changes: CriteriaChange[];
  /** The person's own, of the last week. */
  marks: MarkRow[];
  followUps: Map<string, Day>;
}

/** Only these creators' figures need reading: a milestone fell due this week, or was snoozed. */
function withRecentMilestone(creators: readonly Creator[], today: Day, marks: readonly MarkRow[]): Creator[] {
  const joiningDays = new Set<Day | null>(
    Object.values(MILESTONE_DAYS).flatMap((days) =>
      Array.from({ length: MILESTONE_LISTED_DAYS }, (_, late) => addDays(today, -days - late)),
    ),
  );
  const marked = new Set(marks.filter((mark) => mark.milestoneDue !== null).map((mark) => mark.creatorId));
  return creators.filter(({ id, joinedOn }) => joiningDays.has(joinedOn) || marked.has(id));
}

/** The briefing and the list for whoever the scope belongs to, with every item open. */
export async function buildMorning(
  scope: Scope,
  { changes, marks, followUps }: ListInputs,
): Promise<Morning> {
  const { today } = scope;
  const firstFiguresOn = scope.agency.firstFiguresOn ?? today;
  const creators = await listCreators(scope, scope.month);
  // Reading, ranking and summing a large roster each take a turn of the event loop.
  await setImmediate();
  const milestones = await milestonesOf(scope, withRecentMilestone(creators, today, marks), changes);
  const { actions, more } = rankActions(
    creators.map((creator) => ({
      creator,
      followUpOn: followUps.get(creator.id) ?? null,
      milestone:
        milestones
          .get(creator.id)
          ?.filter((milestone) =>
            needsAttention(milestone, {
              today,
              firstFiguresOn,
              marks: marks.filter(({ creatorId }) => creatorId === creator.id),
            }),
          )
          .at(-1) ?? null,
    })),
  );
  await setImmediate();
  return {
    date: today,
    builtAt: scope.now.toISOString(),
    briefing: await briefingOf(scope, creators, milestones),
    actions: actions.map((action) => ({
      ...action,
      id: `${today}_${action.creator.id}`,
      creatorId: action.creator.id,
      status: 'open',
    })),
    more,
  };
}
