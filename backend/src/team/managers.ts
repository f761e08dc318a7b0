import { portalKey, suggestAgent } from '@agency/core/team/portal-matches';
import type { PortalName, PortalNames } from '@agency/core/team/assignments-api';
import { visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { listMembers, requireAssignees } from '../agencies/members';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import type { CreatorRow } from '../db/tables/figures';
import { OWNER_ONLY, pushChange } from '../live/push';
import { notFound } from '../refusal';
import { moveCreators } from './moves';

/** The export's two columns that can be matched to agents, with the tables of their matches. */
const TABLE_OF = { manager: 'managerMatches', portalGroup: 'groupMatches' } as const;
type Column = keyof typeof TABLE_OF;

type Placed = Pick<
  CreatorRow,
  'id' | 'handle' | 'displayName' | 'agentId' | 'everAssigned' | 'status' | Column
>;
type Choice = Pick<PortalName, 'name' | 'agentId'>;

function placedCreators(scope: Scope): Promise<Placed[]> {
  return visibleCreators(scope)
    .select(['id', 'handle', 'displayName', 'agentId', 'everAssigned', 'status', 'manager', 'portalGroup'])
    .execute();
}

function waitingIds(creators: readonly Placed[], status: Placed['status']): string[] {
  return creators.flatMap((creator) =>
    !creator.everAssigned && creator.status === status ? creator.id : [],
  );
}

/** The creators under each name in a column, by its key. */
function namesIn(
  creators: readonly Placed[],
  column: Column,
): Map<string, { name: string; creators: Placed[] }> {
  const names = new Map<string, { name: string; creators: Placed[] }>();
  for (const creator of creators) {
    const name = creator[column];
    if (name === null) continue;
    const key = portalKey(name);
    const entry = names.get(key) ?? { name, creators: [] };
    if (name < entry.name) entry.name = name;
    entry.creators.push(creator);
    names.set(key, entry);
  }
  return names;
}

async function matchesIn({ db, agency }: Scope, column: Column): Promise<Map<string, string>> {
  const rows = await db.selectFrom(TABLE_OF[column]).selectAll().where('agencyId', '=', agency.id).execute();
  return new Map(rows.map((row) => [row.nameKey, row.agentId]));
}

/** The creators whom a match leads to an agent. A manager's match wins over their group's. */
export async function matchedCreators(
  scope: Scope,
): Promise<{ creator: Placed; toId: string; name: string }[]> {
  const matches = {
    manager: await matchesIn(scope, 'manager'),
    portalGroup: await matchesIn(scope, 'portalGroup'),
  };
  if (matches.manager.size + matches.portalGroup.size === 0) return [];
  return (await placedCreators(scope)).flatMap((creator) => {
    for (const column of ['manager', 'portalGroup'] as const) {
      const name = creator[column];
      const toId = name && matches[column].get(portalKey(name));
      if (toId) return { creator, toId, name };
    }
    return [];
  });
}

export async function listPortalNames(scope: Scope): Promise<PortalNames> {
  const members = (await listMembers(scope)).flatMap(({ id, status, email, displayName }) =>
    status === 'active' && email !== null && displayName !== null ? [{ id, email, displayName }] : [],
  );
  const everyone = await placedCreators(scope);
  const groups = namesIn(everyone, 'portalGroup');
  const groupOf = new Map(
    [...groups.values()].flatMap(({ name, creators }) => creators.map(({ id }) => [id, name])),
  );

  async function describe(column: Column): Promise<PortalNames['managers']> {
    const matches = await matchesIn(scope, column);
    return [...namesIn(everyone, column)]
      .map(([key, { name, creators }]) => ({
        name,
        creatorCount: creators.filter(({ status }) => status === 'active').length,
        waitingIds: waitingIds(creators, 'active'),
        waitingLeaverIds: waitingIds(creators, 'left'),
        agentId: matches.get(key) ?? null,
        suggestedAgentId: suggestAgent(name, members),
        groups: [...new Set(creators.flatMap(({ id }) => groupOf.get(id) ?? []))].sort(),
      }))
      .filter(({ creatorCount }) => creatorCount > 0)
      .sort((a, b) => b.creatorCount - a.creatorCount || (a.name < b.name ? -1 : 1));
  }

  return {
    managers: await describe('manager'),
    groups: (await describe('portalGroup')).map(({ groups: _itself, ...group }) => group),
  };
}

/**
 * Gives those of these creators who were never assigned to the agent of their manager or group, and counts the
 * active ones. Leavers go too, since their diamonds are that agent's.
 */
export async function assignByManager(
  scope: WriteScope,
  creatorIds: readonly string[],
  batchId?: string,
): Promise<number> {
  if (creatorIds.length === 0) return 0;
  const offered = new Set(creatorIds);
  const waiting = (await matchedCreators(scope)).filter(
    ({ creator }) => !creator.everAssigned && offered.has(creator.id),
  );
  const moves = waiting.map(({ creator, toId }) => ({ creatorId: creator.id, fromId: null, toId }));
  await moveCreators(scope, moves, 'manager_match', batchId);
  return waiting.filter(({ creator }) => creator.status === 'active').length;
}

/** Returns the creators under the chosen names. */
async function storeMatches(
  scope: WriteScope,
  everyone: readonly Placed[],
  column: Column,
  choices: readonly Choice[],
): Promise<Placed[]> {
  const { db, agency } = scope;
  const wanted = new Map(choices.map(({ name, agentId }) => [portalKey(name), agentId]));
  await requireAssignees(scope, [...wanted.values()]);
  const names = namesIn(everyone, column);
  const creators = [...wanted.keys()].flatMap((key) => (names.get(key) ?? notFound()).creators);
  await inBatches([...wanted.keys()], (keys) =>
    db.deleteFrom(TABLE_OF[column]).where('agencyId', '=', agency.id).where('nameKey', 'in', keys).execute(),
  );
  const rows = [...wanted].flatMap(([nameKey, agentId]) =>
    agentId === null ? [] : { agencyId: agency.id, nameKey, agentId },
  );
  await putRows(db, TABLE_OF[column], rows);
  return creators;
}

/** Returns how many waiting creators the matches assigned. Clearing a match unassigns nobody. */
export async function matchPortalNames(
  scope: WriteScope,
  managers: readonly Choice[],
  groups: readonly Choice[],
): Promise<number> {
  const everyone = await placedCreators(scope);
  const named = [
    ...(await storeMatches(scope, everyone, 'manager', managers)),
    ...(await storeMatches(scope, everyone, 'portalGroup', groups)),
  ];
  pushChange(scope, ['team'], OWNER_ONLY);
  return assignByManager(
    scope,
    named.map(({ id }) => id),
  );
}

export async function endMatchesOf({ db }: WriteScope, agentId: string): Promise<void> {
  for (const table of Object.values(TABLE_OF))
    await db.deleteFrom(table).where('agentId', '=', agentId).execute();
}
