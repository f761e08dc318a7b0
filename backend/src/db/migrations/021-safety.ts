import { sql } from 'kysely';
import { addIndex, agencyTable, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await db.schema.alterTable('users').addColumn('mailFailedAt', 'text').execute();
  await db.schema.alterTable('users').addColumn('passwordDroppedAt', 'text').execute();
  await addIndex(db, 'mailLinks', 'email');
  await addIndex(db, 'requestKeys', 'agencyId');

  await agencyTable(db, 'deletions').addPrimaryKeyConstraint('deletions_pkey', ['agencyId']).execute();

  // The last sweep tells what time it was before this start, whatever the clock says now.
  await sql`insert into installation (key, value)
    select 'steadyTime', "dueAt" from jobs where kind = 'sweep'`.execute(db);
};
