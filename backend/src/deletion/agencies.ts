import { sql } from 'kysely';
import type { WriteScope } from '../access/scope';
import type { Services } from '../access/services';
import { MINUTE_MS } from '../clock';
import type { Database } from '../db/database';
import { deleteInTurns, wipeDeleted } from '../db/sqlite-erasing';
import type { ServerJob } from '../jobs/job';
import { pushEnded } from '../live/push';

/** The ways into an agency, besides its memberships and its invite code. */
const WAYS_IN = ['uploadKeys', 'portalConnections', 'portalAuthorizations', 'jobs'] as const;

/** Where an agency's names, addresses and writing are kept, besides its own row. */
const TABLES_OF_WORDS = [
  'creators',
  'managerMatches',
  'groupMatches',
  'morningLists',
  'threads',
  'messages',
  'notes',
  'recruits',
  'activity',
] as const;

type TableOfWords = (typeof TABLES_OF_WORDS)[number];

/** Wiping a table costs as much as all agencies keep in it, so those that this one does not use are spared. */
export async function tablesUsed({ db, agency }: WriteScope): Promise<TableOfWords[]> {
  const used: TableOfWords[] = [];
  for (const table of TABLES_OF_WORDS) {
    const first = sql`select 1 from ${sql.table(table)} where "agencyId" = ${agency.id} limit 1`;
    if ((await first.execute(db)).rows.length > 0) used.push(table);
  }
  return used;
}

/** Puts the agency out of everyone's reach in one short write. `removeAgency` then removes its rows. */
export async function closeAgency(scope: WriteScope): Promise<void> {
  const { db } = scope;
  const agencyId = scope.agency.id;
  await db.insertInto('deletions').values({ agencyId }).execute();
  // No typed code is as long as an id.
  await db.updateTable('agencies').set({ inviteCode: agencyId }).where('id', '=', agencyId).execute();
  for (const table of WAYS_IN) await db.deleteFrom(table).where('agencyId', '=', agencyId).execute();
  const members = await db
    .updateTable('memberships')
    .set({ status: 'left', userId: null })
    .where('agencyId', '=', agencyId)
    .returning('id')
    .execute();
  pushEnded(
    scope,
    members.map(({ id }) => id),
  );
}

export async function removeAgency(
  database: Database,
  agencyId: string,
  used: readonly TableOfWords[] = TABLES_OF_WORDS,
): Promise<void> {
  // SQLite has one writer, which a single long delete would keep from everyone else.
  if (database.kind === 'sqlite') await deleteInTurns(database, agencyId);
  // Every table's foreign key cascades from this row.
  await database.transact((db) => db.deleteFrom('agencies').where('id', '=', agencyId).execute(), agencyId);
  await wipeDeleted(database, ['agencies', ...used]);
}

/** Takes up the deletions that a stopped server left half done: all of them, or one owner's. */
export async function finishDeletions({ database }: Services, ownerId?: string): Promise<void> {
  const closed = await database.reader
    .selectFrom('deletions')
    .innerJoin('agencies', 'agencies.id', 'deletions.agencyId')
    .select(['agencyId', 'ownerId'])
    .execute();
  for (const agency of closed) {
    if (ownerId === undefined || agency.ownerId === ownerId) await removeAgency(database, agency.agencyId);
  }
}

export const deletionJob: ServerJob = {
  kind: 'finish-deletions',
  everyMs: 5 * MINUTE_MS,
  run: finishDeletions,
};
