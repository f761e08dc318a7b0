import Big from 'big.js';
import type { Language } from '../text/languages';
import { LIMITS } from '../contract/limits';
import { nextTierFloor } from '../tiers/ladder';
import { readWhole } from '../text/typed-numbers';

export const RULE_KINDS = ['last_result', 'last_target', 'fixed', 'next_tier', 'clear'] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

export const ROUNDING_STEPS = [1, 100, 1000] as const;

interface Adjustment {
  /** Exact and signed, such as `"-12.5"`. */
  percent: string;
  /** The result is rounded half up to a multiple of this. */
  step: number;
  /** Also given to creators who have nothing to start from. */
  minimum: number | null;
}

export type TargetRule =
  | ({ kind: 'last_result' | 'last_target' } & Adjustment)
  | { kind: 'fixed'; amount: number }
  | { kind: 'next_tier' | 'clear' };

/** What a rule may start from: the creator's month before the one being planned. */
interface Baseline {
  lastTarget: number | null;
  /** The final total or, until the month is final, its projection. */
  lastResult: number | null;
}

export type SkipReason = 'no_result' | 'no_last_target' | 'top_tier' | 'too_large';
type RuleOutcome = { target: number | null } | { skipped: SkipReason };

function adjusted(base: number | null, adjustment: Adjustment, lacking: SkipReason): RuleOutcome {
  const { percent, step, minimum } = adjustment;
  if (!base) return minimum === null ? { skipped: lacking } : { target: minimum };
  const steps = Big(percent)
    .plus(100)
    .times(base)
    .div(100 * step)
    .round(0, Big.roundHalfUp);
  const target = Math.max(steps.toNumber() * step, step, minimum ?? 0);
  return target > LIMITS.target ? { skipped: 'too_large' } : { target };
}

export function outcomeOf(rule: TargetRule, baseline: Baseline, tierFloors: readonly number[]): RuleOutcome {
  switch (rule.kind) {
    case 'fixed':
      return { target: rule.amount };
    case 'clear':
      return { target: null };
    case 'last_result':
      return adjusted(baseline.lastResult, rule, 'no_result');
    case 'last_target':
      return adjusted(baseline.lastTarget, rule, 'no_last_target');
    case 'next_tier': {
      const floor = nextTierFloor(baseline.lastResult ?? 0, tierFloors);
      return floor === null ? { skipped: 'top_tier' } : { target: floor };
    }
  }
}

export type TypedTarget = { target: number | null } | { problem: 'unreadable' | 'too_large' };

/** A target as typed in a field or a cell. Nothing and 0 both mean no target. */
export function readTarget(text: string, language: Language): TypedTarget {
  const value = text.trim() === '' ? 0 : readWhole(text, language);
  return value === null ? { problem: 'unreadable' } : asTarget(value);
}

export function asTarget(value: number): TypedTarget {
  if (value > LIMITS.target) return { problem: 'too_large' };
  return value >= 0 ? { target: value === 0 ? null : value } : { problem: 'unreadable' };
}

export const MOST_TIERS = 30;

/** The index of the first floor that breaks the ladder, or -1. A ladder starts at 0 and rises. */
export function firstBadFloor(floors: readonly number[]): number {
  return floors.findIndex((floor, index) =>
    index === 0 ? floor !== 0 : floor <= (floors[index - 1] ?? 0) || floor > LIMITS.target,
  );
}

/** How far beyond this month targets can be set. */
export const MONTHS_AHEAD = 12;
