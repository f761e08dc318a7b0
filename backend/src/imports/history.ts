import { setImmediate } from 'node:timers/promises';
import type { ImportRecord } from '@agency/core/imports/api';
import type { Month } from '@agency/core/calendar/dates';
import type { CreatorFacts } from '@agency/core/imports/matching';
import { deleteCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { inBatches } from '../db/batches';
import { removeReadings } from '../figures/ledger';
import { refreshStandings } from '../figures/standings';
import { clearRefusedUpload } from './upload-key';
import { notFound, refuse } from '../refusal';
import { applyFigures, requireMayLoadFigures } from './apply-figures';
import { differenceOf, loadFacts, rewriteFacts } from './creator-facts';
import { periodOf } from './preview';
import type { ReportFile } from '../exports/read-files';
import type { ImportRow } from '../db/tables/imports';

const MOST_LISTED = 100;

interface UndoRecord {
  months: Month[];
  /** Each creator that the import touched: the stamp it left, and the facts it replaced (`null` if it made them). */
  creators: [id: string, listedAt: string | null, replaced: Partial<CreatorFacts> | null][];
}

export interface NewImport {
  id: string;
  files: readonly ReportFile[];
  appliedBy: string | null;
  markLeft?: readonly string[];
}

/** The newest imports, or the one with this id. */
export async function importRecords({ db, agency }: Scope, id?: string): Promise<ImportRecord[]> {
  const rows = await db
    .selectFrom('imports')
    .select(['id', 'fileNames', 'firstDay as from', 'lastDay as through', 'creators', 'added'])
    .select(['appliedAt', 'appliedBy', 'undoneAt'])
    .select((row) => row('undo', 'is not', null).as('canUndo'))
    .where((row) => row.and({ agencyId: agency.id, ...(id !== undefined && { id }) }))
    .orderBy('number', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return rows.map((row) => ({
    ...row,
    fileNames: JSON.parse(row.fileNames) as string[],
    canUndo: Boolean(row.canUndo),
  }));
}

export async function requireImport(scope: Scope, id: string): Promise<ImportRecord> {
  const [record] = await importRecords(scope, id);
  return record ?? notFound();
}

/** Applies files as the agency's latest import, the only one that can be undone. */
export async function applyImport(
  scope: WriteScope,
  { id, files, appliedBy, markLeft }: NewImport,
): Promise<ImportRecord> {
  requireMayLoadFigures(scope);
  const { db } = scope;
  const agencyId = scope.agency.id;
  const { last } = await db
    .selectFrom('imports')
    .select((row) => row.fn.max<number | null>('number').as('last'))
    .where('agencyId', '=', agencyId)
    .executeTakeFirstOrThrow();
  const number = (last ?? 0) + 1;
  const reports = files.flatMap((file) => file.reports);
  const { listed, changes, months } = await applyFigures(scope, reports, { id, number }, markLeft);
  await setImmediate();

  const undo: UndoRecord = {
    months,
    creators: changes.map(({ before, after }) => [
      after.id,
      after.listedAt,
      before && differenceOf(before, after),
    ]),
  };
  const { from, through } = periodOf(reports);
  const row: ImportRow = {
    id,
    agencyId,
    number,
    fileNames: JSON.stringify(files.map(({ name }) => name)),
    firstDay: from,
    lastDay: through,
    creators: listed,
    added: changes.filter(({ before }) => !before).length,
    appliedAt: scope.now.toISOString(),
    appliedBy,
    undoneAt: null,
    undo: JSON.stringify(undo),
  };
  await db
    .updateTable('imports')
    .set({ undo: null })
    .where('agencyId', '=', agencyId)
    .where('number', '=', number - 1)
    .execute();
  await db.insertInto('imports').values(row).execute();
  await clearRefusedUpload(scope);
  await logActivity(scope, 'imported', { count: listed, fileName: files[0]?.name });
  return requireImport(scope, id);
}

/** Takes back an import's figures and what it did to creators, except what a later sync has confirmed. */
export async function undoImport(scope: WriteScope, id: string): Promise<ImportRecord> {
  const record = await requireImport(scope, id);
  if (record.undoneAt !== null) return record;
  const { number, undo } = await scope.db
    .selectFrom('imports')
    .select(['number', 'undo'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (undo === null) refuse('import_not_undoable', 'Only the latest import can be undone');
  const { months, creators } = JSON.parse(undo) as UndoRecord;

  const current = new Map((await loadFacts(scope)).map((creator) => [creator.id, creator]));
  const made: string[] = [];
  const restored: { before: CreatorFacts; after: CreatorFacts }[] = [];
  for (const [creatorId, listedAt, earlier] of creators) {
    const creator = current.get(creatorId);
    if (!creator || creator.listedAt !== listedAt) continue;
    if (earlier) restored.push({ before: creator, after: { ...creator, ...earlier } });
    else made.push(creatorId);
  }
  const outdated = await rewriteFacts(scope, restored);
  await removeReadings(scope, number, months);
  // `wentLive` is null for exactly those who have no figures left.
  await inBatches(made, (batch) =>
    deleteCreators(scope).where('id', 'in', batch).where('wentLive', 'is', null).execute(),
  );
  await refreshStandings(scope, outdated);

  await scope.db
    .updateTable('imports')
    .set({ undo: null, undoneAt: scope.now.toISOString() })
    .where('id', '=', id)
    .execute();
  await logActivity(scope, 'import_undone', { count: record.creators, fileName: record.fileNames[0] });
  return requireImport(scope, id);
}
