import type { Creator } from './api/creators';
import type { TargetBaseline, TargetEdit } from './api/targets';
import type { Month } from './calendar';
import { isAtRisk, paceOf, requiredDailyOf } from './pace';
import type { Period } from './pace-display';
import { outcomeOf, type SkipReason, type TargetRule } from './target-rules';
import { totalsOf, type Totals } from './totals';

/** A creator as the owner plans with them: ahead of its month, `target` is the one that will be carried over. */
export interface PlanRow extends Creator, Omit<TargetBaseline, 'creatorId'> {
  /** What the server holds, and so what an edit expects. */
  storedTarget: number | null;
}

const NO_BASELINE = { lastTarget: null, lastResult: null, estimated: false, willCarry: false };

/** The row as it would be with another target. */
export function withTarget(row: PlanRow, target: number | null, { month, today }: Period): PlanRow {
  const next = { ...row, target, storedTarget: target, carriedOver: false, willCarry: false };
  const pace = paceOf(next, month);
  const atRisk = isAtRisk({ ...next, pace }, month, today);
  return { ...next, pace, atRisk, requiredDaily: requiredDailyOf(next, month, today) };
}

export function planOf(
  creators: readonly Creator[],
  baselines: readonly TargetBaseline[],
  period: Period,
): PlanRow[] {
  const baselineOf = new Map(baselines.map((baseline) => [baseline.creatorId, baseline]));
  return creators.map((creator) => {
    const { lastTarget, lastResult, estimated, willCarry } = baselineOf.get(creator.id) ?? NO_BASELINE;
    const baseline = { lastTarget, lastResult, estimated, willCarry: false };
    const row = { ...creator, ...baseline, lastMonthDiamonds: lastResult, storedTarget: creator.target };
    if (!willCarry || creator.target !== null) return row;
    return { ...withTarget(row, lastTarget, period), storedTarget: null, willCarry };
  });
}

export interface PlannedChange {
  row: PlanRow;
  target: number | null;
}

interface RulePreview {
  changes: PlannedChange[];
  skipped: Map<SkipReason | 'left', number>;
}

/** A rule gives no target to a creator who has left, but can remove theirs. */
export function previewRule(
  rows: readonly PlanRow[],
  rule: TargetRule,
  tierFloors: readonly number[],
): RulePreview {
  const preview: RulePreview = { changes: [], skipped: new Map() };
  for (const row of rows) {
    const excluded = row.status === 'left' && rule.kind !== 'clear';
    const outcome = excluded ? { skipped: 'left' as const } : outcomeOf(rule, row, tierFloors);
    if ('skipped' in outcome)
      preview.skipped.set(outcome.skipped, (preview.skipped.get(outcome.skipped) ?? 0) + 1);
    else if (outcome.target !== row.target) preview.changes.push({ row, target: outcome.target });
  }
  return preview;
}

/** The edits that would make a difference. */
export function previewEdits(rows: readonly PlanRow[], edits: readonly TargetEdit[]): PlannedChange[] {
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return edits.flatMap(({ creatorId, diamondsTarget: target }) => {
    const row = rowOf.get(creatorId);
    return row && row.target !== target ? [{ row, target }] : [];
  });
}

export function editOf({ row, target }: PlannedChange): TargetEdit {
  return { creatorId: row.id, diamondsTarget: target, expected: row.storedTarget };
}

/** How much the changes add to a total of targets. */
export function totalShift(changes: readonly PlannedChange[]): number {
  return changes.reduce((sum, { row, target }) => sum + (target ?? 0) - (row.target ?? 0), 0);
}

/** How far a target lies above last month's result, as a fraction of that result. */
export function growthOf({ target, lastResult }: Pick<PlanRow, 'target' | 'lastResult'>): number | null {
  return target === null || !lastResult ? null : target / lastResult - 1;
}

type Summed = 'target' | 'lastTarget' | 'lastResult' | 'requiredDaily';

interface PlanTotals extends Totals, Pick<PlanRow, Summed> {
  /** Over the creators who have both a target and a result to compare it with. */
  growth: number | null;
}

function sumOf(rows: readonly PlanRow[], field: Summed): number | null {
  return rows.reduce<number | null>(
    (sum, row) => (row[field] === null ? sum : (sum ?? 0) + row[field]),
    null,
  );
}

export function planTotals(rows: readonly PlanRow[], month: Month): PlanTotals {
  const compared = rows.filter((row) => growthOf(row) !== null);
  return {
    ...totalsOf(rows, month),
    lastTarget: sumOf(rows, 'lastTarget'),
    lastResult: sumOf(rows, 'lastResult'),
    requiredDaily: sumOf(rows, 'requiredDaily'),
    growth: growthOf({ target: sumOf(compared, 'target'), lastResult: sumOf(compared, 'lastResult') }),
  };
}
