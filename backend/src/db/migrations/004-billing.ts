import { addIndex, agencyTable, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'subscriptions')
    .addColumn('store', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('boughtAt', 'text', (column) => column.notNull().defaultTo('1970-01-01T00:00:00.000Z'))
    .addColumn('sandbox', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('status', 'text', required)
    .addColumn('seats', 'integer', required)
    .addColumn('seatsPending', 'integer')
    .addColumn('periodEnd', 'text', required)
    .addColumn('renews', 'integer', required)
    .addPrimaryKeyConstraint('subscriptions_pkey', ['agencyId'])
    .execute();

  await agencyTable(db, 'purchaseClaims')
    .addColumn('store', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('retired', 'integer', required)
    .addPrimaryKeyConstraint('purchaseClaims_pkey', ['store', 'reference'])
    .execute();
  await addIndex(db, 'purchaseClaims', 'agencyId');
};
