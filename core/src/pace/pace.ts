import { dayOfMonth, daysInMonth, lastDayOf, monthOf, type Day, type Month } from '../calendar/dates';

export const PACES = [
  'no_target',
  'no_figures',
  'reached',
  'missed',
  'too_early',
  'at_risk',
  'behind',
  'on_pace',
] as const;
export type Pace = (typeof PACES)[number];

/** A projection below this share of the target is at risk. */
export const RISK_PERCENT = 90;

/** What pace is judged from: one creator's month. */
export interface Progress {
  target: number | null;
  diamonds: number | null;
  /** The last day the figures cover. */
  figuresThrough: Day | null;
  /** The last covered day that had ended when the figures were taken. */
  finishedThrough: Day | null;
  /** The total at the end of `finishedThrough`, when that is known and a later day is running. */
  diamondsAtClose: number | null;
  status: 'active' | 'left';
}

/** A total, and the number of days that it took. */
export interface RunRate {
  diamonds: number;
  days: number;
}

/** The rate that the displayed projection uses. */
export function latestRate(progress: Progress): RunRate | null {
  const { diamonds, figuresThrough } = progress;
  if (diamonds === null || figuresThrough === null) return null;
  return { diamonds, days: dayOfMonth(figuresThrough) };
}

/** The rate at the end of the last finished day. */
export function closingRate(progress: Progress): RunRate | null {
  const { diamonds, diamondsAtClose, finishedThrough } = progress;
  if (diamonds === null || finishedThrough === null) return null;
  return { diamonds: diamondsAtClose ?? diamonds, days: dayOfMonth(finishedThrough) };
}

export function extrapolate(rate: RunRate, month: Month): number {
  return Math.round((rate.diamonds * daysInMonth(month)) / rate.days);
}

/** Compared in integers, so exactly 90% is not at risk. */
export function verdictAt(rate: RunRate, target: number, month: Month): 'at_risk' | 'behind' | 'on_pace' {
  const reach = rate.diamonds * daysInMonth(month) * 100;
  if (reach < target * rate.days * RISK_PERCENT) return 'at_risk';
  return reach < target * rate.days * 100 ? 'behind' : 'on_pace';
}

/** The better of the two rates: a running day can clear a flag but cannot raise one. */
export function decidingRate(progress: Progress): RunRate | null {
  const latest = latestRate(progress);
  const closing = closingRate(progress);
  if (!latest || !closing) return null;
  return latest.diamonds * closing.days >= closing.diamonds * latest.days ? latest : closing;
}

export function projectedOf(progress: Progress, month: Month): number | null {
  const rate = latestRate(progress);
  return rate && progress.status === 'active' ? extrapolate(rate, month) : progress.diamonds;
}

/** The projection as it stood at the last close. Before any day has closed, the displayed one. */
export function projectedAtClose(progress: Progress, month: Month): number | null {
  const rate = closingRate(progress);
  return rate && progress.status === 'active' ? extrapolate(rate, month) : projectedOf(progress, month);
}

export function isFinal(progress: Pick<Progress, 'finishedThrough'>, month: Month): boolean {
  return progress.finishedThrough === lastDayOf(month);
}

export function paceOf(progress: Progress, month: Month): Pace {
  const { target, diamonds } = progress;
  if (target === null) return 'no_target';
  if (diamonds !== null && diamonds >= target) return 'reached';
  if (progress.status === 'left') return 'missed';
  if (diamonds === null) return 'no_figures';
  if (isFinal(progress, month)) return 'missed';
  const rate = decidingRate(progress);
  return rate ? verdictAt(rate, target, month) : 'too_early';
}

/** The days that what remains is spread over: from today, or from the first day without figures. */
export function daysToGo(progress: Pick<Progress, 'figuresThrough'>, month: Month, today: Day): number {
  const firstUncovered = progress.figuresThrough === null ? 1 : dayOfMonth(progress.figuresThrough) + 1;
  const todayNumber = monthOf(today) === month ? dayOfMonth(today) : 1;
  return daysInMonth(month) - Math.min(todayNumber, firstUncovered) + 1;
}

export function requiredDailyOf(progress: Progress, month: Month, today: Day): number | null {
  if (progress.target === null || progress.status === 'left' || month < monthOf(today)) return null;
  const remaining = progress.target - (progress.diamonds ?? 0);
  return remaining <= 0 ? 0 : Math.max(1, Math.round(remaining / daysToGo(progress, month, today)));
}

export function isAtRisk(
  standing: Pick<Progress, 'status' | 'finishedThrough'> & { pace: Pace; silent: boolean },
  month: Month,
  today: Day,
): boolean {
  if (standing.pace !== 'at_risk' && !standing.silent) return false;
  return standing.status === 'active' && month === monthOf(today) && !isFinal(standing, month);
}
