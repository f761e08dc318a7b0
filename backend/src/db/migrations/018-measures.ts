import type { Migration } from '../schema';

export const up: Migration = async (db) => {
  await db.schema.alterTable('targets').addColumn('days', 'integer').execute();
  await db.schema.alterTable('targets').addColumn('hours', 'integer').execute();
};
