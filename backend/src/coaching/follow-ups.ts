import type { Day } from '@agency/core/calendar/dates';
import { onlyVisible, requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';

interface DueFollowUp {
  creatorId: string;
  followUp: Day;
  closed: boolean;
}

/** One per creator in scope: the oldest open follow-up that is due, or else one that was closed today. */
export async function dueFollowUps(scope: Scope): Promise<DueFollowUp[]> {
  const due = scope.db
    .selectFrom('notes')
    .select(({ fn }) => ['creatorId', fn.min<Day>('followUp').as('followUp')])
    .where('agencyId', '=', scope.agency.id)
    .where('followUp', '<=', scope.today)
    .groupBy('creatorId');
  const closed = await due.where('followUpClosedOn', '=', scope.today).execute();
  const open = await due.where('followUpClosedOn', 'is', null).execute();
  const all = [
    ...closed.map((row) => ({ ...row, closed: true })),
    ...open.map((row) => ({ ...row, closed: false })),
  ];
  return onlyVisible(scope, [...new Map(all.map((row) => [row.creatorId, row])).values()]);
}

/** Closes the creator's follow-ups that are due. Later ones stay open. */
export async function closeFollowUps(scope: WriteScope, creatorId: string): Promise<void> {
  await requireCreator(scope, creatorId);
  await scope.db
    .updateTable('notes')
    .set({ followUpClosedOn: scope.today })
    .where('creatorId', '=', creatorId)
    .where('followUp', '<=', scope.today)
    .where('followUpClosedOn', 'is', null)
    .execute();
}

/** Undoes today's `closeFollowUps`. */
export async function reopenFollowUps(scope: WriteScope, creatorId: string): Promise<void> {
  await requireCreator(scope, creatorId);
  await scope.db
    .updateTable('notes')
    .set({ followUpClosedOn: null })
    .where('creatorId', '=', creatorId)
    .where('followUpClosedOn', '=', scope.today)
    .execute();
}
