import { agencyTable, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'pendingBatches')
    .addColumn('id', 'text', key)
    .addColumn('expiresAt', 'text', required)
    .execute();
};
