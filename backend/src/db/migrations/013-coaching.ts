import { addIndex, addUnique, agencyTable, belongsTo, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'notes')
    .addColumn('id', 'text', key)
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('authorId', 'text', belongsTo('memberships'))
    .addColumn('clientId', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('topics', 'text', required)
    .addColumn('actions', 'text', required)
    .addColumn('followUp', 'text')
    .addColumn('followUpClosedOn', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'notes', 'creatorId');
  await addUnique(db, 'notes', 'authorId', 'clientId', 'creatorId');
  await addIndex(db, 'notes', 'agencyId', 'followUpClosedOn', 'followUp');
};
