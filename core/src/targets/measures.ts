import { z } from 'zod';
import { daysInMonth, type Month } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { readWhole, type Locale } from '../text/typed-numbers';

/** Diamonds, valid LIVE days and whole LIVE hours. */
export const TARGET_MEASURES = ['diamonds', 'days', 'hours'] as const;
export type TargetMeasure = (typeof TARGET_MEASURES)[number];

/** `null` is no target. */
export type Targets = Record<TargetMeasure, number | null>;

export const LARGEST_TARGET = { diamonds: LIMITS.target, days: 31, hours: 31 * 24 } as const;

/** No rule or carry-over asks for more days than the month has. */
export function withinMonth(measure: TargetMeasure, target: number, month: Month): number {
  return measure === 'days' ? Math.min(target, daysInMonth(month)) : target;
}

/** What each measure's values are called on a creator, in an edit and in a baseline. */
export const FIELDS = {
  diamonds: {
    target: 'target',
    edit: 'diamondsTarget',
    expected: 'expected',
    lastTarget: 'lastTarget',
    lastResult: 'lastResult',
  },
  days: {
    target: 'daysTarget',
    edit: 'daysTarget',
    expected: 'expectedDays',
    lastTarget: 'lastDaysTarget',
    lastResult: 'lastDays',
  },
  hours: {
    target: 'hoursTarget',
    edit: 'hoursTarget',
    expected: 'expectedHours',
    lastTarget: 'lastHoursTarget',
    lastResult: 'lastHours',
  },
} as const;

export function byMeasure<T>(of: (measure: TargetMeasure) => T): Record<TargetMeasure, T> {
  return { diamonds: of('diamonds'), days: of('days'), hours: of('hours') };
}

/** Leaves out the measures for which `of` gives `undefined`. */
export function someTargets(of: (measure: TargetMeasure) => number | null | undefined): Partial<Targets> {
  return Object.fromEntries(Object.entries(byMeasure(of)).filter(([, value]) => value !== undefined));
}

export const targetValue = byMeasure((measure) => z.int().min(1).max(LARGEST_TARGET[measure]));

export type NumberProblem = 'unreadable' | 'too_large';
export type TypedTarget = { target: number | null } | { problem: NumberProblem };

/** A target as typed in a field that started with `shown`. Nothing and 0 both mean no target. */
export function readTarget(text: string, locale: Locale, most: number, shown?: string): TypedTarget {
  const value = text.trim() === '' ? 0 : readWhole(text, locale, shown);
  return value === null ? { problem: 'unreadable' } : asTarget(value, most);
}

export function asTarget(value: number, most: number): TypedTarget {
  if (value > most) return { problem: 'too_large' };
  return value >= 0 ? { target: value === 0 ? null : value } : { problem: 'unreadable' };
}

/** The same for a form, whose schema does the refusing: what cannot be read is NaN. */
export function readFormNumber(text: string, locale: Locale, shown?: string): number | null {
  const typed = readTarget(text, locale, Infinity, shown);
  return 'target' in typed ? typed.target : NaN;
}
