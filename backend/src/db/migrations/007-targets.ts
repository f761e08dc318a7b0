import { addIndex, agencyTable, belongsTo, required, serialId, type Migration } from '../schema';

export const up: Migration = async (db, kind) => {
  await agencyTable(db, 'targetChanges')
    .$call(serialId(kind))
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('month', 'text', required)
    .addColumn('was', 'bigint')
    .addColumn('wasState', 'text', required)
    .addColumn('diamonds', 'bigint')
    .addColumn('cause', 'text', required)
    .addColumn('batchId', 'text')
    .addColumn('actorId', 'text')
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'targetChanges', 'creatorId', 'id');
  await addIndex(db, 'targetChanges', 'agencyId', 'batchId');
};
