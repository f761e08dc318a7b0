import { randomUUID } from 'node:crypto';
import { monthOf, type Month } from '@agency/core/calendar/dates';
import type { Batch, TargetEdit, Undone } from '@agency/core/targets/api';
import { FIELDS, TARGET_MEASURES } from '@agency/core/targets/measures';
import type { Scope, WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { logActivity } from '../agencies/activity';
import { dayInZone } from '../clock';
import { inBatches } from '../db/batches';
import type { StoredTargets } from '../db/tables/targets';
import { notFound, refuse } from '../refusal';
import { carryTargets, followFigures } from './month-start';
import { requireOpenMonth } from './open-month';
import { outcomeOf, storedTargets, storeOutcome, type Change, type Outcome } from './store';

function creatorsIn(changes: readonly { creatorId: string }[]): string[] {
  return [...new Set(changes.map(({ creatorId }) => creatorId))];
}

/** One call's changes, worked out and not yet stored. */
export interface DraftBatch extends Outcome {
  id: string;
  month: Month;
}

async function draftBatch(
  scope: Scope,
  month: Month,
  stored: ReadonlyMap<string, StoredTargets>,
  changes: readonly Change[],
): Promise<DraftBatch> {
  if (changes.length > 0) await requireUnpaidRoom(scope, 'targetChanges', changes.length);
  const id = randomUUID();
  return { id, month, ...outcomeOf(scope, month, stored, changes, id) };
}

type BatchKind = 'targets_changed' | 'targets_undone';

/** Logs a batch that has been stored, and gives the answer to its call. */
export async function concludeBatch(
  scope: WriteScope,
  kind: BatchKind,
  { id, month, rows }: DraftBatch,
): Promise<Batch> {
  if (rows.length === 0) return { changed: 0, batchId: null };
  const creatorId = rows.length === 1 ? rows[0]?.creatorId : undefined;
  await logActivity(scope, kind, { month, count: rows.length, creatorId });
  return { changed: rows.length, batchId: id };
}

async function saveBatch(scope: WriteScope, kind: BatchKind, batch: DraftBatch): Promise<Batch> {
  await storeOutcome(scope, batch.month, batch);
  return concludeBatch(scope, kind, batch);
}

function isStale(edit: TargetEdit, now: StoredTargets): boolean {
  return TARGET_MEASURES.some((measure) => {
    const [wanted, expected] = [edit[FIELDS[measure].edit], edit[FIELDS[measure].expected]];
    return (
      wanted !== undefined && expected !== undefined && expected !== now[measure] && wanted !== now[measure]
    );
  });
}

/** Each creator may appear once. */
export async function draftEdits(
  scope: Scope,
  month: Month,
  edits: readonly TargetEdit[],
): Promise<DraftBatch> {
  const batches = await inBatches(edits, (some) => storedTargets(scope, month, creatorsIn(some)));
  const stored = new Map(batches.flatMap((batch) => [...batch]));
  const compared = edits.map((edit) => ({ edit, now: stored.get(edit.creatorId) ?? notFound() }));
  requireOpenMonth(scope, month);

  const current = compared
    .filter(({ edit, now }) => isStale(edit, now))
    .map(({ edit: { creatorId }, now }) => {
      return { creatorId, diamondsTarget: now.diamonds, daysTarget: now.days, hoursTarget: now.hours };
    });
  if (current.length > 0) refuse('stale_target', 'A target has changed since it was read', { current });

  const changes: Change[] = [];
  for (const { edit, now } of compared) {
    for (const measure of TARGET_MEASURES) {
      const value = edit[FIELDS[measure].edit];
      const state = now[`${measure}State`];
      // Ahead of its month, clearing a target that was never set is a change: it stops the carry-over.
      const isSettled = state === 'set' || (state === 'unset' && month === scope.month);
      if (value === undefined || (value === now[measure] && isSettled)) continue;
      changes.push({ creatorId: edit.creatorId, measure, value, state: 'set', cause: 'edit' });
    }
  }
  return draftBatch(scope, month, stored, changes);
}

/** Sets or clears targets, all or nothing, and records who did. */
export async function setTargets(
  scope: WriteScope,
  month: Month,
  edits: readonly TargetEdit[],
): Promise<Batch> {
  return saveBatch(scope, 'targets_changed', await draftEdits(scope, month, edits));
}

/** Puts back each target of a batch that still has the value the batch gave it. */
export async function undoTargets(scope: WriteScope, batchId: string): Promise<Undone> {
  const batch = await scope.db
    .selectFrom('targetChanges')
    .select(['creatorId', 'month', 'measure', 'was', 'wasState', 'value', 'cause', 'at'])
    .where((row) => row.and({ agencyId: scope.agency.id, batchId }))
    .execute();
  const { month, at } = batch[0] ?? notFound();
  requireOpenMonth(scope, month);
  const stored = await storedTargets(scope, month, creatorsIn(batch));

  const changes: Change[] = [];
  const kept = new Set<string>();
  for (const { creatorId, measure, was, wasState, value, cause } of batch) {
    const now = stored.get(creatorId) ?? notFound();
    const state = now[`${measure}State`];
    // A month that lies ahead again has no automatic targets to go back to.
    const back =
      month > scope.month && wasState !== 'set'
        ? { value: null, state: 'unset' as const }
        : { value: was, state: wasState };
    const isBack = back.value === now[measure] && back.state === state;
    if (isBack || now[measure] !== value || (cause === 'edit' && state !== 'set')) kept.add(creatorId);
    else changes.push({ creatorId, measure, ...back, cause: 'undo' });
  }
  const undo = await saveBatch(scope, 'targets_undone', await draftBatch(scope, month, stored, changes));

  const automatic = creatorsIn(changes.filter(({ state }) => state !== 'set'));
  if (month === scope.month && automatic.length > 0) {
    // Set ahead, they stood in the way of a carry-over that has since taken place.
    if (monthOf(dayInZone(new Date(at), scope.agency.timeZone)) < month)
      await carryTargets(scope, month, automatic);
    await followFigures(scope);
  }
  return { restored: undo.changed, kept: kept.size, batchId: undo.batchId };
}
