import { monthOf } from '@agency/core/calendar/dates';
import type { ImportChoices } from '@agency/core/imports/api';
import { splitOff, withoutRow } from '@agency/core/imports/doubts';
import { mergedReadings } from '@agency/core/imports/merging';
import { isUnnamedLeaver, markedAsLeft } from '@agency/core/imports/register';
import { touchOf, undoRecordWith } from '@agency/core/imports/undo';
import { requireCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { loadStoredMonth } from '../figures/read-ledger';
import { revisedRow } from '../figures/write-ledger';
import { refuse } from '../refusal';
import { afterFigures } from './after-figures';
import { writeChanges } from './apply-figures';
import { openDoubts, restateDoubt, storedDoubts, type OpenDoubt } from './doubts';
import { announceImports, findImport, requireNoImportUnderWay, undoRecordOf, updateImport } from './history';
import { mergeCreators } from './merge-creators';

type Option = OpenDoubt['rows'][number];

function refuseTaken(): never {
  refuse('row_taken', 'That row has been given to another creator');
}

/** Moves a row from the unnamed leaver to the creator, as if its import had matched it, also for undo. */
async function claimNamelessRow(scope: WriteScope, doubt: OpenDoubt, row: Option): Promise<void> {
  const { creator, through, importId } = doubt;
  const month = monthOf(through);
  const stored = await loadStoredMonth(scope, [creator.id, row.holderId], month);
  const { taken, rest } = splitOff(stored.get(row.holderId) ?? [], doubt, row);
  if (taken.length === 0) refuseTaken();
  const rows = [
    revisedRow(creator.id, mergedReadings(stored.get(creator.id) ?? [], taken)),
    revisedRow(row.holderId, rest),
  ];
  const change = { before: creator, after: markedAsLeft(creator, through) };
  const changes = { creators: [change], revisions: [{ month, rows }], listed: [] };
  const closedRows = await writeChanges(scope, changes);
  await afterFigures(scope);

  const asking = await findImport(scope, importId);
  if (!asking?.undo) return;
  const undo = undoRecordWith(undoRecordOf(asking), [], [touchOf(change)], closedRows);
  await updateImport(scope, importId, { undo: JSON.stringify(undo) });
}

async function giveRow(scope: WriteScope, doubt: OpenDoubt, key: string): Promise<void> {
  const row = doubt.rows.find((option) => option.key === key) ?? refuseTaken();
  if (!isUnnamedLeaver(row.holder)) return mergeCreators(scope, doubt.creator.id, row.holderId);
  await claimNamelessRow(scope, doubt, row);
  for (const { creatorId, doubt: other } of await storedDoubts(scope)) {
    const rest = monthOf(other.through) === monthOf(doubt.through) ? withoutRow(other, row) : other;
    if (rest.rows.length < other.rows.length) await restateDoubt(scope, creatorId, rest);
  }
}

/** All or nothing. An answer to a question that is no longer open changes nothing, so a second device is harmless. */
export async function answerDoubts(scope: WriteScope, answers: ImportChoices['matches']): Promise<void> {
  await requireCreators(
    scope,
    answers.map(({ creatorId }) => creatorId),
  );
  await requireNoImportUnderWay(scope);
  const open = new Map((await openDoubts(scope)).map((doubt) => [doubt.creator.id, doubt]));
  const given = new Set<string>();
  for (const [creatorId, key] of new Map(answers.map(({ creatorId, row }) => [creatorId, row]))) {
    const doubt = open.get(creatorId);
    if (!doubt) continue;
    await restateDoubt(scope, creatorId, null);
    if (key === null) continue;
    if (given.has(key)) refuseTaken();
    given.add(key);
    await giveRow(scope, doubt, key);
  }
  announceImports(scope);
}
