import type { ImportChoices } from '@agency/core/imports/api';
import { doubtsOf } from '@agency/core/imports/doubts';
import type { ImportDraft } from '@agency/core/imports/draft';
import { stepsOf } from '@agency/core/imports/steps';
import { touchOf, undoRecordWith } from '@agency/core/imports/undo';
import type { Scope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { logActivity } from '../agencies/activity';
import { touchRoster } from '../agencies/agencies';
import { mapInBatches } from '../db/batches';
import type { ImportRow } from '../db/tables/imports';
import { notFound, refuse } from '../refusal';
import { assignByManager } from '../team/managers';
import { afterFigures } from './after-figures';
import { requireMayLoadFigures, writeChanges } from './apply-figures';
import { addToDraft, changesOf, openDraft, orRefuse, type ImportIdentity } from './compute';
import { keepDoubts, storedDoubts } from './doubts';
import {
  advanced,
  findImport,
  nextImportNumber,
  oldestUndoable,
  requireNoImportUnderWay,
  settleImportsBefore,
  undoRecordOf,
  updateImport,
  type ImportWork,
} from './history';
import { takeDraft } from './kept-drafts';
import { clearRefusedUpload } from './upload-key';
import {
  dropPeriodsThrough,
  loadSources,
  senderOf,
  waitingPeriods,
  type WaitingPeriod,
} from './waiting-files';
import type { Store } from './write-step';

type ApplyWork = ImportWork & { doing: 'apply' };

export interface NewImport {
  /** The id of its preview. */
  id: string;
  appliedBy: string | null;
  choices: ImportChoices;
}

export async function requireMayImport(scope: Scope): Promise<void> {
  requireMayLoadFigures(scope);
  await requireUnpaidRoom(scope, 'imports');
}

/** Only the owner, who is shown whose figures go down, may lower a loaded period with an undated file. */
export function requireNoBlindLowering(scope: Scope, draft: ImportDraft): void {
  const [fileName] = draft.lowering;
  if (fileName === undefined || senderOf(scope) === null) return;
  const message = `${fileName} has no time in its name, and would lower figures that are already loaded for its period. Send it under the name that the portal gave it`;
  refuse('undated_lower', message, { fileName });
}

/** Gives the writing of what the draft holds, as the import's next step. */
async function storing(reading: Scope, row: ImportRow, work: ApplyWork, draft: ImportDraft): Promise<Store> {
  const changes = await changesOf(reading, draft, row.number);
  const months = changes.revisions.map(({ month }) => month);
  const touches = await mapInBatches(changes.creators, touchOf);
  const doubts = doubtsOf(draft, work.choices.matches);
  return async (scope) => {
    const closing = (await storedDoubts(scope)).filter(({ creatorId }) => draft.listed.has(creatorId));
    const undo = undoRecordWith(undoRecordOf(row), months, touches, await writeChanges(scope, changes));
    undo.doubts = [...(undo.doubts ?? []), ...closing.filter(({ importId }) => importId !== row.id)];
    const progress = { undo: JSON.stringify(undo), work: advanced(work) };
    await keepDoubts(scope, row.id, doubts);
    await dropPeriodsThrough(scope, row.id, draft.period.through);
    await updateImport(scope, row.id, progress);
    if (progress.work !== null) return;
    // Only now is each creator's manager the newest one.
    await assignByManager(
      scope,
      undo.creators.map(([id]) => id),
      row.id,
    );
    await afterFigures(scope);
  };
}

async function draftOf(
  scope: Scope,
  identity: ImportIdentity,
  { matches }: ImportChoices,
  steps: readonly WaitingPeriod[][],
): Promise<ImportDraft> {
  const draft = await openDraft(scope, identity, matches);
  for (const periods of steps) await addToDraft(scope, draft, await loadSources(scope, identity.id, periods));
  return draft;
}

/** The next step of an import that is being applied. */
export async function applyStep(scope: Scope, row: ImportRow, work: ApplyWork): Promise<Store> {
  const [periods = [], ...later] = stepsOf(await waitingPeriods(scope, row.id));
  const draft = await draftOf(scope, row, work.choices, [periods]);
  if (later.length === 0) draft.markLeft(work.choices.markLeft);
  return storing(scope, row, work, draft);
}

/**
 * Checks a preview whole, as things now stand, and records it as the agency's newest import. One of a single
 * step is applied with that. An import that has begun before is left alone, so that applying twice is harmless.
 */
export async function beginImport(
  scope: Scope,
  { id, appliedBy, choices }: NewImport,
): Promise<Store | null> {
  const sentBy = senderOf(scope);
  const waiting = await waitingPeriods(scope, id);
  const begun = await findImport(scope, id);
  if ((begun ?? waiting[0])?.sentBy !== sentBy) notFound();
  if (begun) return null;

  const number = await nextImportNumber(scope);
  const steps = stepsOf(waiting);
  const previewed = choices.matches.length === 0 ? takeDraft(scope, id, number) : undefined;
  const draft = previewed ?? (await draftOf(scope, { id, number }, choices, steps));
  const chosen = [...choices.markLeft, ...choices.matches.map(({ creatorId }) => creatorId)];
  if (!chosen.every((creatorId) => draft.has(creatorId))) notFound();
  draft.markLeft(choices.markLeft);
  orRefuse(() => draft.requireRoom());
  requireNoBlindLowering(scope, draft);

  const fileNames = [...new Set(waiting.map(({ name }) => name))];
  const work: ApplyWork = { doing: 'apply', done: 0, total: steps.length, choices };
  const row: ImportRow = {
    id,
    agencyId: scope.agency.id,
    number,
    fileNames: JSON.stringify(fileNames),
    firstDay: draft.period.from,
    lastDay: draft.period.through,
    creators: draft.listed.size,
    added: draft.changes().filter(({ before }) => !before).length,
    appliedAt: scope.now.toISOString(),
    appliedBy,
    sentBy,
    undoneAt: null,
    undo: JSON.stringify(undoRecordOf({ undo: null })),
    work: JSON.stringify(work),
  };
  const onlyStep = steps.length === 1 ? await storing(scope, row, work, draft) : null;
  return async (locked) => {
    await requireMayImport(locked);
    await requireNoImportUnderWay(locked);
    await locked.db.insertInto('imports').values(row).execute();
    await settleImportsBefore(locked, await oldestUndoable(locked, number));
    await clearRefusedUpload(locked);
    await logActivity(locked, 'imported', { count: row.creators, fileName: fileNames[0] });
    await (onlyStep ?? touchRoster)(locked);
  };
}
