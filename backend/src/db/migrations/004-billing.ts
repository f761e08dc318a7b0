import { addUnique, agencyTable, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'subscriptions')
    .addColumn('store', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('seats', 'integer', required)
    .addColumn('seatsPending', 'integer')
    .addColumn('periodEnd', 'text', required)
    .addColumn('renews', 'integer', required)
    .addPrimaryKeyConstraint('subscriptions_pkey', ['agencyId'])
    .execute();
  await addUnique(db, 'subscriptions', 'store', 'reference');
};
