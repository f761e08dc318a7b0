import { dayIn, daysInMonth, monthOf, type Day, type Month } from '../calendar/dates';
import { sumOver, type Curve } from '../figures/curves';
import { daysToGo, diamondsProgress, requiredDailyOf, type Coverage, type Earnings } from './pace';
import { betterRate, closingRate, extrapolate, latestRate, verdictAt, type Rate } from './progress';
import { isProjecting, remainingOf, shareAtRate, type Period } from './display';

const EARLY_DAYS = 5;

type Joined = { joinedOn: Day | null };

/** The day of joining, if it is in this month. */
export function joinedDuring({ joinedOn }: Joined, month: Month): Day | null {
  return joinedOn !== null && monthOf(joinedOn) === month ? joinedOn : null;
}

/** The projection rests on fewer than five finished days of the creator's own. */
export function isEarlyEstimate(creator: Earnings, period: Period): boolean {
  return isProjecting(creator, period) && diamondsProgress(creator, period.month).finished < EARLY_DAYS;
}

/** Figures that stop before today are shown "as of" their last day. */
export function asOfDay({ figuresThrough }: Pick<Coverage, 'figuresThrough'>, today: Day): Day | null {
  return figuresThrough === today ? null : figuresThrough;
}

export function hasRunningDay(progress: Pick<Coverage, 'figuresThrough' | 'finishedThrough'>): boolean {
  return progress.finishedThrough !== null && progress.finishedThrough !== progress.figuresThrough;
}

/** Whether a day had not ended when the month's figures were taken. */
export function isRunningDay(
  progress: Pick<Coverage, 'figuresThrough' | 'finishedThrough'>,
  day: Day,
): boolean {
  const { figuresThrough, finishedThrough } = progress;
  return figuresThrough !== null && monthOf(day) === monthOf(figuresThrough) && day > (finishedThrough ?? '');
}

type RunningDayNote = 'on_pace_at_close' | 'behind_at_close' | 'lifted_today';

/** Why the badge is what it is, when the last finished day and the running day lead to different verdicts. */
export function runningDayNote(creator: Earnings, period: Period): RunningDayNote | null {
  const progress = diamondsProgress(creator, period.month);
  const { target, length } = progress;
  const [latest, closing, better] = [latestRate(progress), closingRate(progress), betterRate(progress)];
  if (target === null || !latest || !closing || !better) return null;
  if (!isProjecting(creator, period) || latest.total >= target) return null;
  const atClose = verdictAt(closing, target, length);
  if (atClose === verdictAt(latest, target, length)) return null;
  if (atClose !== verdictAt(better, target, length)) return 'lifted_today';
  return atClose === 'on_pace' ? 'on_pace_at_close' : 'behind_at_close';
}

/** total ÷ days × length = projected */
export interface ProjectionSum extends Rate {
  through: Day;
  length: number;
  projected: number;
  share: number | null;
}

/** (target − diamonds) ÷ days = daily */
interface RequiredSum {
  remaining: number;
  from: Day;
  days: number;
  daily: number;
}

interface PaceArithmetic {
  projection: ProjectionSum | null;
  /** Only while a later day is running. */
  atClose: ProjectionSum | null;
  required: RequiredSum | null;
}

/** Every number behind a creator's badge, projection and daily pace, for saying it in words. */
export function arithmeticOf(creator: Earnings, period: Period): PaceArithmetic {
  const { month, today } = period;
  const progress = diamondsProgress(creator, month);
  const { target, length } = progress;
  const sumAt = (rate: Rate | null, through: Day | null): ProjectionSum | null =>
    rate && through && isProjecting(creator, period)
      ? {
          ...rate,
          through,
          length,
          projected: extrapolate(rate, length),
          share: target === null ? null : shareAtRate(rate, target, length),
        }
      : null;
  const daily = requiredDailyOf(creator, month, today);
  const remaining = remainingOf(creator);
  const days = daysToGo(creator, month, today);
  const from = dayIn(month, daysInMonth(month) - days + 1);
  return {
    projection: sumAt(latestRate(progress), creator.figuresThrough),
    atClose: hasRunningDay(creator) ? sumAt(closingRate(progress), creator.finishedThrough) : null,
    required: daily && remaining ? { remaining, from, days, daily } : null,
  };
}

/** The one day that brought more than half of the month so far. Early on, one always does. */
export function dominantDay(curve: Curve, month: Month): { day: Day; share: number } | null {
  const total = curve.at(-1) ?? 0;
  if (curve.length <= EARLY_DAYS) return null;
  for (let number = 1; number < curve.length; number++) {
    const diamonds = sumOver(curve, number, number) ?? 0;
    if (diamonds * 2 > total && diamonds <= total)
      return { day: dayIn(month, number), share: diamonds / total };
  }
  return null;
}
