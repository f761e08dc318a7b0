import { sql } from 'kysely';
import type { Migration } from '../schema';

/** Takes work out of PostgreSQL's large writes. No data changes. */
export const up: Migration = async (db, kind) => {
  if (kind !== 'postgres') return;
  // These rows already go with their creator, who goes with the agency. A second check costs as much as the row.
  for (const table of ['figures', 'targets', 'standings']) {
    await db.schema.alterTable(table).dropConstraint(`${table}_agencyId_fkey`).execute();
  }
  // Every import rewrites each creator's rows here. With room on a row's own page, that touches no index.
  for (const table of ['creators', 'figures', 'standings']) {
    await sql`alter table ${sql.table(table)} set (fillfactor = 50)`.execute(db);
  }
  // A preview is read once and deleted, so compressing it is wasted.
  await sql`alter table "previewFiles" alter column reports set storage external`.execute(db);
};
