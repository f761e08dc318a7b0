import type { Day } from '@agency/core/calendar/dates';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';

export interface WorkDone {
  /** Items of their morning lists that they marked done or snoozed. */
  handled: number;
  notesWritten: number;
  /** Of the active creators who are theirs now. */
  followUpsOverdue: number;
}

type Tally = { memberId: string | null; count: number }[];

function handledItems({ db, agency }: Scope, from: Day, through: Day): Promise<Tally> {
  return db
    .selectFrom('actionMarks')
    .select(({ fn }) => ['membershipId as memberId', fn.countAll<number>().as('count')])
    .where('agencyId', '=', agency.id)
    .where((row) => row.between('date', from, through))
    .where('status', '!=', 'open')
    .groupBy('membershipId')
    .execute();
}

function writtenNotes({ db, agency }: Scope, from: Day, through: Day): Promise<Tally> {
  return db
    .selectFrom('notes')
    .select(({ fn }) => ['authorId as memberId', fn.countAll<number>().as('count')])
    .where('agencyId', '=', agency.id)
    .where((row) => row.between('date', from, through))
    .groupBy('authorId')
    .execute();
}

async function overdueFollowUps(scope: Scope, on: Day): Promise<Tally> {
  const overdue = await scope.db
    .selectFrom('notes')
    .select(({ fn }) => ['creatorId', fn.countAll<number>().as('count')])
    .where('agencyId', '=', scope.agency.id)
    .where('followUp', '<', on)
    .where((row) => {
      const open = row('followUpClosedOn', 'is', null);
      return on < scope.today ? open.or('followUpClosedOn', '>', on) : open;
    })
    .groupBy('creatorId')
    .execute();
  if (overdue.length === 0) return [];
  const creators = await visibleCreators(scope)
    .select(['id', 'agentId'])
    .where('status', '=', 'active')
    .execute();
  const agents = new Map(creators.map(({ id, agentId }) => [id, agentId]));
  return overdue.map(({ creatorId, count }) => ({ memberId: agents.get(creatorId) ?? null, count }));
}

function sumFor(memberId: string, tally: Tally): number {
  return tally.reduce((sum, row) => (row.memberId === memberId ? sum + row.count : sum), 0);
}

/** What each member did from one day through another, and what was overdue on the last of them, or today. */
export async function workDone(
  scope: Scope,
  from: Day,
  through: Day,
): Promise<(memberId: string) => WorkDone> {
  const handled = await handledItems(scope, from, through);
  const written = await writtenNotes(scope, from, through);
  const overdue = await overdueFollowUps(scope, through < scope.today ? through : scope.today);
  return (memberId) => ({
    handled: sumFor(memberId, handled),
    notesWritten: sumFor(memberId, written),
    followUpsOverdue: sumFor(memberId, overdue),
  });
}
