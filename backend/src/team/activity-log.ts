import { ACTIVITY_KINDS, type ActivityDetails } from '@agency/core/agency/activity';
import { TOPIC_OF, type ActivityEntry, type ActivityTopic } from '@agency/core/team/api';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import { memberNames } from '../agencies/members';

const PAGE_SIZE = 50;

export async function activityPage(
  scope: Scope,
  { topic, before = Number.MAX_SAFE_INTEGER }: { topic?: ActivityTopic; before?: number },
): Promise<{ entries: ActivityEntry[]; next: number | null }> {
  const kinds = ACTIVITY_KINDS.filter((kind) => topic === undefined || TOPIC_OF[kind] === topic);
  const rows = await scope.db
    .selectFrom('activity')
    .selectAll()
    .where('agencyId', '=', scope.agency.id)
    .where('kind', 'in', kinds)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, details: JSON.parse(row.details) as ActivityDetails }));
  const creators = await inBatches(
    page.flatMap(({ details }) => details.creatorId ?? []),
    (ids) => visibleCreators(scope).select(['id', 'handle']).where('id', 'in', ids).execute(),
  );
  const handles = new Map<string | undefined, string>(creators.flat().map(({ id, handle }) => [id, handle]));
  const named = await memberNames(scope);
  const entries = page.map(({ id, at, kind, actorId, details }) => ({
    ...{ id, at, kind, details },
    actor: named(actorId),
    member: named(details.memberId),
    handle: handles.get(details.creatorId) ?? null,
  }));
  return { entries, next: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
}
