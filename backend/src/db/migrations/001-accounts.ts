import { addIndex, belongsTo, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await db.schema
    .createTable('installation')
    .addColumn('key', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('briefingTime', 'text', required)
    .addColumn('confirmedAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('mayResetUntil', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', 'userId');

  await db.schema
    .createTable('mailLinks')
    .addColumn('tokenHash', 'text', key)
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('id', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('attempts_pkey', ['subject', 'id'])
    .execute();
};
