import { dayOfMonth, daysInMonth, monthOf, type Day, type Month } from '../calendar/dates';
import {
  diamondsProgress,
  hasStopped,
  isFinal,
  ownDays,
  type Coverage,
  type Earnings,
  type Presence,
} from './pace';
import { latestRate, RISK_PERCENT, type Pace, type Rate } from './progress';

/** The month on show, and the agency's today. A roster is one. */
export interface Period {
  month: Month;
  today: Day;
}

/** What a badge can say, best first. */
export const SHOWN_PACES = [
  'reached',
  'on_pace',
  'behind',
  'at_risk',
  'missed',
  'awaiting',
  'too_early',
  'no_figures',
  'no_target',
] as const satisfies readonly (Pace | 'awaiting')[];
export type ShownPace = (typeof SHOWN_PACES)[number];

export function isPast({ month, today }: Period): boolean {
  return month < monthOf(today);
}

export function isAhead({ month, today }: Period): boolean {
  return month > monthOf(today);
}

/** The month is over, but its last day is not yet covered and finished. */
export function awaitsFinalFigures(progress: Pick<Coverage, 'finishedThrough'>, period: Period): boolean {
  return isPast(period) && !isFinal(progress, period.month);
}

/** The same, for someone of whom anything is expected: not a leaver, nor one with no figures and no target. */
export function isAwaited(creator: Earnings, period: Period): boolean {
  const isEmpty = creator.figuresThrough === null && creator.target === null;
  return !isEmpty && !hasStopped(creator) && awaitsFinalFigures(creator, period);
}

/** A month that is over has no pace any more: it is reached, missed, or not known yet. */
export function shownPace(
  creator: Pick<Coverage, 'finishedThrough'> & { pace: Pace },
  period: Period,
): ShownPace {
  const settled = creator.pace === 'reached' || creator.pace === 'missed' || creator.pace === 'no_target';
  return !settled && awaitsFinalFigures(creator, period) ? 'awaiting' : creator.pace;
}

/** Whether there is still a rest of the month to project. */
export function isProjecting(progress: Presence & Coverage, period: Period): boolean {
  const open = !isPast(period) && !isFinal(progress, period.month);
  return open && !hasStopped(progress) && progress.figuresThrough !== null;
}

/** Rounds half up, but never up to one of the percentages in `lines` from below it. */
function roundedShare(part: number, whole: number, lines: readonly number[], decimals: number): number {
  const scale = 10 ** decimals;
  const steps = Math.round((part * 100 * scale) / whole);
  const overstates = lines.some((line) => steps === line * scale && part * 100 < whole * line);
  return (overstates ? steps - 1 : steps) / (100 * scale);
}

type Against = Pick<Earnings, 'diamonds' | 'target'>;

/** The share of the target earned, as a fraction ready to print: 100% only once it is reached. */
export function reachedShare({ diamonds, target }: Against, decimals = 0): number | null {
  return diamonds === null || target === null ? null : roundedShare(diamonds, target, [100], decimals);
}

/** The share of the target that a rate leads to, ready to print beside its verdict: at risk is never 90%. */
export function shareAtRate(rate: Rate, target: number, length: number): number {
  return roundedShare(rate.total * length, target * rate.days, [RISK_PERCENT, 100], 0);
}

export function projectedShare(creator: Earnings, period: Period): number | null {
  const progress = diamondsProgress(creator, period.month);
  const rate = latestRate(progress);
  if (!rate || creator.target === null || !isProjecting(creator, period)) return null;
  return shareAtRate(rate, creator.target, progress.length);
}

export function remainingOf({ diamonds, target }: Against): number | null {
  return target === null ? null : Math.max(0, target - (diamonds ?? 0));
}

/** How far the projection falls short of the target. Negative when it goes beyond. */
export function shortfallOf({
  target,
  projected,
}: Record<'target' | 'projected', number | null>): number | null {
  return target === null || projected === null ? null : target - projected;
}

/** Where they should be by now, as a fraction of the target: "now" is the last day the figures cover. */
export function expectedShare(creator: Omit<Earnings, 'diamondsAtClose'>, period: Period): number | null {
  const { target, figuresThrough } = creator;
  if (target === null || figuresThrough === null || !isProjecting(creator, period)) return null;
  return ownDays(creator, dayOfMonth(figuresThrough)) / ownDays(creator, daysInMonth(period.month));
}
