import type { Agency } from '@agency/core/agency/api';
import type { Edits } from '@agency/core/contract/edits';
import type { Cover } from '@agency/core/team/api';
import { coversToday } from '../access/covers';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { touchRoster } from '../agencies/agencies';
import { requireAgent } from '../agencies/members';
import { acceptedEdits } from '../edits';
import { OWNER_ONLY, pushChange, pushOwnScopeChange } from '../live/push';
import { refuse } from '../refusal';

/** The absent agents for whom this one covers today. */
export function coveredBy(scope: Scope, coverId: string): Promise<NonNullable<Agency['covering']>> {
  return coversToday(scope)
    .innerJoin('memberships', 'memberships.id', 'covers.agentId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['agentId', 'displayName', 'through'])
    .where('coverId', '=', coverId)
    .orderBy('agentId')
    .execute();
}

/** By absent agent, the covers that are in force or still to begin. */
export async function openCovers({ db, agency, today }: Scope): Promise<Map<string, Cover>> {
  const rows = await db
    .selectFrom('covers')
    .select(['agentId', 'coverId', 'from', 'through'])
    .where('agencyId', '=', agency.id)
    .where('through', '>=', today)
    .execute();
  return new Map(rows.map(({ agentId, ...cover }) => [agentId, cover]));
}

/** Replaces or ends an agent's cover, and tells whoever gains or loses the creators by it today. */
async function putCover(scope: WriteScope, agentId: string, cover: Cover | null): Promise<void> {
  const coveringToday = async (): Promise<string | null> =>
    (await coversToday(scope).select('coverId').where('agentId', '=', agentId).executeTakeFirst())?.coverId ??
    null;
  const before = await coveringToday();
  await scope.db.deleteFrom('covers').where('agentId', '=', agentId).execute();
  if (cover)
    await scope.db
      .insertInto('covers')
      .values({ ...cover, agencyId: scope.agency.id, agentId })
      .execute();
  const after = await coveringToday();
  if (before === after) pushChange(scope, ['agency'], { memberIds: after ? [after] : [] });
  else {
    await pushOwnScopeChange(scope, [before, after]);
    await touchRoster(scope, OWNER_ONLY);
  }
  pushChange(scope, ['team'], OWNER_ONLY);
}

export async function setCover(
  scope: WriteScope,
  agentId: string,
  edited: Cover & Edits<Cover>,
): Promise<void> {
  await requireAgent(scope, agentId, 'active');
  const cover = acceptedEdits(edited, (await openCovers(scope)).get(agentId) ?? {});
  await requireAgent(scope, cover.coverId, 'active');
  if (cover.coverId === agentId) refuse('invalid_request', 'An agent cannot cover for themselves');
  if (cover.through < scope.today) return endCover(scope, agentId);
  await putCover(scope, agentId, cover);
  await logActivity(scope, 'cover_set', { memberId: agentId, cover });
}

export async function endCover(scope: WriteScope, agentId: string): Promise<void> {
  await requireAgent(scope, agentId);
  const wasOpen = (await openCovers(scope)).has(agentId);
  await putCover(scope, agentId, null);
  if (wasOpen) await logActivity(scope, 'cover_ended', { memberId: agentId });
}

/** Cover ends when either agent goes. */
export async function endCoversOf(scope: WriteScope, memberId: string): Promise<void> {
  const covers = await scope.db
    .selectFrom('covers')
    .select('agentId')
    .where((row) => row.or({ agentId: memberId, coverId: memberId }))
    .execute();
  for (const { agentId } of covers) await putCover(scope, agentId, null);
}
