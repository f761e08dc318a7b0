import {
  addIndex,
  addUnique,
  agencyTable,
  key,
  refersTo,
  required,
  serialId,
  type Migration,
} from '../schema';

export const up: Migration = async (db, kind) => {
  await db.schema
    .createTable('agencies')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('portalStatus', 'text', required)
    .addColumn('lastSyncAt', 'text')
    .addColumn('figuresThrough', 'text')
    .addColumn('firstFiguresOn', 'text')
    .addColumn('tierFloors', 'text', required)
    .addColumn('carryTargets', 'integer', required)
    .addColumn('openMonth', 'text', required)
    .addColumn('rosterVersion', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'agencies', 'ownerId');

  await agencyTable(db, 'memberships')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', refersTo('users'))
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('joinedAt', 'text', required)
    .addColumn('endedAt', 'text')
    .execute();
  await addUnique(db, 'memberships', 'agencyId', 'userId');
  await addIndex(db, 'memberships', 'userId');

  await agencyTable(db, 'activity')
    .$call(serialId(kind))
    .addColumn('actorId', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'activity', 'agencyId', 'id');

  await db.schema
    .createTable('requestKeys')
    .addColumn('key', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('agencyId', 'text', (column) => column.references('agencies.id').onDelete('cascade'))
    .addColumn('result', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('agencyId', 'text', (column) => column.references('agencies.id').onDelete('cascade'))
    .addColumn('dueAt', 'text', required)
    .addColumn('heldUntil', 'text')
    .addColumn('failures', 'integer', required)
    .addColumn('skipped', 'integer', required)
    .execute();
  await addIndex(db, 'jobs', 'agencyId', 'kind');
};
