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
function isAfterEnd({ agency, now }: WriteScope, month: Month, instant: string): boolean {
  return instant <= now.toISOString() && monthOf(dayInZone(new Date(instant), agency.timeZone)) > month;
}

/** Credits a closed month as if the moves of later months had not been made. Returns who gets creators back. */
async function creditAsAtEnd(scope: WriteScope, month: Month): Promise<Set<string | null>> {
  const agencyId = scope.agency.id;
  const changes = await scope.db
    .selectFrom('assignmentChanges')
    .select(['creatorId', 'fromId', 'month as madeIn'])
    .where('agencyId', '=', agencyId)
    .where('month', '>=', month)
    .orderBy('id')
    .execute();
  const atEnd = new Map<string, string | null>();
  for (const { creatorId, fromId, madeIn } of changes) {
    if (madeIn === month) atEnd.delete(creatorId);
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
    .returning(['agentId', 'closedAt'])
    .execute();
  const firstClosedAt = earlier[0]?.closedAt;
  if (firstClosedAt && isAfterEnd(scope, ended, firstClosedAt)) {
    // It had closed rightly, and a clock that fell behind reopened it. What happened after its end stays out.
    const credited = await creditAsAtEnd(scope, ended);
    for (const { id } of members.filter(({ joinedAt, endedAt }) =>
      isAfterEnd(scope, ended, endedAt ?? joinedAt),
    )) {
      if (earlier.some(({ agentId }) => agentId === id)) team.add(id);
      else team.delete(id);
      if (credited.has(id)) await dropLastStatement(scope, id, ended);
    }
  } else {
    // If it had closed too early, the moves made since then were made in it after all.
    await db
      .updateTable('assignmentChanges')
      .set({ month: ended })
      .where('agencyId', '=', agency.id)
      .where('month', '>', ended)
      .execute();
  }
  await putRows(
    db,
    'closedTeams',
    [...team].map((agentId) => ({
      agencyId: agency.id,
      month: ended,
      agentId,
      closedAt: scope.now.toISOString(),
    })),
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
