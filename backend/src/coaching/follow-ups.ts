import type { Day } from '@agency/core/calendar/dates';
import { onlyVisible, requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { pushChange } from '../live/push';

export interface DueFollowUp {
  noteId: string;
  creatorId: string;
  authorId: string;
  followUp: Day;
  closed: boolean;
}

/** The follow-ups in scope whose day has come, oldest first: the open ones, and those closed today. */
export async function dueFollowUps(scope: Scope): Promise<DueFollowUp[]> {
  const due = scope.db
    .selectFrom('notes')
    .select(['id as noteId', 'creatorId', 'authorId', 'followUp'])
    .$narrowType<{ followUp: Day }>()
    .where('agencyId', '=', scope.agency.id)
    .where('followUp', '<=', scope.today);
  const closed = await due.where('followUpClosedOn', '=', scope.today).execute();
  const open = await due.where('followUpClosedOn', 'is', null).execute();
  const visible = await onlyVisible(scope, [
    ...closed.map((row) => ({ ...row, closed: true })),
    ...open.map((row) => ({ ...row, closed: false })),
  ]);
  return visible.sort((a, b) => (a.followUp + a.noteId < b.followUp + b.noteId ? -1 : 1));
}

/**
 * A follow-up is closed by its author, the creator's agent or their cover. Any agent who can see the creator
 * is one of the last two, and the owner stands in for the agent of a creator who has none.
 */
export function mayClose(scope: Scope, authorId: string, creatorsAgentId: string | null): boolean {
  if (scope.agentId !== null || creatorsAgentId === null) return true;
  return scope.member?.id === authorId || scope.member?.id === creatorsAgentId;
}

/** Today shows follow-ups and the last contact, so it changes with a creator's notes. */
export function pushNotes(scope: WriteScope, creatorId: string): void {
  pushChange(scope, ['notes', 'today'], { creatorIds: [creatorId] });
}

/** The caller has checked that the creator is in scope. */
export async function setFollowUpsDone(
  scope: WriteScope,
  creatorId: string,
  noteIds: readonly string[],
  done: boolean,
): Promise<void> {
  if (noteIds.length === 0) return;
  await inBatches(noteIds, (ids) =>
    scope.db
      .updateTable('notes')
      .set({ followUpClosedOn: done ? scope.today : null })
      .where('creatorId', '=', creatorId)
      .where('id', 'in', ids)
      .execute(),
  );
  pushNotes(scope, creatorId);
}

/** Closes those of a creator's follow-ups, due by a day, that the caller may close. Gives their notes' ids. */
export async function closeFollowUps(scope: WriteScope, creatorId: string, dueBy: Day): Promise<string[]> {
  const { agentId } = await requireCreator(scope, creatorId);
  const due = await scope.db
    .selectFrom('notes')
    .select(['id', 'authorId'])
    .where('creatorId', '=', creatorId)
    .where('followUp', '<=', dueBy)
    .where('followUpClosedOn', 'is', null)
    .execute();
  const ids = due.filter(({ authorId }) => mayClose(scope, authorId, agentId)).map(({ id }) => id);
  await setFollowUpsDone(scope, creatorId, ids, true);
  return ids;
}
