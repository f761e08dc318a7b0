import type { Day } from '@agency/core/calendar/dates';
import { averageDailyOf } from '@agency/core/pace/pace';
import type { ActionStatus } from '@agency/core/today/actions';
import type { ActionItem } from '@agency/core/today/api';
import type { ListedAction } from '@agency/core/today/morning-list';
import { memberNames } from '../agencies/members';
import { mayClose, type DueFollowUp } from '../coaching/follow-ups';
import type { MarkRow } from '../db/tables/today';
import type { PersonScope } from './appearances';
import { contactsOf } from './contacts';
import type { PersonalList } from './lists';

const AGREED_CHARACTERS = 200;

export function itemId(date: Day, creatorId: string): string {
  return `${date}_${creatorId}`;
}

/** Done stands for the day, unless something has fallen due since. */
function statusOf(
  scope: PersonScope,
  { creator, milestone }: ListedAction,
  mark: MarkRow | undefined,
  followUps: readonly DueFollowUp[],
): ActionStatus {
  if (mark?.status !== 'done') return mark?.status ?? 'open';
  const newlyMissed = milestone?.met === false && mark.milestoneVerdict !== 'missed';
  const newFollowUp = followUps.some(
    ({ closed, authorId }) => !closed && mayClose(scope, authorId, creator.agentId),
  );
  return newlyMissed || newFollowUp ? 'open' : 'done';
}

/** By note id: the start of its agreed actions, or else its topics. */
async function agreedIn({ db }: PersonScope, noteIds: string[]): Promise<Map<string, string>> {
  if (noteIds.length === 0) return new Map();
  const notes = await db
    .selectFrom('notes')
    .select(['id', 'topics', 'actions'])
    .where('id', 'in', noteIds)
    .execute();
  return new Map(
    notes.map(({ id, topics, actions }) => {
      const agreed = actions || (JSON.parse(topics) as string[]).join(', ');
      return [id, [...agreed].slice(0, AGREED_CHARACTERS).join('')];
    }),
  );
}

/** For the owner, by creator id: the newest mark of an agent that is still in force. */
async function agentMarks(
  { db, agentId, member, today }: PersonScope,
  ids: string[],
): Promise<Map<string, MarkRow>> {
  if (agentId !== null) return new Map();
  const marks = await db
    .selectFrom('actionMarks')
    .selectAll()
    .where('creatorId', 'in', ids)
    .where('membershipId', '!=', member.id)
    .where('date', '<=', today)
    .where((row) => row('backOn', '>', today).or('date', '=', today))
    .orderBy('date')
    .execute();
  const newest = new Map(marks.map((mark) => [mark.creatorId, mark]));
  return new Map([...newest].filter(([, { status }]) => status !== 'open'));
}

/** Listed creators with what changes through the day: marks, contact and follow-ups. */
export async function itemsOf(
  scope: PersonScope,
  actions: readonly ListedAction[],
  { appearances, followUps }: Pick<PersonalList, 'appearances' | 'followUps'>,
): Promise<ActionItem[]> {
  const ids = actions.map(({ creator }) => creator.id);
  if (ids.length === 0) return [];
  const dueFor = (id: string): DueFollowUp[] => followUps.filter(({ creatorId }) => creatorId === id);
  const shownFor = (id: string): DueFollowUp | undefined =>
    dueFor(id).find(({ closed }) => !closed) ?? dueFor(id)[0];
  const agreed = await agreedIn(
    scope,
    ids.flatMap((id) => shownFor(id)?.noteId ?? []),
  );
  const { lastContacts, messengerLinks } = await contactsOf(scope, ids);
  const marksOfAgents = await agentMarks(scope, ids);
  const named = await memberNames(scope);
  const nameOf = (memberId: string | null): string | null => named(memberId)?.displayName ?? null;

  return actions.map((action) => {
    const { creator, reason, priority, tags, milestone, returned, cleared } = action;
    const mark = appearances.get(creator.id);
    const followUp = shownFor(creator.id);
    const contact = lastContacts.get(creator.id);
    const agentMark = marksOfAgents.get(creator.id);
    return {
      creator,
      reason,
      priority,
      tags,
      milestone,
      returned,
      cleared,
      id: itemId(scope.today, creator.id),
      creatorId: creator.id,
      status: statusOf(scope, action, mark, dueFor(creator.id)),
      until: mark?.status === 'snoozed' ? mark.backOn : null,
      averageDaily: averageDailyOf(creator),
      followUpOn: followUp?.followUp ?? null,
      followUpNote: followUp ? { id: followUp.noteId, agreed: agreed.get(followUp.noteId) ?? '' } : null,
      lastContact: contact ? { date: contact.date, by: nameOf(contact.memberId) } : null,
      messengerLink: messengerLinks.get(creator.id) ?? null,
      agentName: nameOf(creator.agentId),
      agentMark: agentMark
        ? {
            date: agentMark.date,
            by: nameOf(agentMark.membershipId),
            until: agentMark.status === 'snoozed' ? agentMark.backOn : null,
          }
        : null,
    };
  });
}
