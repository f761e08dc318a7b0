import type { CreateTableBuilder } from 'kysely';
import {
  addIndex,
  addUnique,
  agencyTable,
  belongsTo,
  key,
  refersTo,
  required,
  type Migration,
} from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'creators')
    .addColumn('id', 'text', key)
    .addColumn('portalCreatorId', 'text')
    .addColumn('handle', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('agentId', 'text', refersTo('memberships'))
    .addColumn('everAssigned', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('manager', 'text')
    .addColumn('listedAt', 'text')
    .addColumn('joinedOn', 'text')
    .addColumn('status', 'text', required)
    .addColumn('wentLive', 'integer')
    .execute();
  await addUnique(db, 'creators', 'agencyId', 'portalCreatorId');
  await addIndex(db, 'creators', 'agentId', 'agencyId');
  // Without it, SQLite answers "this agency's creators with these ids" by walking the whole agency.
  await addUnique(db, 'creators', 'agencyId', 'id');

  const monthly = async (
    name: string,
    columns: (table: CreateTableBuilder<string, string>) => CreateTableBuilder<string, string>,
  ): Promise<void> => {
    await agencyTable(db, name)
      .addColumn('creatorId', 'text', belongsTo('creators'))
      .addColumn('month', 'text', required)
      .addPrimaryKeyConstraint(`${name}_pkey`, ['creatorId', 'month'])
      .$call(columns)
      .execute();
    await addIndex(db, name, 'agencyId', 'month');
  };

  await monthly('figures', (table) =>
    table.addColumn('hadLive', 'integer', required).addColumn('readings', 'text', required),
  );
  await monthly('targets', (table) =>
    table.addColumn('diamonds', 'bigint').addColumn('carried', 'integer', required),
  );
  await monthly('closedAssignments', (table) => table.addColumn('agentId', 'text', belongsTo('memberships')));
  await addIndex(db, 'closedAssignments', 'agentId', 'month');
  await monthly('standings', (table) =>
    table
      .addColumn('target', 'bigint')
      .addColumn('carried', 'integer', required)
      .addColumn('diamonds', 'bigint')
      .addColumn('liveMinutes', 'bigint')
      .addColumn('liveDays', 'integer')
      .addColumn('figuresThrough', 'text')
      .addColumn('finishedThrough', 'text')
      .addColumn('diamondsAtClose', 'bigint')
      .addColumn('lastMonthDiamonds', 'bigint')
      .addColumn('recentDaily', 'bigint')
      .addColumn('projected', 'bigint')
      .addColumn('pace', 'text', required)
      .addColumn('silent', 'integer', required)
      .addColumn('statedTier', 'text')
      .addColumn('tierMove', 'text')
      .addColumn('curve', 'text', required),
  );
};
