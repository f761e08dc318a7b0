import type { TargetEdit } from './api';
import { editOf, targetsIn, targetsOf } from './edits';
import { LARGEST_TARGET, someTargets, TARGET_MEASURES, type TargetMeasure, type Targets } from './measures';
import { automaticTarget } from './opening';
import {
  absenceOf,
  outcomeOf,
  type RuleContext,
  type RuleOutcome,
  type RuleSet,
  type SkipReason,
} from './rules';
import { sumOf, type TargetRow } from './table';

/** New targets for one creator, before they are saved. */
export interface Proposal {
  row: TargetRow;
  targets: Partial<Targets>;
}

export interface Preview {
  changes: Proposal[];
  /** How many creators were passed over, by reason. */
  skipped: Map<SkipReason, number>;
}

function proposed(row: TargetRow, targets: Partial<Targets>): Proposal[] {
  return Object.keys(targets).length > 0 ? [{ row, targets }] : [];
}

/**
 * Those of the wanted targets that make a difference. One that the month was going to start with anyway does,
 * since it is not stored yet and would follow the month before.
 */
export function proposalsFor(row: TargetRow, wanted: Partial<Targets>): Proposal[] {
  const shown = targetsOf(row);
  const isNews = (measure: TargetMeasure): boolean =>
    wanted[measure] !== shown[measure] || wanted[measure] !== row.stored[measure];
  return proposed(
    row,
    someTargets((measure) => (isNews(measure) ? wanted[measure] : undefined)),
  );
}

function previewOf(
  rows: readonly TargetRow[],
  outcomeFor: (row: TargetRow, measure: TargetMeasure) => RuleOutcome | undefined,
): Preview {
  const preview: Preview = { changes: [], skipped: new Map() };
  for (const row of rows) {
    const wanted: Partial<Targets> = {};
    const reasons = new Set<SkipReason>();
    for (const measure of TARGET_MEASURES) {
      const outcome = outcomeFor(row, measure);
      if (outcome && 'skipped' in outcome) reasons.add(outcome.skipped);
      else wanted[measure] = outcome?.target;
    }
    for (const reason of reasons) preview.skipped.set(reason, (preview.skipped.get(reason) ?? 0) + 1);
    preview.changes.push(...proposalsFor(row, wanted));
  }
  return preview;
}

export function previewRules(rows: readonly TargetRow[], rules: RuleSet, context: RuleContext): Preview {
  return previewOf(
    rows,
    (row, measure) => rules[measure] && outcomeOf(rules[measure], measure, row, context),
  );
}

/** What a month ahead would start with under these standing rules, where that differs from now. */
export function previewStandingRules(
  rows: readonly TargetRow[],
  rules: RuleSet,
  context: RuleContext,
): Preview {
  const opening = { ...context, standingRule: rules, carries: false };
  const changes = rows.flatMap((row) => {
    const targets = someTargets((measure) => {
      if (!rules[measure] || !row.undecided[measure]) return undefined;
      const target = automaticTarget(measure, row, opening)?.value ?? null;
      return target === targetsOf(row)[measure] ? undefined : target;
    });
    return proposed(row, targets);
  });
  return { changes, skipped: previewRules(rows, rules, context).skipped };
}

/** Whole parts of `total` in proportion to `weights`. The largest remainders take what rounding down leaves. */
function apportioned(total: number, weights: readonly number[]): number[] {
  const sum = weights.reduce((all, weight) => all + weight, 0);
  const exact = weights.map((weight) => (total * weight) / sum);
  const spare = total - exact.reduce((all, share) => all + Math.floor(share), 0);
  const ranked = [...exact.entries()].sort(([, one], [, other]) => (other % 1) - (one % 1));
  const raised = new Set(ranked.slice(0, spare).map(([index]) => index));
  return exact.map((share, index) => Math.floor(share) + Number(raised.has(index)));
}

/**
 * Shares a goal out in proportion to last month's diamonds, in multiples of `step`. The targets add up to the
 * goal exactly: the largest takes what is less than a step, and a share of nothing is no target.
 */
export function previewShares(rows: readonly TargetRow[], goal: number, step: number): Preview {
  const sharing = rows
    .flatMap((row) => (!absenceOf(row) && row.lastResult ? [{ id: row.id, weight: row.lastResult }] : []))
    .sort((one, other) => other.weight - one.weight);
  const steps = apportioned(
    Math.floor(goal / step),
    sharing.map(({ weight }) => weight),
  );
  const shares = new Map(
    sharing.map(({ id }, index) => [id, (steps[index] ?? 0) * step + (index === 0 ? goal % step : 0)]),
  );
  return previewOf(rows, (row, measure) => {
    if (measure !== 'diamonds') return undefined;
    const share = shares.get(row.id);
    if (share === undefined) return { skipped: absenceOf(row) ?? 'no_result' };
    return share > LARGEST_TARGET.diamonds ? { skipped: 'too_large' } : { target: share || null };
  });
}

export function previewEdits(rows: readonly TargetRow[], edits: readonly TargetEdit[]): Proposal[] {
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  return edits.flatMap((edit) => {
    const row = rowOf.get(edit.creatorId);
    return row ? proposalsFor(row, targetsIn(edit)) : [];
  });
}

export function editFor({ row, targets }: Proposal): TargetEdit {
  return editOf(row.id, targets, row.stored);
}

/** The total of the rows' diamond targets once the changes, which are to some of them, are made. */
export function totalAfter(rows: readonly TargetRow[], changes: readonly Proposal[]): number | null {
  const shift = changes.reduce(
    (sum, { row, targets: { diamonds = row.target } }) => sum + (diamonds ?? 0) - (row.target ?? 0),
    0,
  );
  return (sumOf(rows, 'target') ?? 0) + shift || null;
}
