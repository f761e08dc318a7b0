import { addIndex, agencyTable, belongsTo, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'morningLists')
    .addColumn('membershipId', 'text', belongsTo('memberships'))
    .addColumn('basis', 'text', required)
    .addColumn('list', 'text', required)
    .addPrimaryKeyConstraint('morningLists_pkey', ['membershipId'])
    .execute();
  await addIndex(db, 'morningLists', 'agencyId');

  await agencyTable(db, 'actionMarks')
    .addColumn('membershipId', 'text', belongsTo('memberships'))
    .addColumn('date', 'text', required)
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('status', 'text', required)
    .addColumn('milestoneDue', 'text')
    .addPrimaryKeyConstraint('actionMarks_pkey', ['membershipId', 'date', 'creatorId'])
    .execute();
  await addIndex(db, 'actionMarks', 'agencyId', 'date');
  await addIndex(db, 'actionMarks', 'creatorId');

  await agencyTable(db, 'milestoneCriteria')
    .addColumn('since', 'text', required)
    .addColumn('criteria', 'text', required)
    .addPrimaryKeyConstraint('milestoneCriteria_pkey', ['agencyId', 'since'])
    .execute();

  await agencyTable(db, 'finishedSetups')
    .addPrimaryKeyConstraint('finishedSetups_pkey', ['agencyId'])
    .execute();

  await db.schema
    .createTable('devices')
    .addColumn('token', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('platform', 'text', required)
    .addColumn('registeredAt', 'text', required)
    .execute();
  await addIndex(db, 'devices', 'userId');
};
