import { readFormNumber, type TargetMeasure } from '@agency/core/targets/measures';
import {
  PERCENT_BELOW,
  ruleSet,
  USUAL_STEP,
  type RuleSet,
  type TargetRule,
} from '@agency/core/targets/rules';
import { asTyped, readDecimal, type Locale } from '@agency/core/text/typed-numbers';

/** A rule as it is typed. A level is a fixed number of `days` and of `hours`. */
export interface RuleFields {
  subject: TargetMeasure | 'level';
  kind: TargetRule['kind'];
  direction: keyof typeof PERCENT_BELOW;
  percent: string;
  step: number;
  minimum: string;
  amount: string;
  days: string;
  hours: string;
  above: string;
  repeat: boolean;
  joiners: string;
}

export const BLANK_RULE: RuleFields = {
  subject: 'diamonds',
  kind: 'last_result',
  direction: 'raise',
  percent: '',
  step: USUAL_STEP,
  minimum: '',
  amount: '',
  days: '',
  hours: '',
  above: '',
  repeat: false,
  joiners: '',
};

export function percentOf({ percent, direction }: RuleFields, locale: Locale): string | null {
  const size = readDecimal(percent.replace(/[%٪]/, '').trim() || '0', locale);
  if (size === null || Number(size) >= PERCENT_BELOW[direction]) return null;
  return direction === 'lower' ? `-${size}` : size;
}

/** Nothing while a field that the rule needs is empty or unreadable. */
export function rulesOf(fields: RuleFields, locale: Locale): RuleSet | undefined {
  const { subject, kind } = fields;
  const numberIn = (text: string): number | undefined => readFormNumber(text, locale) ?? undefined;
  const above = fields.above.trim() === '' ? undefined : (numberIn(fields.above) ?? 0);
  const fixed = (text: string): object => ({ kind: 'fixed', amount: numberIn(text), above });
  const rule = {
    kind,
    above,
    percent: percentOf(fields, locale),
    step: subject === 'diamonds' ? fields.step : 1,
    minimum: numberIn(fields.minimum),
    amount: numberIn(fields.amount),
    joiners: fields.repeat ? numberIn(fields.joiners) : undefined,
  };
  const rules =
    subject === 'level' ? { days: fixed(fields.days), hours: fixed(fields.hours) } : { [subject]: rule };
  return ruleSet.safeParse(rules).data;
}

/** A standing rule, to be edited. */
export function fieldsOf(measure: TargetMeasure, rule: TargetRule, locale: Locale): RuleFields {
  const typed = (value: number | string | undefined): string => asTyped(value ?? '', locale);
  return {
    ...BLANK_RULE,
    subject: measure,
    kind: rule.kind,
    above: typed(rule.above),
    repeat: true,
    joiners: typed(rule.joiners),
    ...('amount' in rule && { amount: typed(rule.amount) }),
    ...('percent' in rule && {
      direction: rule.percent.startsWith('-') ? 'lower' : 'raise',
      percent: typed(rule.percent.replace('-', '')),
      step: rule.step,
      minimum: typed(rule.minimum),
    }),
  };
}
