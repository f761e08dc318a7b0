import { setImmediate } from 'node:timers/promises';
import type { Day } from '@agency/core/calendar/dates';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import type { Scope, WriteScope } from '../access/scope';
import type { Sender } from '../db/tables/imports';
import type { ReadExport } from '../exports/read-files';

// Previewed files wait in the database, so that any instance can apply them, also after a crash.

/** For each sender. Older previews make way, so that abandoned ones cannot fill the disk. */
const MOST_WAITING = 10;

export interface WaitingPeriod {
  position: number;
  name: string;
  sentBy: Sender;
  through: Day;
  rows: number;
}

export function senderOf({ member }: Scope): Sender {
  if (member === null) return 'key';
  return member.role === 'owner' ? null : member.id;
}

async function makeRoom(scope: WriteScope): Promise<void> {
  const { db, agency } = scope;
  const waiting = await db
    .selectFrom('previewFiles')
    .select(['importId', 'sentBy'])
    .where((row) => row.and({ agencyId: agency.id, position: 0 }))
    .where('importId', 'not in', db.selectFrom('imports').select('id').where('agencyId', '=', agency.id))
    .orderBy('createdAt', 'desc')
    .execute();
  for (const { importId } of waiting
    .filter(({ sentBy }) => sentBy === senderOf(scope))
    .slice(MOST_WAITING - 1)) {
    await db
      .deleteFrom('previewFiles')
      .where((row) => row.and({ agencyId: agency.id, importId }))
      .execute();
  }
}

export async function keepFiles(
  scope: WriteScope,
  importId: string,
  files: readonly Pick<ReadExport, 'name' | 'periods'>[],
): Promise<void> {
  await makeRoom(scope);
  const { db, agency, now } = scope;
  const shared = { agencyId: agency.id, importId, sentBy: senderOf(scope), createdAt: now.toISOString() };
  const periods = files.flatMap(({ name, periods }) => periods.map((period) => ({ ...period, name })));
  for (const [position, { name, through, rows, json }] of periods.entries()) {
    await db
      .insertInto('previewFiles')
      .values({ ...shared, position, name, lastDay: through, rowCount: rows, figures: json })
      .execute();
    await setImmediate();
  }
}

/** What is left to apply of an import, in the order uploaded. */
export function waitingPeriods({ db, agency }: Scope, importId: string): Promise<WaitingPeriod[]> {
  return db
    .selectFrom('previewFiles')
    .select(['position', 'name', 'sentBy', 'lastDay as through', 'rowCount as rows'])
    .where((row) => row.and({ agencyId: agency.id, importId }))
    .orderBy('position')
    .execute();
}

/** A period that another instance has applied meanwhile is left out. */
export async function loadSources(
  { db, agency }: Scope,
  importId: string,
  periods: readonly WaitingPeriod[],
): Promise<SourceFigures[]> {
  const sources: SourceFigures[] = [];
  for (const { position } of periods) {
    const waiting = await db
      .selectFrom('previewFiles')
      .select('figures')
      .where((row) => row.and({ agencyId: agency.id, importId, position }))
      .executeTakeFirst();
    if (waiting) sources.push(JSON.parse(waiting.figures) as SourceFigures);
    await setImmediate();
  }
  return sources;
}

export async function dropPeriodsThrough(
  { db, agency }: WriteScope,
  importId: string,
  lastDay: Day,
): Promise<void> {
  await db
    .deleteFrom('previewFiles')
    .where((row) => row.and({ agencyId: agency.id, importId }))
    .where('lastDay', '<=', lastDay)
    .execute();
}
