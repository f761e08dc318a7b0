import { addIndex, agencyTable, belongsTo, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'bonusRules')
    .addColumn('agentId', 'text', belongsTo('memberships'))
    .addColumn('fromMonth', 'text', required)
    .addColumn('type', 'text')
    .addColumn('value', 'text')
    .addColumn('threshold', 'bigint')
    .addColumn('currency', 'text', required)
    .addPrimaryKeyConstraint('bonusRules_pkey', ['agentId', 'fromMonth'])
    .execute();
  await addIndex(db, 'bonusRules', 'agencyId');
};
