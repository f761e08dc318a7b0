import { monthOf } from '@agency/core/calendar/dates';
import { beforeTouch } from '@agency/core/imports/undo';
import { updateCreators, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { restateAfterUndo } from '../bonus/statements';
import { dayInZone } from '../clock';
import { inBatches } from '../db/batches';
import type { ImportRow } from '../db/tables/imports';
import { refreshStandings } from '../figures/standings';
import { revisionWithout, writeRevisions, type Revision } from '../figures/write-ledger';
import { notFound, refuse } from '../refusal';
import { retargetAfterUndo } from '../targets/month-start';
import { withOwnTargets } from '../targets/records';
import { undoMoves } from '../team/moves';
import { afterFigures } from './after-figures';
import { loadFacts, rewriteFacts, type FactsChange } from './creator-facts';
import { dropDoubtsOfImport, keepDoubts } from './doubts';
import {
  advanced,
  findImport,
  requireImport,
  requireNoImportUnderWay,
  undoRecordOf,
  updateImport,
  type ImportWork,
} from './history';
import { dropCreators } from './remove-creators';
import type { Store } from './write-step';

/** A daily file speaks of its own month and the last, so it is undone in one step. */
const MONTHS_PER_STEP = 2;

/** The creators about whom someone has written a note or a message, or whose messenger they have saved. */
async function writtenAbout({ db, agency }: Scope): Promise<Set<string | null>> {
  const notes = db.selectFrom('notes').select('creatorId').distinct().where('agencyId', '=', agency.id);
  const threads = db
    .selectFrom('threads')
    .select('creatorId')
    .where('agencyId', '=', agency.id)
    .where((row) => row.or([row('newest', '>', 0), row('messengerLink', 'is not', null)]));
  return new Set(
    [...(await notes.execute()), ...(await threads.execute())].map(({ creatorId }) => creatorId),
  );
}

/** Removes those of an import's new creators who have no figures left, unless people have worked on them. */
async function dropAdded(scope: WriteScope, added: ReadonlySet<string>): Promise<void> {
  const withoutFigures = await visibleCreators(scope).select('id').where('wentLive', 'is', null).execute();
  const ids = withoutFigures.map(({ id }) => id).filter((id) => added.has(id));
  const workedOn = new Set([...(await writtenAbout(scope)), ...(await withOwnTargets(scope, ids))]);
  await inBatches(
    ids.filter((id) => workedOn.has(id)),
    (batch) => updateCreators(scope).set({ listedAt: null }).where('id', 'in', batch).execute(),
  );
  await dropCreators(
    scope,
    ids.filter((id) => !workedOn.has(id)),
  );
}

/** The months that have closed since the import ended with the statuses and joining days that it gave. */
async function restoreClosedRosters(
  { db, agency }: WriteScope,
  restored: readonly FactsChange[],
  appliedAt: string,
): Promise<void> {
  const since = monthOf(dayInZone(new Date(appliedAt), agency.timeZone));
  if (since >= agency.openMonth) return;
  const changed = restored.filter(
    ({ before, after }) => before.status !== after.status || before.joinedOn !== after.joinedOn,
  );
  await inBatches(changed, async (batch) => {
    for (const { id, status, joinedOn } of batch.map(({ after }) => after)) {
      await db
        .updateTable('closedRosters')
        .set({ status, joinedOn })
        .where('creatorId', '=', id)
        .where('month', '>=', since)
        .execute();
    }
  });
}

/** Takes back what the import did to creators, once its figures are gone. */
async function restoreCreators(scope: WriteScope, row: ImportRow): Promise<void> {
  const { creators, closedRows = [], doubts = [] } = undoRecordOf(row);
  const touches = new Map(creators.map((touch) => [touch[0], touch]));
  const added = new Set<string>();
  const restored: FactsChange[] = [];
  const known = await loadFacts(scope);
  for (const creator of known) {
    const earlier = beforeTouch(creator, touches.get(creator.id));
    if (earlier === null) added.add(creator.id);
    else if (earlier !== creator) restored.push({ before: creator, after: earlier });
  }
  await inBatches(closedRows, (keys) =>
    scope.db
      .deleteFrom('closedRosters')
      .where((closed) => closed.or(keys.map((key) => closed.and(key))))
      .execute(),
  );
  await restoreClosedRosters(scope, restored, row.appliedAt);
  await refreshStandings(scope, await rewriteFacts(scope, restored));
  await undoMoves(scope, row.id);
  await dropDoubtsOfImport(scope, row.id);
  for (const { creatorId, importId, doubt } of doubts) {
    if (known.some(({ id }) => id === creatorId))
      await keepDoubts(scope, importId, new Map([[creatorId, doubt]]));
  }
  await dropAdded(scope, added);
  const newStatus = restored.flatMap(({ before, after }) => (before.status === after.status ? [] : after.id));
  await retargetAfterUndo(scope, newStatus, row.appliedAt);
  await restateAfterUndo(scope, row.appliedAt);
  await afterFigures(scope);
}

export function undoWork(row: ImportRow): ImportWork {
  const total = Math.max(1, Math.ceil(undoRecordOf(row).months.length / MONTHS_PER_STEP));
  return { doing: 'undo', done: 0, total };
}

/** The next step of an import that is being undone. The newest months go first. */
export async function undoStep(scope: Scope, row: ImportRow, work: ImportWork): Promise<Store> {
  const first = work.done * MONTHS_PER_STEP;
  const months = undoRecordOf(row).months.toSorted().reverse();
  const revisions: Revision[] = [];
  for (const month of months.slice(first, first + MONTHS_PER_STEP)) {
    revisions.push(await revisionWithout(scope, row.number, month));
  }
  return async (locked) => {
    await writeRevisions(locked, revisions);
    const rest = advanced(work);
    if (rest === null) await restoreCreators(locked, row);
    const ended = { undo: null, undoneAt: locked.now.toISOString() };
    await updateImport(locked, row.id, { work: rest, ...(rest === null && ended) });
  };
}

/** Begins to take back the newest import that still stands. Undoing one twice is harmless. */
export async function beginUndo(scope: Scope, id: string): Promise<Store | null> {
  const row = (await findImport(scope, id)) ?? notFound();
  if (row.undoneAt !== null) return null;
  await requireNoImportUnderWay(scope);
  const { canUndo, creators, fileNames } = await requireImport(scope, id);
  if (!canUndo) refuse('import_not_undoable', 'Imports are undone newest first, as far as ten back');
  const firstStep = await undoStep(scope, row, undoWork(row));
  return async (locked) => {
    await logActivity(locked, 'import_undone', { count: creators, fileName: fileNames[0] });
    await firstStep(locked);
  };
}
