import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { addMonths, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import type { ImportChoices } from '@agency/core/imports/api';
import type { DataPeriod } from '@agency/core/imports/cells';
import { ImportDraft, type MonthDraft } from '@agency/core/imports/draft';
import type { CreatorChange } from '@agency/core/imports/register';
import { roundsOf } from '@agency/core/imports/rounds';
import type { SourceFigures } from '@agency/core/imports/source-figures';
import { FileRefusal } from '@agency/core/text/table';
import type { Scope } from '../access/scope';
import { inBatches } from '../db/batches';
import { loadStoredMonth } from '../figures/read-ledger';
import { revisionAdding, type Revision } from '../figures/write-ledger';
import { refuse } from '../refusal';
import { loadFacts } from './creator-facts';
import { oldestUndoable } from './history';
import { importLabels } from './labels';

// What figures would do to an agency. Nothing here writes, and each scope is the whole agency's.

export interface ImportIdentity {
  id: string;
  /** `null` for the feed. */
  number: number | null;
}

/** All that is left to store. */
export interface FigureChanges {
  creators: CreatorChange[];
  revisions: Revision[];
  listed: string[];
}

/**
 * A UUID that depends on import and row alone, so a new creator has the same id in a preview and when
 * applied. An import's ids start alike, which keeps its rows together in every index.
 */
function idFrom(importId: string, rowKey: string): string {
  const hex = hash('sha256', importId + rowKey);
  return `${importId.slice(0, 8)}-${hex.slice(0, 4)}-8${hex.slice(4, 7)}-8${hex.slice(7, 10)}-${hex.slice(10, 22)}`;
}

/** Runs a rule of the core, and passes its refusal on to the caller. */
export function orRefuse<Result>(rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    if (error instanceof FileRefusal) refuse(error.problem.code, error.message, error.problem.details);
    throw error;
  }
}

export async function openDraft(
  scope: Scope,
  { id, number }: ImportIdentity,
  matches: ImportChoices['matches'] = [],
): Promise<ImportDraft> {
  const owner = scope.db.selectFrom('users').select('locale').where('id', '=', scope.agency.ownerId);
  const { locale } = await owner.executeTakeFirstOrThrow();
  const known = await loadFacts(scope);
  await setImmediate();
  return new ImportDraft({
    known,
    importNumber: number,
    answers: new Map(matches.map(({ creatorId, row }) => [creatorId, row])),
    newId: (rowKey) => idFrom(id, rowKey),
    unnamedLeaver: importLabels(locale)('unnamedLeaver'),
  });
}

/** Gives the draft all that figures of these periods need. Returns the changed months that it no longer does. */
export async function holdMonths(
  scope: Scope,
  draft: ImportDraft,
  periods: readonly DataPeriod[],
): Promise<MonthDraft[]> {
  const months = periods.flatMap(({ from, through }) =>
    monthsFrom(addMonths(monthOf(from), -1), monthOf(through)),
  );
  const released = draft.release(months);
  for (const month of months) {
    if (!draft.holds(month)) draft.hold(month, await loadStoredMonth(scope, draft.knownIds(), month));
  }
  return released;
}

/** Adds sources, in the order of their last days, or refuses them. Returns the months that it no longer needs. */
export async function addToDraft(
  scope: Scope,
  draft: ImportDraft,
  sources: readonly SourceFigures[],
): Promise<MonthDraft[]> {
  const released = await holdMonths(scope, draft, sources);
  for (const round of roundsOf(sources)) {
    await setImmediate();
    const matches = orRefuse(() => draft.match(round));
    await setImmediate();
    await inBatches(matches, async (batch) => batch.forEach(([id, row]) => draft.record(id, row)));
  }
  return released;
}

export async function changesOf(
  scope: Scope,
  draft: ImportDraft,
  importNumber: number | null,
): Promise<FigureChanges> {
  const undoableFrom = await oldestUndoable(scope, importNumber);
  const revisions: Revision[] = [];
  for (const month of draft.changedMonths()) revisions.push(await revisionAdding(month, undoableFrom));
  return { creators: draft.changes(), revisions, listed: [...draft.listed] };
}
