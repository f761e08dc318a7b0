import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../db/tables/all';
import type { Scope } from './scope';

type CoversQuery = SelectQueryBuilder<Omit<Tables, 'creators'>, 'covers', object>;

/** The agency's covers that are in force. Both dates count, in the agency's zone. */
export function coversToday({ db, agency, today }: Pick<Scope, 'db' | 'agency' | 'today'>): CoversQuery {
  return db
    .selectFrom('covers')
    .where('covers.agencyId', '=', agency.id)
    .where('covers.from', '<=', today)
    .where('covers.through', '>=', today);
}

/** Everyone but the owner who may see these agents' creators today. */
export async function withTheirCover(
  scope: Scope,
  agentIds: Iterable<string | null>,
): Promise<Set<string | null>> {
  const agents = new Set(agentIds);
  const covers = await coversToday(scope).selectAll().execute();
  return new Set([...agents, ...covers.flatMap((cover) => (agents.has(cover.agentId) ? cover.coverId : []))]);
}
