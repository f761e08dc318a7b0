import { addMonths, lastDayOf, monthOf, type Month } from '@agency/core/calendar/dates';
import type { WriteScope } from '../access/scope';
import { agentsOfMonth, listMembers } from '../agencies/members';
import { dropLastStatement, keepStatement } from '../bonus/statements';
import { dayInZone } from '../clock';
import { putRows } from '../db/put-rows';
import { deleteMonthlyRows } from '../figures/monthly-rows';
import { OWNER_ONLY, pushChange } from '../live/push';
import { moveCreators, movesOf, undoMoves } from './moves';
import { scheduledFor } from './scheduled-moves';

function batchOf(month: Month): string {
  return `scheduled ${month}`;
}

/** Whether an instant lies between a month's end and now. One that lies ahead was noted under a wrong clock. */
function happenedAfter({ agency, now }: WriteScope, month: Month): (instant: string) => boolean {
  // The moves of one batch share their instant, and working in a zone is slow.
  const months = new Map<string, Month>();
  return (instant) => {
    if (instant < lastDayOf(month) || instant > now.toISOString()) return false;
    const itsMonth = months.get(instant) ?? monthOf(dayInZone(new Date(instant), agency.timeZone));
    months.set(instant, itsMonth);
    return itsMonth > month;
  };
}

/** Credits a closed month as if the moves after its end had not been made. Returns who gets creators back. */
async function creditAsAtEnd(
  scope: WriteScope,
  month: Month,
  isLater: (instant: string) => boolean,
): Promise<Set<string | null>> {
  const agencyId = scope.agency.id;
  const changes = await scope.db
    .selectFrom('assignmentChanges')
    .select(['creatorId', 'fromId', 'at'])
    .where('agencyId', '=', agencyId)
    .orderBy('id')
    .execute();
  const atEnd = new Map<string, string | null>();
  for (const { creatorId, fromId, at } of changes) {
    if (!isLater(at)) atEnd.delete(creatorId);
    else if (!atEnd.has(creatorId)) atEnd.set(creatorId, fromId);
  }
  await deleteMonthlyRows(scope, 'closedAssignments', month, [...atEnd.keys()]);
  const rows = [...atEnd].flatMap(([creatorId, agentId]) =>
    agentId ? { agencyId, creatorId, month, agentId } : [],
  );
  await putRows(scope.db, 'closedAssignments', rows);
  return new Set(atEnd.values());
}

/** Records the agents that a month ended with, and makes the moves that waited for the next. */
export async function closeTeam(scope: WriteScope, ended: Month): Promise<void> {
  const { db, agency } = scope;
  const members = await listMembers(scope);
  const team = await agentsOfMonth(scope, scope.month);
  const earlier = await db
    .deleteFrom('closedTeams')
    .where((row) => row.and({ agencyId: agency.id, month: ended }))
    .returning('agentId')
    .execute();
  // It has closed before, and a clock that fell behind may have reopened it. What happened after its end stays out.
  if (earlier.length > 0) {
    const isLater = happenedAfter(scope, ended);
    const credited = await creditAsAtEnd(scope, ended, isLater);
    for (const { id } of members.filter(({ joinedAt, endedAt }) => isLater(endedAt ?? joinedAt))) {
      if (earlier.some(({ agentId }) => agentId === id)) team.add(id);
      else team.delete(id);
      if (credited.has(id)) await dropLastStatement(scope, id, ended);
    }
  }
  await putRows(
    db,
    'closedTeams',
    [...team].map((agentId) => ({ agencyId: agency.id, month: ended, agentId })),
  );
  const begun = addMonths(ended, 1);
  await moveCreators(
    scope,
    await movesOf(scope, await scheduledFor(scope, begun)),
    'scheduled',
    batchOf(begun),
  );
  pushChange(scope, ['team'], OWNER_ONLY);
}

/** Takes `closeTeam` back, bar its list of agents. It runs while the month's closed assignments still exist. */
export async function reopenTeam(scope: WriteScope, reopened: Month): Promise<void> {
  const { db, agency } = scope;
  const later = addMonths(reopened, 1);
  const whileClosed = { ...scope, month: later };

  // Whoever went in the later month turns out to have gone during this one.
  const day = scope.today < lastDayOf(reopened) ? scope.today : lastDayOf(reopened);
  const misdated = await db
    .deleteFrom('statements')
    .where((row) => row.and({ agencyId: agency.id, month: later }))
    .returning('agentId')
    .execute();
  const team = await agentsOfMonth(whileClosed, reopened);
  for (const { id, status } of await listMembers(scope)) {
    const went = status !== 'active' || misdated.some(({ agentId }) => agentId === id);
    if (went && team.has(id)) await keepStatement(whileClosed, id, reopened, day);
  }

  await undoMoves(scope, batchOf(later));
  pushChange(scope, ['team'], OWNER_ONLY);
}
