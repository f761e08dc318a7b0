import type { Day } from '@agency/core/calendar/dates';
import { day } from '@agency/core/contract/fields';
import { quietnessOf } from '@agency/core/pace/quiet';
import type { Creator } from '@agency/core/roster/api';
import { dayAfterRest, snoozeRange } from '@agency/core/today/actions';
import type { ActionItem, Marking } from '@agency/core/today/api';
import { requireCreator } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { closeFollowUps, setFollowUpsDone } from '../coaching/follow-ups';
import { pushChange } from '../live/push';
import { notFound, refuse } from '../refusal';
import { appearanceOf, appearancesSince, putMark, type PersonScope } from './appearances';
import { itemId, itemsOf } from './items';
import { notesClosedBy, type PersonalList } from './lists';

function dayBack({ status, until }: Marking, creator: Creator, today: Day): Day | null {
  if (status === 'open') return null;
  if (status === 'done') return dayAfterRest(today, quietnessOf(creator) === 'dormant');
  const { first, last } = snoozeRange(today);
  if (until && (until < first || until > last)) {
    refuse('invalid_request', `A snooze can last until a day from ${first} to ${last}`);
  }
  return until ?? first;
}

/** The id may come from a list that was left open past midnight. It then means the creator's item of today. */
export async function markAction(
  scope: WriteScope<PersonScope>,
  list: PersonalList,
  id: string,
  marking: Marking,
): Promise<ActionItem> {
  const [shownOn = ''] = id.split('_');
  if (!day.safeParse(shownOn).success) notFound();
  const action = list.built.actions.find(({ creator }) => itemId(shownOn, creator.id) === id) ?? notFound();
  const { id: creatorId } = await requireCreator(scope, action.creator.id);

  const before = (await appearancesSince(scope, scope.today)).find((each) => each.creatorId === creatorId);
  const closed: string[] = [];
  if (marking.status === 'done') {
    // A follow-up that fell due after the list was shown has not been seen, and stays open.
    const seenThrough = shownOn < scope.today ? shownOn : scope.today;
    closed.push(...notesClosedBy(before), ...(await closeFollowUps(scope, creatorId, seenThrough)));
  } else {
    await setFollowUpsDone(scope, creatorId, notesClosedBy(before), false);
  }

  const mark = {
    ...appearanceOf(scope, action),
    status: marking.status,
    backOn: dayBack(marking, action.creator, scope.today),
    closedNotes: JSON.stringify(closed),
  };
  await putMark(scope, mark);
  pushChange(scope, ['today'], { memberIds: [scope.member.id] });

  const followUps = list.followUps.map((due) => ({ ...due, closed: closed.includes(due.noteId) }));
  const [item] = await itemsOf(scope, [action], { appearances: new Map([[creatorId, mark]]), followUps });
  return item ?? notFound();
}
