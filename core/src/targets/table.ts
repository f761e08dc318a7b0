import type { Month } from '../calendar/dates';
import type { Period } from '../pace/display';
import { totalsOf, type Totals } from '../pace/totals';
import type { Creator } from '../roster/api';
import type { ClearedTargets } from './api';
import { baselineFinder, type Baseline, type CreatorBaseline } from './baseline';
import { targetsOf, withTargetsOf } from './edits';
import { byMeasure, TARGET_MEASURES, type TargetMeasure, type Targets } from './measures';
import { automaticTarget, type AutomaticTarget, type Opening } from './opening';

/** A creator as the owner sets their targets. Ahead of its month, those are the ones that it will start with. */
export interface TargetRow extends Creator, Baseline {
  /** What the server holds, and so what an edit expects. */
  stored: Targets;
  /** Ahead of its month: the measures that nobody has set or cleared, and what will decide them. */
  undecided: Partial<Record<TargetMeasure, AutomaticTarget['cause'] | 'nothing'>>;
}

export type ComingOpening = Opening & { cleared: ClearedTargets };

/** The row as it will be once these targets are saved. */
export function withSaved(row: TargetRow, saved: Partial<Targets>, period: Period): TargetRow {
  const undecided = Object.fromEntries(
    Object.entries(row.undecided).filter(([measure]) => !(measure in saved)),
  );
  return withTargetsOf({ ...row, stored: { ...row.stored, ...saved }, undecided }, saved, period);
}

/** `opening` is given for a month that has not begun. */
export function tableRows(
  creators: readonly Creator[],
  baselines: readonly CreatorBaseline[],
  period: Period,
  opening?: ComingOpening,
): TargetRow[] {
  const baselineOf = baselineFinder(baselines);
  const cleared = byMeasure((measure) => new Set(opening?.cleared[measure]));
  return creators.map((creator) => {
    // Adding fields after a spread is ten times slower, and a table does this thousands of times.
    const row: TargetRow = {
      stored: targetsOf(creator),
      undecided: {},
      ...baselineOf(creator.id),
      ...creator,
    };
    if (!opening) return row;
    const coming: Partial<Targets> = {};
    for (const measure of TARGET_MEASURES) {
      if (row.stored[measure] !== null || cleared[measure].has(row.id)) continue;
      const automatic = automaticTarget(measure, row, opening);
      row.undecided[measure] = automatic?.cause ?? 'nothing';
      coming[measure] = automatic?.value ?? null;
    }
    return withTargetsOf(row, coming, period);
  });
}

/** How far a target lies above last month's result, as a fraction of that result. */
export function growthOf({ target, lastResult }: Pick<TargetRow, 'target' | 'lastResult'>): number | null {
  return target === null || !lastResult ? null : target / lastResult - 1;
}

type Summed = 'target' | 'lastTarget' | 'lastResult' | 'requiredDaily';

export interface TargetTotals extends Totals, Pick<TargetRow, Summed> {
  /** Over the creators who have both a target and a result to compare it with. */
  growth: number | null;
}

export function sumOf(rows: readonly TargetRow[], field: Summed): number | null {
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
