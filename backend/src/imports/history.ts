import type { ImportChoices, ImportRecord } from '@agency/core/imports/api';
import type { UndoRecord } from '@agency/core/imports/undo';
import type { Updateable } from 'kysely';
import type { Scope, WriteScope } from '../access/scope';
import type { ImportRow } from '../db/tables/imports';
import { pushChange } from '../live/push';
import { notFound, refuse } from '../refusal';

const MOST_LISTED = 100;
const UNDO_DEPTH = 10;

/** An import that is being applied or undone in several transactions. A stored format. */
export type ImportWork = { done: number; total: number } & (
  { doing: 'apply'; choices: ImportChoices } | { doing: 'undo' }
);

/** The numbers of the imports that undo can still reach, newest first. */
async function undoableNumbers({ db, agency }: Scope): Promise<number[]> {
  const rows = await db
    .selectFrom('imports')
    .select('number')
    .where('agencyId', '=', agency.id)
    .where('undo', 'is not', null)
    .orderBy('number', 'desc')
    .execute();
  return rows.map(({ number }) => number);
}

/** The number of the oldest import that undo can reach, once the import `adding` is in. */
export async function oldestUndoable(scope: Scope, adding: number | null): Promise<number> {
  const numbers = new Set([...(adding === null ? [] : [adding]), ...(await undoableNumbers(scope))]);
  return Math.min(...[...numbers].slice(0, UNDO_DEPTH));
}

export async function nextImportNumber({ db, agency }: Scope): Promise<number> {
  const { last } = await db
    .selectFrom('imports')
    .select((row) => row.fn.max<number | null>('number').as('last'))
    .where('agencyId', '=', agency.id)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** The newest imports, or the one with this id. */
export async function importRecords(scope: Scope, id?: string): Promise<ImportRecord[]> {
  const [newestUndoable] = await undoableNumbers(scope);
  const rows = await scope.db
    .selectFrom('imports')
    .select(['id', 'fileNames', 'firstDay as from', 'lastDay as through', 'creators', 'added'])
    .select(['appliedAt', 'appliedBy', 'undoneAt', 'number', 'work'])
    .where((row) => row.and({ agencyId: scope.agency.id, ...(id !== undefined && { id }) }))
    .orderBy('number', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ number, work: stored, ...row }) => {
    const work = workOf({ work: stored });
    return {
      ...row,
      fileNames: JSON.parse(row.fileNames) as string[],
      canUndo: number === newestUndoable && work === null,
      progress: work && { doing: work.doing, done: work.done, total: work.total },
    };
  });
}

export async function requireImport(scope: Scope, id: string): Promise<ImportRecord> {
  const [record] = await importRecords(scope, id);
  return record ?? notFound();
}

export function findImport({ db, agency }: Scope, id: string): Promise<ImportRow | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where((row) => row.and({ agencyId: agency.id, id }))
    .executeTakeFirst();
}

export function importUnderWay({ db, agency }: Scope): Promise<ImportRow | undefined> {
  const rows = db.selectFrom('imports').selectAll().where('agencyId', '=', agency.id);
  return rows.where('work', 'is not', null).executeTakeFirst();
}

export async function requireNoImportUnderWay(scope: Scope): Promise<void> {
  if (await importUnderWay(scope)) refuse('import_under_way', 'An import is under way. Try again shortly');
}

export function workOf({ work }: Pick<ImportRow, 'work'>): ImportWork | null {
  return work === null ? null : (JSON.parse(work) as ImportWork);
}

/** The `work` column once another step is done. */
export function advanced(work: ImportWork): string | null {
  return work.done + 1 < work.total ? JSON.stringify({ ...work, done: work.done + 1 }) : null;
}

export function undoRecordOf({ undo }: Pick<ImportRow, 'undo'>): UndoRecord {
  return undo === null ? { months: [], creators: [] } : (JSON.parse(undo) as UndoRecord);
}

/** Has the owner's open apps read the history and the upload key's state again. */
export function announceImports(scope: WriteScope): void {
  pushChange(scope, ['imports'], { memberIds: [] });
}

export async function updateImport(
  scope: WriteScope,
  id: string,
  change: Updateable<ImportRow>,
): Promise<void> {
  await scope.db.updateTable('imports').set(change).where('id', '=', id).execute();
  announceImports(scope);
}

/** Puts the imports before number `first` beyond the reach of undo. */
export async function settleImportsBefore({ db, agency }: WriteScope, first: number): Promise<void> {
  await db
    .updateTable('imports')
    .set({ undo: null })
    .where('agencyId', '=', agency.id)
    .where('number', '<', first)
    .where('undo', 'is not', null)
    .execute();
}
