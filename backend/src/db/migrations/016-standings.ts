import { sql } from 'kysely';
import { addIndex, agencyTable, belongsTo, required, serialId, type Migration } from '../schema';

/** Standings come to hold figures alone. They start empty, and the server works them out again by itself. */
export const up: Migration = async (db, kind) => {
  await db.schema.dropTable('standings').execute();
  await db.schema
    .createTable('standings')
    .addColumn('agencyId', 'text', required)
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('month', 'text', required)
    .addPrimaryKeyConstraint('standings_pkey', ['creatorId', 'month'])
    .addColumn('figuresThrough', 'text')
    .addColumn('finishedThrough', 'text')
    .addColumn('newSince', 'text')
    .addColumn('diamonds', 'bigint')
    .addColumn('diamondsAtClose', 'bigint')
    .addColumn('liveMinutes', 'bigint')
    .addColumn('minutesAtClose', 'bigint')
    .addColumn('minutesThrough', 'text')
    .addColumn('minutesFinishedThrough', 'text')
    .addColumn('liveDays', 'integer')
    .addColumn('openDays', 'integer')
    .addColumn('quietDays', 'integer')
    .addColumn('quietThrough', 'text')
    .addColumn('recentDaily', 'bigint')
    .addColumn('lastMonthDiamonds', 'bigint')
    .addColumn('statedTier', 'text')
    .addColumn('tierMove', 'text')
    .addColumn('curve', 'text', required)
    .execute();
  await addIndex(db, 'standings', 'agencyId', 'month');
  // Every import rewrites these rows. With room on a row's own page, that touches no index.
  if (kind === 'postgres') await sql`alter table standings set (fillfactor = 50)`.execute(db);

  await agencyTable(db, 'standingRules')
    .addPrimaryKeyConstraint('standingRules_pkey', ['agencyId'])
    .addColumn('version', 'integer', required)
    .addColumn('rebuiltThrough', 'text')
    .execute();

  await agencyTable(db, 'rosterChanges')
    .$call(serialId(kind))
    .addColumn('fromVersion', 'bigint', required)
    .addColumn('toVersion', 'bigint', required)
    .addColumn('creatorIds', 'text', required)
    .execute();
  await addIndex(db, 'rosterChanges', 'agencyId', 'id');

  await db.schema
    .createTable('closedRosters')
    .addColumn('agencyId', 'text', required)
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('month', 'text', required)
    .addPrimaryKeyConstraint('closedRosters_pkey', ['creatorId', 'month'])
    .addColumn('status', 'text', required)
    .addColumn('joinedOn', 'text')
    .execute();
  await addIndex(db, 'closedRosters', 'agencyId', 'month');

  await agencyTable(db, 'closedTierFloors')
    .addColumn('month', 'text', required)
    .addPrimaryKeyConstraint('closedTierFloors_pkey', ['agencyId', 'month'])
    .addColumn('floors', 'text', required)
    .execute();
  // The months that are already closed keep the tiers that they show now.
  await sql`insert into "closedTierFloors" ("agencyId", month, floors)
    select id, '2000-01', "tierFloors" from agencies`.execute(db);
};
