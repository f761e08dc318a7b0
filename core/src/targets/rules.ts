import Big from 'big.js';
import { z } from 'zod';
import { addMonths, firstDayOf, type Month } from '../calendar/dates';
import { count } from '../contract/fields';
import type { Creator } from '../roster/api';
import { nextTierFloor, presentTierFloor } from '../tiers/ladder';
import type { Baseline } from './baseline';
import { FIELDS, LARGEST_TARGET, targetValue, withinMonth, type TargetMeasure } from './measures';

/** How far beyond this month targets and goals can be set. */
export const MONTHS_AHEAD = 12;

export const ROUNDING_STEPS = [1, 100, 1000] as const;
export const USUAL_STEP = 100;

/** A rule raises or lowers by less than these percentages. */
export const PERCENT_BELOW = { raise: 10_000, lower: 100 } as const;

const percent = z
  .string()
  .regex(/^-?\d{1,4}(\.\d{1,10})?$/, 'Expected decimal text such as "-12.5"')
  .refine((value) => Number(value) > -PERCENT_BELOW.lower, `Must be above -${PERCENT_BELOW.lower}`);

const everyRule = {
  /** Only for creators who earned more diamonds than this last month. */
  above: count.optional(),
  /** The default for a creator who joined this month or during the last. */
  joiners: targetValue.diamonds.optional(),
};

const targetRule = z.discriminatedUnion('kind', [
  z.object({
    ...everyRule,
    kind: z.enum(['last_result', 'last_target']),
    percent,
    /** The result is rounded half up to a multiple of this. */
    step: z.literal(ROUNDING_STEPS),
    /** Also given to creators who have nothing to start from. */
    minimum: targetValue.diamonds.optional(),
  }),
  z.object({ ...everyRule, kind: z.literal('fixed'), amount: targetValue.diamonds }),
  z.object({ ...everyRule, kind: z.enum(['keep_tier', 'next_tier', 'clear']) }),
]);
export type TargetRule = z.infer<typeof targetRule>;
type Adjustment = Extract<TargetRule, { percent: string }>;

export function isTierRule(kind: string): kind is 'keep_tier' | 'next_tier' {
  return kind === 'keep_tier' || kind === 'next_tier';
}

function ruleFor(measure: 'days' | 'hours'): typeof targetRule {
  const most = LARGEST_TARGET[measure];
  const amountsIn = (rule: { joiners?: number; minimum?: number; amount?: number }): number[] =>
    [rule.joiners, rule.minimum, rule.amount].filter((amount) => amount !== undefined);
  return targetRule
    .refine(({ kind }) => !isTierRule(kind), 'Tiers are a matter of diamonds')
    .refine((rule) => amountsIn(rule).every((amount) => amount <= most), `Amounts must be at most ${most}`);
}

/** A rule for each measure that it sets. */
export const ruleSet = z
  .object({ diamonds: targetRule, days: ruleFor('days'), hours: ruleFor('hours') })
  .partial();
export type RuleSet = z.infer<typeof ruleSet>;

export type RuleSubject = Baseline & Pick<Creator, 'status' | 'unlisted' | 'joinedOn' | 'tier'>;

/** The month that targets are for, and its tiers. */
export interface RuleContext {
  month: Month;
  tierFloors: readonly number[];
}

export type SkipReason =
  | 'left'
  | 'unlisted'
  | 'not_above'
  | 'no_result'
  | 'no_last_target'
  | 'first_tier'
  | 'top_tier'
  | 'too_large';
export type RuleOutcome = { target: number | null } | { skipped: SkipReason };

function adjusted(base: number | null, adjustment: Adjustment, lacking: SkipReason): RuleOutcome {
  const { step, minimum } = adjustment;
  if (!base) return minimum === undefined ? { skipped: lacking } : { target: minimum };
  const steps = Big(adjustment.percent)
    .plus(100)
    .times(base)
    .div(100 * step)
    .round(0, Big.roundHalfUp);
  return { target: Math.max(steps.toNumber() * step, step, minimum ?? 0) };
}

function byTier(
  kind: 'keep_tier' | 'next_tier',
  subject: RuleSubject,
  floors: readonly number[],
): RuleOutcome {
  const { lastResult, estimated, tier } = subject;
  if (!lastResult) return { skipped: 'no_result' };
  // The tier on show rests on last month's diamonds so far, and a rule on where they are heading.
  const present = presentTierFloor({ tier: estimated ? null : tier, lastMonthDiamonds: lastResult }, floors);
  if (kind === 'keep_tier') return present === 0 ? { skipped: 'first_tier' } : { target: present };
  const next = nextTierFloor(present, floors);
  return next === null ? { skipped: 'top_tier' } : { target: next };
}

function plainOutcome(
  rule: TargetRule,
  measure: TargetMeasure,
  subject: RuleSubject,
  floors: readonly number[],
): RuleOutcome {
  if (rule.above !== undefined && (subject.lastResult ?? 0) <= rule.above) return { skipped: 'not_above' };
  switch (rule.kind) {
    case 'fixed':
      return { target: rule.amount };
    case 'clear':
      return { target: null };
    case 'last_result':
      return adjusted(subject[FIELDS[measure].lastResult], rule, 'no_result');
    case 'last_target':
      return adjusted(subject[FIELDS[measure].lastTarget], rule, 'no_last_target');
    case 'keep_tier':
    case 'next_tier':
      return byTier(rule.kind, subject, floors);
  }
}

/** Why a creator is given no target, whatever the rule. */
export function absenceOf({ status, unlisted }: RuleSubject): 'left' | 'unlisted' | null {
  if (status === 'left') return 'left';
  return unlisted ? 'unlisted' : null;
}

/** Without a whole month behind them. */
export function isJoiner({ joinedOn, lastResult, lastTarget }: RuleSubject, month: Month): boolean {
  return joinedOn === null
    ? (lastResult ?? lastTarget) === null
    : joinedOn > firstDayOf(addMonths(month, -1));
}

export function outcomeOf(
  rule: TargetRule,
  measure: TargetMeasure,
  subject: RuleSubject,
  { month, tierFloors }: RuleContext,
): RuleOutcome {
  const absence = absenceOf(subject);
  if (absence && rule.kind !== 'clear') return { skipped: absence };
  const outcome = plainOutcome(rule, measure, subject, tierFloors);
  const ruled = 'target' in outcome ? outcome.target : null;
  // A few days' result is no measure of a month, so the default is also the least that a joiner gets.
  const target =
    rule.joiners && isJoiner(subject, month)
      ? Math.max(rule.joiners, (subject.lastResult && ruled) ?? 0)
      : ruled;
  if (target === null) return outcome;
  const fitting = withinMonth(measure, target, month);
  return fitting > LARGEST_TARGET[measure] ? { skipped: 'too_large' } : { target: fitting };
}
