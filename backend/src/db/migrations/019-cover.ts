import { addIndex, agencyTable, belongsTo, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  const addNumber = (table: string, name: string): Promise<void> =>
    db.schema
      .alterTable(table)
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  await addNumber('memberships', 'deputy');
  await addNumber('memberships', 'scopeVersion');
  await addNumber('assignmentChanges', 'isFirst');
  await db.schema.alterTable('assignmentChanges').addColumn('batchId', 'text').execute();
  await addIndex(db, 'assignmentChanges', 'agencyId', 'batchId');

  await agencyTable(db, 'covers')
    .addColumn('agentId', 'text', (column) => belongsTo('memberships')(column).primaryKey())
    .addColumn('coverId', 'text', belongsTo('memberships'))
    .addColumn('from', 'text', required)
    .addColumn('through', 'text', required)
    .execute();
  await addIndex(db, 'covers', 'agencyId');
  await addIndex(db, 'covers', 'coverId');
};
