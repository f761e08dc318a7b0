import { FIELDS, type TargetMeasure } from './measures';
import { absenceOf, outcomeOf, type RuleContext, type RuleSet, type RuleSubject } from './rules';

/** How a month starts, for the targets that nobody has set or cleared ahead. */
export interface Opening extends RuleContext {
  /** It takes the place of carry-over for the measures that it sets. */
  standingRule: RuleSet;
  carries: boolean;
}

export interface AutomaticTarget {
  cause: 'carry_over' | 'standing_rule';
  /** `null` where the standing rule passes the creator over. */
  value: number | null;
}

export function automaticTarget(
  measure: TargetMeasure,
  subject: RuleSubject,
  opening: Opening,
): AutomaticTarget | null {
  const rule = opening.standingRule[measure];
  if (rule) {
    if (absenceOf(subject)) return null;
    const outcome = outcomeOf(rule, measure, subject, opening);
    return { cause: 'standing_rule', value: 'target' in outcome ? outcome.target : null };
  }
  const value = subject[FIELDS[measure].lastTarget];
  return opening.carries && subject.status === 'active' && value !== null
    ? { cause: 'carry_over', value }
    : null;
}
