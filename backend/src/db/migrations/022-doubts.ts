import { addIndex, agencyTable, belongsTo, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'doubts')
    .addColumn('creatorId', 'text', (column) => belongsTo('creators')(column).primaryKey())
    .addColumn('importId', 'text', belongsTo('imports'))
    .addColumn('doubt', 'text')
    .execute();
  await addIndex(db, 'doubts', 'agencyId');
};
