import { addIndex, addUnique, agencyTable, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'portalConnections')
    .addColumn('id', 'text', key)
    .addColumn('tokens', 'text', required)
    .addColumn('problem', 'text')
    .addColumn('failures', 'integer', required)
    .addColumn('fullPullAt', 'text')
    .addColumn('refreshAt', 'text')
    .execute();
  await addUnique(db, 'portalConnections', 'agencyId');

  await agencyTable(db, 'portalAuthorizations')
    .addColumn('state', 'text', key)
    .addColumn('verifier', 'text', required)
    .addColumn('returnUrl', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'portalAuthorizations', 'agencyId');

  await agencyTable(db, 'uploadKeys')
    .addColumn('hash', 'text', key)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text')
    .addColumn('refusal', 'text')
    .execute();
  await addUnique(db, 'uploadKeys', 'agencyId');
};
