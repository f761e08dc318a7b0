import { dayIn, dayOfMonth, daysInMonth, monthOf, type Day, type Month } from '../calendar/dates';
import { sumOver, type Curve } from '../figures/curves';
import {
  closingRate,
  daysToGo,
  decidingRate,
  extrapolate,
  latestRate,
  requiredDailyOf,
  verdictAt,
  type Progress,
  type RunRate,
} from './pace';
import { isProjecting, remainingOf, shareAtRate, type Period } from './display';

const EARLY_DAYS = 5;

type Joined = { joinedOn: Day | null };

/** The day of joining, if it is in this month. */
export function joinedDuring({ joinedOn }: Joined, month: Month): Day | null {
  return joinedOn !== null && monthOf(joinedOn) === month ? joinedOn : null;
}

/** The projection rests on fewer than five finished days of the creator's own. */
export function isEarlyEstimate(creator: Progress & Joined, period: Period): boolean {
  const joined = joinedDuring(creator, period.month);
  const finished = creator.finishedThrough === null ? 0 : dayOfMonth(creator.finishedThrough);
  return isProjecting(creator, period) && finished - (joined ? dayOfMonth(joined) - 1 : 0) < EARLY_DAYS;
}

/** Figures that stop before today are shown "as of" their last day. */
export function asOfDay({ figuresThrough }: Pick<Progress, 'figuresThrough'>, today: Day): Day | null {
  return figuresThrough === today ? null : figuresThrough;
}

export function hasRunningDay(progress: Pick<Progress, 'figuresThrough' | 'finishedThrough'>): boolean {
  return progress.finishedThrough !== null && progress.finishedThrough !== progress.figuresThrough;
}

/** Whether a day had not ended when the month's figures were taken. */
export function isRunningDay(
  progress: Pick<Progress, 'figuresThrough' | 'finishedThrough'>,
  day: Day,
): boolean {
  const { figuresThrough, finishedThrough } = progress;
  return figuresThrough !== null && monthOf(day) === monthOf(figuresThrough) && day > (finishedThrough ?? '');
}

type RunningDayNote = 'on_pace_at_close' | 'behind_at_close' | 'lifted_today';

/** Why the badge is what it is, when last night's close and the running day lead to different verdicts. */
export function runningDayNote(progress: Progress, period: Period): RunningDayNote | null {
  const { target } = progress;
  const [latest, closing, deciding] = [latestRate(progress), closingRate(progress), decidingRate(progress)];
  if (target === null || !latest || !closing || !deciding) return null;
  if (!isProjecting(progress, period) || latest.diamonds >= target) return null;
  const atClose = verdictAt(closing, target, period.month);
  if (atClose === verdictAt(latest, target, period.month)) return null;
  if (atClose !== verdictAt(deciding, target, period.month)) return 'lifted_today';
  return atClose === 'on_pace' ? 'on_pace_at_close' : 'behind_at_close';
}

/** diamonds ÷ days × monthDays = projected */
export interface ProjectionSum extends RunRate {
  through: Day;
  monthDays: number;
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
export function arithmeticOf(progress: Progress, period: Period): PaceArithmetic {
  const { month, today } = period;
  const monthDays = daysInMonth(month);
  const sumAt = (rate: RunRate | null): ProjectionSum | null =>
    rate && isProjecting(progress, period)
      ? {
          ...rate,
          through: dayIn(month, rate.days),
          monthDays,
          projected: extrapolate(rate, month),
          share: progress.target === null ? null : shareAtRate(rate, progress.target, month),
        }
      : null;
  const daily = requiredDailyOf(progress, month, today);
  const remaining = remainingOf(progress);
  const days = daysToGo(progress, month, today);
  return {
    projection: sumAt(latestRate(progress)),
    atClose: hasRunningDay(progress) ? sumAt(closingRate(progress)) : null,
    required:
      daily && remaining ? { remaining, from: dayIn(month, monthDays - days + 1), days, daily } : null,
  };
}

/** The share of the target that last night's close projected, when that and not today's gave the badge. */
export function decidingShareAtClose(progress: Progress, period: Period): number | null {
  const note = runningDayNote(progress, period);
  return note === null || note === 'lifted_today'
    ? null
    : (arithmeticOf(progress, period).atClose?.share ?? null);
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
