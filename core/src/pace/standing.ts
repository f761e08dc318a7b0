import {
  addMonths,
  dayIn,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  monthOf,
  type Day,
  type Month,
} from '../calendar/dates';
import { seriesOf, sumOver, type Curve, type Series } from '../figures/curves';
import { latestValue, type Reading, type TierMove } from '../figures/readings';
import { isFinal, type Coverage } from './pace';

/** Raise this with any change to what `standingOf` gives. Stored standings are then rebuilt by themselves. */
export const STANDING_RULES = 1;

const RECENT_DAYS = 7;

/** What the figures say of a creator's month. It depends on no target, no other creator and no clock. */
export interface Standing extends Coverage {
  diamonds: number | null;
  diamondsAtClose: number | null;
  /** LIVE time has dates of its own, since an export can leave its column out. */
  liveMinutes: number | null;
  minutesAtClose: number | null;
  minutesThrough: Day | null;
  minutesFinishedThrough: Day | null;
  liveDays: number | null;
  /** The days of the month that could still become valid LIVE days. */
  openDays: number | null;
  /** Finished days in a row without LIVE, ending on `quietThrough`. */
  quietDays: number | null;
  quietThrough: Day | null;
  /** Average diamonds over the last seven finished days. */
  recentDaily: number | null;
  lastMonthDiamonds: number | null;
  statedTier: string | null;
  tierMove: TierMove | null;
}

interface ChartedStanding extends Standing {
  curve: Curve;
}

/** The creator's newest standing of any month before the one in hand. */
export type Earlier = { month: Month } & Pick<
  Standing,
  'diamonds' | 'finishedThrough' | 'quietDays' | 'quietThrough' | 'recentDaily'
>;

interface StandingInputs {
  month: Month;
  readings: readonly Reading[];
  earlier: (Earlier & { curve: Curve }) | undefined;
  joinedOn: Day | null;
}

function lastMonthOf<E extends Earlier>(earlier: E | undefined, month: Month): E | undefined {
  return earlier?.month === addMonths(month, -1) ? earlier : undefined;
}

/** A month without figures of its own has only what the month before hands on. */
export function openingStanding(month: Month, earlier: Earlier | undefined): Standing {
  const last = lastMonthOf(earlier, month);
  return {
    figuresThrough: null,
    finishedThrough: null,
    newSince: null,
    diamonds: null,
    diamondsAtClose: null,
    liveMinutes: null,
    minutesAtClose: null,
    minutesThrough: null,
    minutesFinishedThrough: null,
    liveDays: null,
    openDays: null,
    quietDays: last?.quietDays ?? null,
    quietThrough: last?.quietThrough ?? null,
    recentDaily: last?.recentDaily ?? null,
    lastMonthDiamonds: last?.diamonds ?? null,
    statedTier: null,
    tierMove: null,
  };
}

/** Whether what a standing hands on to the next month can include something from the month before it. */
export function reachesBack({
  finishedThrough,
  quietDays,
}: Pick<Standing, 'finishedThrough' | 'quietDays'>): boolean {
  const finished = finishedThrough === null ? 0 : dayOfMonth(finishedThrough);
  return finished < RECENT_DAYS || (quietDays ?? 0) >= finished;
}

function covered({ curve }: Series): number {
  return curve.length - 1;
}

function totalAtClose(series: Series): number | null {
  const { curve, finished, total } = series;
  const atClose = finished > 0 && finished < covered(series) ? (curve[finished] ?? null) : null;
  // A correction downwards also corrects the close.
  return atClose === null || total === null ? null : Math.min(atClose, total);
}

/** The joining day, unless it is in another month or the figures show that the creator is returning. */
function newSinceOf({ month, readings, earlier, joinedOn }: StandingInputs, validDays: Series): Day | null {
  if (joinedOn === null || monthOf(joinedOn) !== month || earlier) return null;
  const first = dayOfMonth(joinedOn);
  if (readings.some((reading) => reading.day < first)) return null;
  return validDays.total !== null && validDays.total > covered(validDays) - first + 1 ? null : joinedOn;
}

/** A running day is still open, unless the figures prove that it has already been counted. */
function openDaysOf(validDays: Series, month: Month): number | null {
  const { total, finished } = validDays;
  if (total === null) return null;
  const counted = finished < covered(validDays) && total > (totalAtClose(validDays) ?? finished);
  return daysInMonth(month) - finished - Number(counted);
}

/** The days without LIVE that end on day `finished`, reaching back into last month where they can. */
function quietRun(minutes: Series, finished: number, last: Earlier | undefined): number | null {
  if (finished === 0) return last?.quietDays ?? null;
  if (minutes.finished < finished) return null;
  let run = 0;
  while (run < finished && sumOver(minutes.curve, finished - run, finished - run) === 0) run++;
  return run === finished && last && isFinal(last, last.month) ? run + (last.quietDays ?? 0) : run;
}

function recentDailyOf({ curve, finished }: Series, last: StandingInputs['earlier']): number | null {
  if (finished === 0) return last?.recentDaily ?? null;
  const fromLastMonth = Math.max(0, RECENT_DAYS - finished);
  const own = sumOver(curve, Math.max(1, finished - RECENT_DAYS + 1), finished);
  const ended = last && isFinal(last, last.month) ? last.curve : [];
  const before = fromLastMonth === 0 ? 0 : sumOver(ended, ended.length - fromLastMonth, ended.length - 1);
  return own === null || before === null ? null : Math.round((own + before) / RECENT_DAYS);
}

export function standingOf(inputs: StandingInputs): ChartedStanding {
  const { month, readings, joinedOn } = inputs;
  const last = lastMonthOf(inputs.earlier, month);
  const diamonds = seriesOf(readings, 'diamonds', month, joinedOn);
  const minutes = seriesOf(readings, 'liveMinutes', month, joinedOn);
  const validDays = seriesOf(readings, 'liveDays', month, joinedOn);
  const dayOrNone = (number: number): Day | null => (number > 0 ? dayIn(month, number) : null);

  const finishedThrough = dayOrNone(diamonds.finished);
  const newestFinished = finishedThrough ?? last?.quietThrough ?? null;
  const sinceJoining =
    joinedOn === null || newestFinished === null || monthOf(joinedOn) > month
      ? Infinity
      : Math.max(0, daysBetween(joinedOn, newestFinished) + 1);
  const quiet = quietRun(minutes, diamonds.finished, last);

  return {
    figuresThrough: dayOrNone(covered(diamonds)),
    finishedThrough,
    newSince: newSinceOf(inputs, validDays),
    diamonds: diamonds.total,
    diamondsAtClose: totalAtClose(diamonds),
    liveMinutes: minutes.total,
    minutesAtClose: totalAtClose(minutes),
    minutesThrough: dayOrNone(covered(minutes)),
    minutesFinishedThrough: dayOrNone(minutes.finished),
    liveDays: validDays.total,
    openDays: openDaysOf(validDays, month),
    quietDays: quiet === null ? null : Math.min(quiet, sinceJoining),
    quietThrough: newestFinished,
    recentDaily: sinceJoining < RECENT_DAYS ? null : recentDailyOf(diamonds, last),
    lastMonthDiamonds: last?.diamonds ?? null,
    statedTier: latestValue(readings, 'tier'),
    tierMove: latestValue(readings, 'tierMove'),
    curve: diamonds.curve,
  };
}
