import type { Migration } from '../schema';

export const up: Migration = async (db) => {
  await db.schema.alterTable('creators').addColumn('portalGroup', 'text').execute();
};
