import { sql } from 'kysely';
import { addUnique, agencyTable, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  const targets = db.schema.alterTable('targets');
  await targets.addColumn('days', 'integer').execute();
  await targets.addColumn('hours', 'integer').execute();
  for (const state of ['diamondsState', 'daysState', 'hoursState']) {
    await targets.addColumn(state, 'text', (column) => column.notNull().defaultTo('unset')).execute();
  }
  await sql`update targets set "diamondsState" = case carried when 1 then 'carried' else 'set' end`.execute(
    db,
  );
  await targets.dropColumn('carried').execute();

  const changes = db.schema.alterTable('targetChanges');
  await changes.renameColumn('diamonds', 'value').execute();
  await changes.addColumn('measure', 'text', (column) => column.notNull().defaultTo('diamonds')).execute();

  await agencyTable(db, 'targetSettings')
    .addPrimaryKeyConstraint('targetSettings_pkey', ['agencyId'])
    .addColumn('levels', 'text', required)
    .addColumn('standingRule', 'text', required)
    .addColumn('openingRules', 'text', required)
    .execute();

  await agencyTable(db, 'goals')
    .addColumn('month', 'text', required)
    .addColumn('agentId', 'text', (column) => column.references('memberships.id').onDelete('cascade'))
    .addColumn('diamonds', 'bigint', required)
    .execute();
  await addUnique(db, 'goals', 'agencyId', 'month', 'agentId');
};
