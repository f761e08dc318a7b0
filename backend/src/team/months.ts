import { addMonths, lastDayOf, type Month } from '@agency/core/calendar/dates';
import type { WriteScope } from '../access/scope';
import { agentsOfMonth, listMembers } from '../agencies/members';
import { keepStatement } from '../bonus/statements';
import { putRows } from '../db/put-rows';
import { OWNER_ONLY, pushChange } from '../live/push';
import { moveCreators, movesOf, undoMoves } from './moves';
import { scheduledFor } from './scheduled-moves';

function batchOf(month: Month): string {
  return `scheduled ${month}`;
}

/** Records the agents that a month ended with, and makes the moves that waited for the next. */
export async function closeTeam(scope: WriteScope, ended: Month): Promise<void> {
  const agents = await agentsOfMonth(scope, scope.month);
  await putRows(
    scope.db,
    'closedTeams',
    [...agents].map((agentId) => ({ agencyId: scope.agency.id, month: ended, agentId })),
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

/** Takes `closeTeam` back. It runs while the month's closed assignments still exist. */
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
  await db
    .deleteFrom('closedTeams')
    .where((row) => row.and({ agencyId: agency.id, month: reopened }))
    .execute();

  await undoMoves(scope, batchOf(later));
  // "From next month" was meant from the month that is next after all.
  await db
    .updateTable('scheduledMoves')
    .set({ month: later })
    .where('agencyId', '=', agency.id)
    .where('month', '>', later)
    .execute();
  pushChange(scope, ['team'], OWNER_ONLY);
}
