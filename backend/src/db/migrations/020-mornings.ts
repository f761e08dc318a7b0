import { addDays } from '@agency/core/calendar/dates';
import type { Kysely } from 'kysely';
import { addIndex, type Migration } from '../schema';

interface Marks {
  actionMarks: Record<'date' | 'status' | 'reason', string> &
    Record<'backOn' | 'milestoneDue' | 'milestoneVerdict', string | null>;
}

/** A stored mark lasted for its day, and did not say why its creator was listed. */
async function completeMarks(db: Kysely<Marks>): Promise<void> {
  const marks = db.updateTable('actionMarks');
  await marks
    .set({ reason: 'milestone_due', milestoneVerdict: 'missed' })
    .where('milestoneDue', 'is not', null)
    .execute();
  for (const { date } of await db.selectFrom('actionMarks').select('date').distinct().execute()) {
    await marks
      .set({ backOn: addDays(date, 1) })
      .where('date', '=', date)
      .where('status', '!=', 'open')
      .execute();
  }
}

export const up: Migration = async (db) => {
  const marks = db.schema.alterTable('actionMarks');
  await marks.addColumn('reason', 'text', (column) => column.notNull().defaultTo('at_risk')).execute();
  await marks.addColumn('closedNotes', 'text', (column) => column.notNull().defaultTo('[]')).execute();
  for (const name of ['backOn', 'quietThrough', 'milestoneVerdict']) {
    await marks.addColumn(name, 'text').execute();
  }
  await completeMarks(db as Kysely<Marks>);

  await db.schema.dropIndex('messages_threadId_sentAt').execute();
  await addIndex(db, 'notes', 'agencyId', 'date');
};
