import { addMonths, dayIn, daysBetween, type Day, type Month } from '../calendar/dates';
import { seriesOf, sumOverFinished, type Curve, type Series, type SeriesByMonth } from '../figures/curves';
import { paceOf, projectedOf, type Pace, type Progress } from './pace';
import { latestValue, type Measure, type Reading, type TierMove } from '../figures/readings';

const SILENT_DAYS = 3;
const RECENT_DAYS = 7;

export interface StandingInputs {
  month: Month;
  readings: readonly Reading[];
  lastMonthReadings: readonly Reading[];
  target: number | null;
  status: Progress['status'];
  joinedOn: Day | null;
}

/** Everything about a creator's month that does not depend on the clock. */
export interface Standing extends Omit<Progress, 'status'> {
  liveMinutes: number | null;
  liveDays: number | null;
  projected: number | null;
  pace: Pace;
  silent: boolean;
  /** Average diamonds over the last seven finished days. */
  recentDaily: number | null;
  lastMonthDiamonds: number | null;
  statedTier: string | null;
  tierMove: TierMove | null;
  curve: Curve;
}

export function standingOf(inputs: StandingInputs): Standing {
  const { month, readings, lastMonthReadings, joinedOn } = inputs;
  const lastMonth = addMonths(month, -1);
  const seriesFor = (measure: Measure): [Series, Series, SeriesByMonth] => {
    const current = seriesOf(readings, measure, month, joinedOn);
    const previous = seriesOf(lastMonthReadings, measure, lastMonth, joinedOn);
    return [
      current,
      previous,
      (wanted) => (wanted === month ? current : wanted === lastMonth ? previous : undefined),
    ];
  };
  const [{ curve, finished, total: diamonds }, previous, diamondsIn] = seriesFor('diamonds');
  const [minutes, , minutesIn] = seriesFor('liveMinutes');

  const covered = curve.length - 1;
  const atClose = finished > 0 && finished < covered ? (curve[finished] ?? null) : null;
  const progress = {
    status: inputs.status,
    target: inputs.target,
    diamonds,
    figuresThrough: covered > 0 ? dayIn(month, covered) : null,
    finishedThrough: finished > 0 ? dayIn(month, finished) : null,
    // A correction downwards also corrects the close.
    diamondsAtClose: atClose === null || diamonds === null ? null : Math.min(atClose, diamonds),
  };

  const lastFinished =
    progress.finishedThrough ?? (previous.finished > 0 ? dayIn(lastMonth, previous.finished) : null);
  const lastDays = (seriesIn: SeriesByMonth, count: number): number | null =>
    lastFinished === null || (joinedOn !== null && daysBetween(joinedOn, lastFinished) < count - 1)
      ? null
      : sumOverFinished(seriesIn, lastFinished, count);
  const recent = lastDays(diamondsIn, RECENT_DAYS);

  // Spelled out: adding fields after a spread is many times slower, and an import does this thousands of times.
  return {
    target: progress.target,
    diamonds,
    figuresThrough: progress.figuresThrough,
    finishedThrough: progress.finishedThrough,
    diamondsAtClose: progress.diamondsAtClose,
    liveMinutes: minutes.total,
    liveDays: latestValue(readings, 'liveDays'),
    projected: projectedOf(progress, month),
    pace: paceOf(progress, month),
    silent: inputs.status === 'active' && lastDays(minutesIn, SILENT_DAYS) === 0,
    recentDaily: recent === null ? null : Math.round(recent / RECENT_DAYS),
    lastMonthDiamonds: previous.total,
    statedTier: latestValue(readings, 'tier'),
    tierMove: latestValue(readings, 'tierMove'),
    curve,
  };
}
