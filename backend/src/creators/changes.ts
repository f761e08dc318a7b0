import type { Scope, WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import { BATCH_SIZE } from '../db/batches';

/** How many of an agency's latest changes are remembered. A device that is further behind gets the whole roster. */
const KEPT_CHANGES = 100;

async function rosterVersion({ db, agency }: Scope): Promise<number> {
  const query = db.selectFrom('agencies').select('rosterVersion').where('id', '=', agency.id);
  return (await query.executeTakeFirstOrThrow()).rosterVersion;
}

/**
 * `touchRoster` for a change that shows in these creators' rows alone, such as of their targets or agents.
 * Devices then fetch only those rows, apart from an agent whose scope has changed.
 */
export async function touchCreators(scope: WriteScope, creatorIds: readonly string[]): Promise<void> {
  if (creatorIds.length === 0) return;
  if (creatorIds.length > BATCH_SIZE) return touchRoster(scope);
  const { db } = scope;
  const agencyId = scope.agency.id;
  const fromVersion = await rosterVersion(scope);
  await touchRoster(scope, { creatorIds });
  const toVersion = await rosterVersion(scope);
  await db
    .insertInto('rosterChanges')
    .values({ agencyId, fromVersion, toVersion, creatorIds: JSON.stringify(creatorIds) })
    .execute();
  const kept = db.selectFrom('rosterChanges').select('id').where('agencyId', '=', agencyId);
  await db
    .deleteFrom('rosterChanges')
    .where('agencyId', '=', agencyId)
    .where('id', 'not in', kept.orderBy('id', 'desc').limit(KEPT_CHANGES))
    .execute();
}

/** The creators whose rows have changed since a version of the roster; `null` when anyone's may have. */
export async function changedSince({ db, agency }: Scope, version: number): Promise<string[] | null> {
  const changes = await db
    .selectFrom('rosterChanges')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .orderBy('id')
    .execute();
  const ids: string[] = [];
  let reached = version;
  for (const { fromVersion, toVersion, creatorIds } of changes) {
    if (fromVersion !== reached || reached === agency.rosterVersion) continue;
    ids.push(...(JSON.parse(creatorIds) as string[]));
    reached = toVersion;
  }
  return reached === agency.rosterVersion ? [...new Set(ids)] : null;
}
