import { addIndex, agencyTable, belongsTo, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'recruits')
    .addColumn('id', 'text', key)
    .addColumn('agentId', 'text', belongsTo('memberships'))
    .addColumn('name', 'text', required)
    .addColumn('handle', 'text', required)
    .addColumn('followers', 'integer', required)
    .addColumn('ageConfirmed', 'integer', required)
    .addColumn('noOtherAgency', 'integer', required)
    .addColumn('liveDaysLast30', 'integer', required)
    .addColumn('stage', 'text', required)
    .addColumn('eligibility', 'text')
    .addColumn('notes', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'recruits', 'agencyId');
  await addIndex(db, 'recruits', 'agentId');

  await agencyTable(db, 'eligibilityCriteria')
    .addColumn('criteria', 'text', required)
    .addPrimaryKeyConstraint('eligibilityCriteria_pkey', ['agencyId'])
    .execute();
};
