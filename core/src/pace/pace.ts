import { dayOfMonth, daysInMonth, lastDayOf, monthOf, type Day, type Month } from '../calendar/dates';
import {
  betterRate,
  closingRate,
  extrapolate,
  latestRate,
  projectionOf,
  requiredPerDay,
  type Pace,
  type Progress,
} from './progress';

/** Whether a creator is still with the agency, as far as the exports say. */
export interface Presence {
  status: 'active' | 'left';
  unlisted: boolean;
}

/** The days of a month that a creator's figures speak for. */
export interface Coverage {
  /** The last day the figures cover. */
  figuresThrough: Day | null;
  /** The last covered day that had ended when the figures were taken. */
  finishedThrough: Day | null;
  /** The joining day of a creator who is new this month. Their days count from it. */
  newSince: Day | null;
}

/** One creator's diamonds against their target in a month. */
export interface Earnings extends Presence, Coverage {
  target: number | null;
  diamonds: number | null;
  /** The total at the end of `finishedThrough`, when that is known and a later day is running. */
  diamondsAtClose: number | null;
}

/** They left, or the exports no longer list them, so nothing more is expected of them. */
export function hasStopped({ status, unlisted }: Presence): boolean {
  return status === 'left' || unlisted;
}

/** How many of the month's days, up to and including day `number`, are the creator's own. */
export function ownDays({ newSince }: Pick<Coverage, 'newSince'>, number: number): number {
  return newSince === null ? number : Math.max(0, number - dayOfMonth(newSince) + 1);
}

export function progressOf(
  creator: Presence & Coverage,
  month: Month,
  { target, total, totalAtClose }: Pick<Progress, 'target' | 'total' | 'totalAtClose'>,
): Progress {
  const { figuresThrough, finishedThrough } = creator;
  return {
    target,
    total,
    totalAtClose,
    covered: figuresThrough === null ? 0 : ownDays(creator, dayOfMonth(figuresThrough)),
    finished: finishedThrough === null ? 0 : ownDays(creator, dayOfMonth(finishedThrough)),
    length: ownDays(creator, daysInMonth(month)),
    stopped: hasStopped(creator),
  };
}

export function diamondsProgress(creator: Earnings, month: Month): Progress {
  const { target, diamonds: total, diamondsAtClose: totalAtClose } = creator;
  return progressOf(creator, month, { target, total, totalAtClose });
}

export function projectedOf(creator: Earnings, month: Month): number | null {
  return projectionOf(diamondsProgress(creator, month));
}

/** The projection as it stood when the last day finished. Before any has, the displayed one. */
export function projectedAtClose(creator: Earnings, month: Month): number | null {
  const progress = diamondsProgress(creator, month);
  return projectionOf(progress, closingRate(progress) ?? latestRate(progress));
}

/** The daily average that pace is judged on. None until one of the creator's days has finished. */
export function averageDailyOf(creator: Earnings): number | null {
  const { figuresThrough } = creator;
  const rate =
    figuresThrough === null ? null : betterRate(diamondsProgress(creator, monthOf(figuresThrough)));
  return rate && extrapolate(rate, 1);
}

export function isFinal(creator: Pick<Coverage, 'finishedThrough'>, month: Month): boolean {
  return creator.finishedThrough === lastDayOf(month);
}

/** The days that what remains is spread over: from today, or from the first day without figures. */
export function daysToGo(
  creator: Pick<Coverage, 'figuresThrough' | 'newSince'>,
  month: Month,
  today: Day,
): number {
  const firstUncovered = creator.figuresThrough === null ? 1 : dayOfMonth(creator.figuresThrough) + 1;
  const todayNumber = monthOf(today) === month ? dayOfMonth(today) : 1;
  const length = daysInMonth(month);
  return Math.min(length - Math.min(todayNumber, firstUncovered) + 1, ownDays(creator, length));
}

export function requiredDailyOf(creator: Earnings, month: Month, today: Day): number | null {
  if (creator.target === null || hasStopped(creator) || month < monthOf(today)) return null;
  return requiredPerDay(creator.target, creator.diamonds, daysToGo(creator, month, today));
}

export function isAtRisk(
  creator: Presence & Pick<Coverage, 'finishedThrough'> & { pace: Pace; silent: boolean },
  month: Month,
  today: Day,
): boolean {
  if (creator.pace !== 'at_risk' && !creator.silent) return false;
  return !hasStopped(creator) && month === monthOf(today) && !isFinal(creator, month);
}
