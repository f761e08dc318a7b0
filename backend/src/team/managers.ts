import type { Manager } from '@agency/core/team/api';
import { managerKey, suggestAgent } from '@agency/core/team/assignment';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import { notFound } from '../refusal';
import { moveCreators } from './assignments';
import { listMembers, requireAssignees } from '../agencies/members';

type ManagerColumn = Map<string, Pick<Manager, 'name' | 'creatorCount' | 'waitingIds'>>;

/** The managers that the export gives active creators, by key. */
async function readManagerColumn(scope: Scope): Promise<ManagerColumn> {
  const creators = await visibleCreators(scope)
    .select(['id', 'manager', 'everAssigned'])
    .where('status', '=', 'active')
    .where('manager', 'is not', null)
    .orderBy('manager')
    .$narrowType<{ manager: string }>()
    .execute();
  const column: ManagerColumn = new Map();
  for (const { id, manager, everAssigned } of creators) {
    const key = managerKey(manager);
    const entry = column.get(key) ?? { name: manager, creatorCount: 0, waitingIds: [] };
    entry.creatorCount += 1;
    if (!everAssigned) entry.waitingIds.push(id);
    column.set(key, entry);
  }
  return column;
}

async function confirmedMatches({ db, agency }: Scope): Promise<Map<string, string>> {
  const rows = await db.selectFrom('managerMatches').selectAll().where('agencyId', '=', agency.id).execute();
  return new Map(rows.map((row) => [row.managerKey, row.agentId]));
}

export async function listManagers(scope: Scope): Promise<Manager[]> {
  const matches = await confirmedMatches(scope);
  const members = (await listMembers(scope)).flatMap(({ id, status, email, displayName }) =>
    status === 'active' && email !== null && displayName !== null ? [{ id, email, displayName }] : [],
  );
  return [...(await readManagerColumn(scope))]
    .map(([key, entry]) => ({
      ...entry,
      agentId: matches.get(key) ?? null,
      suggestedAgentId: suggestAgent(entry.name, members),
    }))
    .sort((a, b) => b.creatorCount - a.creatorCount);
}

/** Gives those of these creators who were never assigned to their manager's confirmed agent. */
export async function assignByManager(
  scope: WriteScope,
  creatorIds: readonly string[],
  batchId?: string,
): Promise<number> {
  const matches = await confirmedMatches(scope);
  if (matches.size === 0 || creatorIds.length === 0) return 0;
  const offered = new Set(creatorIds);
  const moves = [...(await readManagerColumn(scope))].flatMap(([key, { waitingIds }]) => {
    const toId = matches.get(key);
    if (toId === undefined) return [];
    return waitingIds.filter((id) => offered.has(id)).map((creatorId) => ({ creatorId, fromId: null, toId }));
  });
  await moveCreators(scope, moves, 'manager_match', batchId);
  return moves.length;
}

/** Returns how many waiting creators the matches assigned. Clearing a match moves nobody. */
export async function matchManagers(
  scope: WriteScope,
  matches: readonly Pick<Manager, 'name' | 'agentId'>[],
): Promise<number> {
  const { db, agency } = scope;
  const wanted = new Map(matches.map(({ name, agentId }) => [managerKey(name), agentId]));
  await requireAssignees(scope, [...wanted.values()]);
  const column = await readManagerColumn(scope);
  const waitingIds = [...wanted.keys()].flatMap((key) => (column.get(key) ?? notFound()).waitingIds);

  await inBatches([...wanted.keys()], (keys) =>
    db
      .deleteFrom('managerMatches')
      .where('agencyId', '=', agency.id)
      .where('managerKey', 'in', keys)
      .execute(),
  );
  const rows = [...wanted].flatMap(([key, agentId]) =>
    agentId === null ? [] : [{ agencyId: agency.id, managerKey: key, agentId }],
  );
  await putRows(db, 'managerMatches', rows);
  return assignByManager(scope, waitingIds);
}
