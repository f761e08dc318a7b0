import { addIndex, agencyTable, belongsTo, required, serialId, type Migration } from '../schema';

export const up: Migration = async (db, kind) => {
  await agencyTable(db, 'assignmentChanges')
    .$call(serialId(kind))
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('fromId', 'text')
    .addColumn('toId', 'text')
    .addColumn('cause', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await addIndex(db, 'assignmentChanges', 'creatorId', 'id');
  await addIndex(db, 'assignmentChanges', 'agencyId', 'cause');

  await agencyTable(db, 'managerMatches')
    .addColumn('managerKey', 'text', required)
    .addColumn('agentId', 'text', belongsTo('memberships'))
    .addPrimaryKeyConstraint('managerMatches_pkey', ['agencyId', 'managerKey'])
    .execute();
  await addIndex(db, 'managerMatches', 'agentId');
};
