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

/** A running total against its target, in any measure. Days are counted from the first one that counts. */
export interface Progress {
  target: number | null;
  total: number | null;
  /** The total at the end of the last finished day, when that is known and a later day is running. */
  totalAtClose: number | null;
  /** The days that the total covers. */
  covered: number;
  /** Those of them that had ended when it was taken. */
  finished: number;
  /** All the days there are. */
  length: number;
  /** Nothing more is expected. */
  stopped: boolean;
}

/** A total, and the number of days that it took. */
export interface Rate {
  total: number;
  days: number;
}

/** The rate that the displayed projection uses. */
export function latestRate({ total, covered }: Progress): Rate | null {
  return total === null || covered === 0 ? null : { total, days: covered };
}

/** The rate at the end of the last finished day. */
export function closingRate({ total, totalAtClose, finished }: Progress): Rate | null {
  return total === null || finished === 0 ? null : { total: totalAtClose ?? total, days: finished };
}

/** The better of the two rates: a running day can clear a flag but cannot raise one. */
export function betterRate(progress: Progress): Rate | null {
  const latest = latestRate(progress);
  const closing = closingRate(progress);
  if (!latest || !closing) return null;
  return latest.total * closing.days >= closing.total * latest.days ? latest : closing;
}

/** The straight line: what a rate comes to over `days` days. Every projection and target line is drawn with it. */
export function extrapolate(rate: Rate, days: number): number {
  return Math.round((rate.total * days) / rate.days);
}

/** Compared in integers, so exactly 90% is not at risk. */
export function verdictAt(rate: Rate, target: number, length: number): 'at_risk' | 'behind' | 'on_pace' {
  const reach = rate.total * length * 100;
  if (reach < target * rate.days * RISK_PERCENT) return 'at_risk';
  return reach < target * rate.days * 100 ? 'behind' : 'on_pace';
}

export function projectionOf(progress: Progress, rate = latestRate(progress)): number | null {
  return rate && !progress.stopped ? extrapolate(rate, progress.length) : progress.total;
}

export function paceAt(progress: Progress, rate = betterRate(progress)): Pace {
  const { target, total, length } = progress;
  if (target === null) return 'no_target';
  if (total !== null && total >= target) return 'reached';
  if (progress.stopped) return 'missed';
  if (total === null) return 'no_figures';
  if (progress.finished === length) return 'missed';
  return rate ? verdictAt(rate, target, length) : 'too_early';
}

/** What remains, spread over `days`: at least 1 while anything does. */
export function requiredPerDay(target: number, total: number | null, days: number): number {
  const remaining = target - (total ?? 0);
  return remaining <= 0 ? 0 : Math.max(1, Math.round(remaining / days));
}
