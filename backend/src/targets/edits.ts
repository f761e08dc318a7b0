import { randomUUID } from 'node:crypto';
import type { ActivityKind } from '@agency/core/agency/activity';
import type { TargetChange, TargetEdit } from '@agency/core/targets/api';
import { addMonths, monthOf, type Month } from '@agency/core/calendar/dates';
import { MONTHS_AHEAD } from '@agency/core/targets/rules';
import { requireCreator, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { dayInZone } from '../clock';
import { inBatches } from '../db/batches';
import { deleteMonthlyRows, withMonth } from '../figures/monthly-rows';
import { refreshStandings } from '../figures/standings';
import { notFound, refuse } from '../refusal';
import { memberNames } from '../agencies/members';
import { carryTargets, putTargets, recordChanges, type Change } from './store';
import type { TargetChangesTable } from '../db/tables/targets';

type Before = Pick<TargetChangesTable, 'was' | 'wasState'>;

/** A lookup of the targets as they stand. It answers 404 for a creator who is not the caller's. */
async function storedTargets(
  scope: Scope,
  month: Month,
  creatorIds: readonly string[],
): Promise<(creatorId: string) => Before> {
  const batches = await inBatches(creatorIds, (batch) =>
    withMonth(visibleCreators(scope), 'targets', month)
      .select(['id', 'diamonds', 'carried'])
      .where('id', 'in', batch)
      .execute(),
  );
  const rows = new Map(batches.flat().map((row) => [row.id, row]));
  return (creatorId) => {
    const { diamonds, carried } = rows.get(creatorId) ?? notFound();
    return { was: diamonds, wasState: carried === null ? 'unset' : carried ? 'carried' : 'set' };
  };
}

function requireOpen(scope: Scope, month: Month): void {
  if (month < scope.month) refuse('month_closed', 'A past month keeps the targets it ended with', { month });
  if (month > addMonths(scope.month, MONTHS_AHEAD)) {
    refuse('invalid_request', `Targets can be set at most ${MONTHS_AHEAD} months ahead`);
  }
}

async function logChanges(
  scope: WriteScope,
  kind: ActivityKind,
  month: Month,
  changes: readonly Change[],
): Promise<void> {
  const actorId = scope.member?.id ?? null;
  await recordChanges(
    scope,
    month,
    changes.map((change) => ({ ...change, actorId })),
  );
  const only = changes.length === 1 ? changes[0] : undefined;
  await logActivity(scope, kind, { month, count: changes.length, creatorId: only?.creatorId });
}

/** Sets or clears targets, all or nothing, and records who did. Each creator may appear once. */
export async function setTargets(
  scope: WriteScope,
  month: Month,
  edits: readonly TargetEdit[],
): Promise<{ changed: number; batchId: string | null }> {
  const stored = await storedTargets(
    scope,
    month,
    edits.map((edit) => edit.creatorId),
  );
  const compared = edits.map((edit) => ({ ...edit, ...stored(edit.creatorId) }));
  requireOpen(scope, month);

  const stale = compared.filter(({ expected, was }) => expected !== undefined && expected !== was);
  if (stale.length > 0) {
    refuse('stale_target', 'A target has changed since it was read', {
      current: stale.map(({ creatorId, was }) => ({ creatorId, diamondsTarget: was })),
    });
  }

  const batchId = randomUUID();
  const changes = compared
    // Ahead of its month, clearing a target that was never set is a change: it stops the carry-over.
    .filter((edit) => edit.diamondsTarget !== edit.was || (month > scope.month && edit.wasState === 'unset'))
    .map(({ creatorId, diamondsTarget: diamonds, was, wasState }) => {
      return { creatorId, diamonds, was, wasState, batchId, cause: 'edit' as const };
    });
  if (changes.length === 0) return { changed: 0, batchId: null };
  await putTargets(scope, month, changes);
  await logChanges(scope, 'targets_changed', month, changes);
  return { changed: changes.length, batchId };
}

/** Puts back each target of a batch that still has the value the batch gave it. */
export async function undoTargets(
  scope: WriteScope,
  batchId: string,
): Promise<{ restored: number; kept: number }> {
  const batch = await scope.db
    .selectFrom('targetChanges')
    .select(['creatorId', 'month', 'was', 'wasState', 'diamonds', 'at'])
    .where((row) => row.and({ agencyId: scope.agency.id, batchId }))
    .execute();
  const { month, at } = batch[0] ?? notFound();
  requireOpen(scope, month);
  const stored = await storedTargets(
    scope,
    month,
    batch.map((edit) => edit.creatorId),
  );
  const intact = batch.filter(({ creatorId, diamonds }) => {
    const now = stored(creatorId);
    return now.wasState === 'set' && now.was === diamonds;
  });

  const unset = intact.filter((edit) => edit.wasState === 'unset').map((edit) => edit.creatorId);
  await deleteMonthlyRows(scope, 'targets', month, unset);
  await refreshStandings(scope, unset, month);
  await putTargets(
    scope,
    month,
    intact
      .filter((edit) => edit.wasState !== 'unset')
      .map(({ creatorId, was, wasState }) => ({ creatorId, diamonds: was, carried: wasState === 'carried' })),
  );
  const changes = intact.map(({ creatorId, was }): Change => {
    return { ...stored(creatorId), creatorId, diamonds: was, cause: 'undo' };
  });
  if (changes.length > 0) await logChanges(scope, 'targets_undone', month, changes);
  // Set ahead, they stood in the way of a carry-over that has since taken place.
  const wasAhead = monthOf(dayInZone(new Date(at), scope.agency.timeZone)) < month;
  if (wasAhead && month === scope.month && scope.agency.carryTargets) await carryTargets(scope, month, unset);
  return { restored: intact.length, kept: batch.length - intact.length };
}

export async function targetHistory(scope: Scope, creatorId: string): Promise<TargetChange[]> {
  await requireCreator(scope, creatorId);
  const personOf = await memberNames(scope);
  const rows = await scope.db
    .selectFrom('targetChanges')
    .select(['month', 'was as from', 'diamonds as to', 'at', 'cause', 'actorId'])
    .where('creatorId', '=', creatorId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map(({ actorId, ...change }) => ({ ...change, by: personOf(actorId)?.displayName ?? null }));
}
