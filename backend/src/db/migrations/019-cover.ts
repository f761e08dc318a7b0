import { addMonths, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import { sql, type Kysely } from 'kysely';
import { dayInZone } from '../../clock';
import { addIndex, agencyTable, belongsTo, required, serialId, type Migration } from '../schema';

interface StoredAgent {
  id: string;
  agencyId: string;
  joinedAt: string;
  endedAt: string | null;
  timeZone: string;
  openMonth: string;
}

/** Months that are already closed get the agents who were members at their end, or whom they credit. */
async function recordClosedTeams(db: Kysely<unknown>): Promise<void> {
  await sql`
    insert into "closedTeams" ("agencyId", "month", "agentId")
    select distinct m."agencyId", c."month", m."id"
    from "closedAssignments" c join "memberships" m on m."id" = c."agentId" where m."role" = 'agent'
  `.execute(db);
  const { rows } = await sql<StoredAgent>`
    select m."id", m."agencyId", m."joinedAt", m."endedAt", a."timeZone", a."openMonth"
    from "memberships" m join "agencies" a on a."id" = m."agencyId" where m."role" = 'agent'
  `.execute(db);
  for (const { id, agencyId, joinedAt, endedAt, timeZone, openMonth } of rows) {
    const monthAt = (instant: string): string => monthOf(dayInZone(new Date(instant), timeZone));
    const last = addMonths(endedAt === null ? openMonth : monthAt(endedAt), -1);
    for (const month of monthsFrom(monthAt(joinedAt), last)) {
      await sql`
        insert into "closedTeams" ("agencyId", "month", "agentId") values (${agencyId}, ${month}, ${id})
        on conflict do nothing
      `.execute(db);
    }
  }
}

export const up: Migration = async (db, kind) => {
  const addNumber = (table: string, name: string): Promise<void> =>
    db.schema
      .alterTable(table)
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  await addNumber('memberships', 'deputy');
  await addNumber('memberships', 'scopeVersion');
  await addNumber('memberships', 'earlierMessages');
  await sql`
    update "memberships" set "earlierMessages" = (
      select coalesce(max("position"), 0) from "messages"
      where "threadId" = "memberships"."agencyId" and "sentAt" < "memberships"."joinedAt"
    ) where "role" = 'agent'
  `.execute(db);
  await addNumber('assignmentChanges', 'isFirst');
  await db.schema.alterTable('assignmentChanges').addColumn('batchId', 'text').execute();
  await db.schema.alterTable('assignmentChanges').addColumn('month', 'text').execute();
  await addIndex(db, 'assignmentChanges', 'agencyId', 'batchId');

  await agencyTable(db, 'covers')
    .addColumn('agentId', 'text', (column) => belongsTo('memberships')(column).primaryKey())
    .addColumn('coverId', 'text', belongsTo('memberships'))
    .addColumn('from', 'text', required)
    .addColumn('through', 'text', required)
    .execute();
  await addIndex(db, 'covers', 'agencyId');
  await addIndex(db, 'covers', 'coverId');

  await db.schema.alterTable('managerMatches').renameColumn('managerKey', 'nameKey').execute();
  await agencyTable(db, 'groupMatches')
    .addColumn('nameKey', 'text', required)
    .addColumn('agentId', 'text', belongsTo('memberships'))
    .addPrimaryKeyConstraint('groupMatches_pkey', ['agencyId', 'nameKey'])
    .execute();
  await addIndex(db, 'groupMatches', 'agentId');

  await agencyTable(db, 'declinedMoves')
    .addColumn('creatorId', 'text', (column) => belongsTo('creators')(column).primaryKey())
    .addColumn('toId', 'text', required)
    .execute();
  await addIndex(db, 'declinedMoves', 'agencyId');

  await agencyTable(db, 'scheduledMoves')
    .$call(serialId(kind))
    .addColumn('creatorId', 'text', belongsTo('creators'))
    .addColumn('month', 'text', required)
    .addColumn('toId', 'text')
    .addColumn('batchId', 'text', required)
    .addColumn('replacedBy', 'text')
    .execute();
  await addIndex(db, 'scheduledMoves', 'agencyId', 'month');
  await addIndex(db, 'scheduledMoves', 'creatorId');

  await agencyTable(db, 'statements')
    .$call(serialId(kind))
    .addColumn('agentId', 'text', belongsTo('memberships'))
    .addColumn('month', 'text', required)
    .addColumn('day', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('basis', 'text', required)
    .execute();
  await addIndex(db, 'statements', 'agencyId', 'month');
  await addIndex(db, 'statements', 'agentId');

  await agencyTable(db, 'closedTeams')
    .addColumn('month', 'text', required)
    .addColumn('agentId', 'text', required)
    .addColumn('closedAt', 'text')
    .addPrimaryKeyConstraint('closedTeams_pkey', ['agencyId', 'month', 'agentId'])
    .execute();
  await recordClosedTeams(db);
};
