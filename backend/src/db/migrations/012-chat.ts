import { sql } from 'kysely';
import { addIndex, addUnique, agencyTable, belongsTo, key, required, type Migration } from '../schema';

export const up: Migration = async (db, kind) => {
  await agencyTable(db, 'threads')
    .addColumn('id', 'text', key)
    .addColumn('creatorId', 'text', (column) => column.references('creators.id').onDelete('cascade'))
    .addColumn('newest', 'integer', required)
    .addColumn('messengerLink', 'text')
    .execute();
  await addIndex(db, 'threads', 'agencyId');
  await addIndex(db, 'threads', 'creatorId');

  await agencyTable(db, 'messages')
    .addColumn('id', 'text', key)
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('position', 'integer', required)
    .addColumn('senderId', 'text', belongsTo('memberships'))
    .addColumn('clientId', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('sentAt', 'text', required)
    .execute();
  await addUnique(db, 'messages', 'threadId', 'position');
  await addUnique(db, 'messages', 'senderId', 'clientId', 'threadId');
  // With `position` in it too, PostgreSQL may take this index for the first and walk the whole thread.
  await addIndex(db, 'messages', 'threadId', 'sentAt');
  await addIndex(db, 'messages', 'agencyId');

  await agencyTable(db, 'readMarks')
    .addColumn('threadId', 'text', belongsTo('threads'))
    .addColumn('memberId', 'text', belongsTo('memberships'))
    .addColumn('readThrough', 'integer', required)
    .addColumn('sentSince', 'integer', required)
    .addPrimaryKeyConstraint('readMarks_key', ['threadId', 'memberId'])
    .execute();
  await addIndex(db, 'readMarks', 'memberId');
  await addIndex(db, 'readMarks', 'agencyId');

  // Socket.IO's adapter passes an event that is too long for NOTIFY through this table, and empties it.
  if (kind === 'postgres') {
    await db.schema
      .createTable('socket_io_attachments')
      .addColumn('id', 'bigserial', (column) => column.unique())
      .addColumn('created_at', 'timestamptz', (column) => column.defaultTo(sql`now()`))
      .addColumn('payload', 'bytea')
      .execute();
  }
};
