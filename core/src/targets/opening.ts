import { FIELDS, withinMonth, type TargetMeasure } from './measures';
import {
  absenceOf,
  outcomeOf,
  type RuleContext,
  type RuleSet,
  type RuleSubject,
  type TargetRule,
} from './rules';

/** How a month starts, for the targets that nobody has set or cleared ahead. */
export interface Opening extends RuleContext {
  /** It takes the place of carry-over for the measures that it sets. */
  standingRule: RuleSet;
  carries: boolean;
}

export interface AutomaticTarget {
  cause: 'carry_over' | 'standing_rule';
  value: number | null;
}

/** `null` where the rule passes the creator over. It has no answer yet for one who is away, and may return. */
export function standingTarget(
  rule: TargetRule,
  measure: TargetMeasure,
  subject: RuleSubject,
  context: RuleContext,
): number | null | undefined {
  if (absenceOf(subject)) return undefined;
  const outcome = outcomeOf(rule, measure, subject, context);
  return 'target' in outcome ? outcome.target : null;
}

export function automaticTarget(
  measure: TargetMeasure,
  subject: RuleSubject,
  opening: Opening,
): AutomaticTarget | null {
  const rule = opening.standingRule[measure];
  if (rule) {
    const value = standingTarget(rule, measure, subject, opening);
    return value === undefined ? null : { cause: 'standing_rule', value };
  }
  const value = subject[FIELDS[measure].lastTarget];
  return opening.carries && subject.status === 'active' && value !== null
    ? { cause: 'carry_over', value: withinMonth(measure, value, opening.month) }
    : null;
}
