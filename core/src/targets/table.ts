import type { Creator } from '../roster/api';
import type { TargetBaseline, TargetEdit } from './api';
import type { Month } from '../calendar/dates';
import { isAtRisk, paceOf, requiredDailyOf } from '../pace/pace';
import type { Period } from '../pace/display';
import { outcomeOf, type SkipReason, type TargetRule } from './rules';
import { totalsOf, type Totals } from '../pace/totals';

/** A creator as the owner plans with them: ahead of its month, `target` is the one that will be carried over. */
export interface TargetRow extends Creator, Omit<TargetBaseline, 'creatorId'> {
  /** What the server holds, and so what an edit expects. */
  storedTarget: number | null;
}

const NO_BASELINE = { lastTarget: null, lastResult: null, estimated: false, willCarry: false };

/** The row as it would be with another target. */
export function withTarget(row: TargetRow, target: number | null, { month, today }: Period): TargetRow {
  const next = { ...row, target, storedTarget: target, carriedOver: false, willCarry: false };
  const pace = paceOf(next, month);
  const atRisk = isAtRisk({ ...next, pace }, month, today);
  return { ...next, pace, atRisk, requiredDaily: requiredDailyOf(next, month, today) };
}

export function planOf(
  creators: readonly Creator[],
  baselines: readonly TargetBaseline[],
  period: Period,
): TargetRow[] {
  const baselineOf = new Map(baselines.map((baseline) => [baseline.creatorId, baseline]));
  return creators.map((creator) => {
    const { lastTarget, lastResult, estimated, willCarry } = baselineOf.get(creator.id) ?? NO_BASELINE;
    const baseline = { lastTarget, lastResult, estimated, willCarry: false };
    const row = { ...creator, ...baseline, lastMonthDiamonds: lastResult, storedTarget: creator.target };
    if (!willCarry || creator.target !== null) return row;
    return { ...withTarget(row, lastTarget, period), storedTarget: null, willCarry };
  });
}

export interface ProposedTarget {
  row: TargetRow;
  target: number | null;
}

interface RulePreview {
  changes: ProposedTarget[];
  skipped: Map<SkipReason | 'left', number>;
}

/** A rule gives no target to a creator who has left, but can remove theirs. */
export function previewRule(
  rows: readonly TargetRow[],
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
export function previewEdits(rows: readonly TargetRow[], edits: readonly TargetEdit[]): ProposedTarget[] {
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return edits.flatMap(({ creatorId, diamondsTarget: target }) => {
    const row = rowOf.get(creatorId);
    return row && row.target !== target ? [{ row, target }] : [];
  });
}

export function editOf({ row, target }: ProposedTarget): TargetEdit {
  return { creatorId: row.id, diamondsTarget: target, expected: row.storedTarget };
}

/** How much the changes add to a total of targets. */
export function totalShift(changes: readonly ProposedTarget[]): number {
  return changes.reduce((sum, { row, target }) => sum + (target ?? 0) - (row.target ?? 0), 0);
}

/** How far a target lies above last month's result, as a fraction of that result. */
export function growthOf({ target, lastResult }: Pick<TargetRow, 'target' | 'lastResult'>): number | null {
  return target === null || !lastResult ? null : target / lastResult - 1;
}

type Summed = 'target' | 'lastTarget' | 'lastResult' | 'requiredDaily';

interface TargetTotals extends Totals, Pick<TargetRow, Summed> {
  /** Over the creators who have both a target and a result to compare it with. */
  growth: number | null;
}

function sumOf(rows: readonly TargetRow[], field: Summed): number | null {
  return rows.reduce<number | null>(
    (sum, row) => (row[field] === null ? sum : (sum ?? 0) + row[field]),
    null,
  );
}

export function targetTotals(rows: readonly TargetRow[], month: Month): TargetTotals {
  const compared = rows.filter((row) => growthOf(row) !== null);
  return {
    ...totalsOf(rows, month),
    lastTarget: sumOf(rows, 'lastTarget'),
    lastResult: sumOf(rows, 'lastResult'),
    requiredDaily: sumOf(rows, 'requiredDaily'),
    growth: growthOf({ target: sumOf(compared, 'target'), lastResult: sumOf(compared, 'lastResult') }),
  };
}
