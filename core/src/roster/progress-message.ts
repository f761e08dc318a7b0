import { isProjecting, type Period } from '../pace/display';
import { averageDailyOf, hasStopped } from '../pace/pace';
import type { Creator } from './api';
import { nearTierAim, tierAimsOf, type TierAim } from './tier-aim';

/** A message asks nobody for more than this many times their daily average. */
const MOST_STRETCH = 2;
const USUAL_MONTH_DAYS = 30;

type MessageKind =
  | 'no_figures'
  | 'never_live'
  | 'quiet'
  | 'reached'
  | 'progress'
  /** The target is too far off to quote its daily pace. */
  | 'steady'
  | 'plain';

interface ProgressMessage {
  kind: MessageKind;
  /** A tier worth mentioning. */
  aim: TierAim | null;
  /** Valid days that are still needed, and can still be had. */
  daysShort: number | null;
}

function isRealistic(creator: Creator, daily: number): boolean {
  // Until one of their days has finished, last month is all there is to go by.
  const average = averageDailyOf(creator) ?? (creator.lastMonthDiamonds ?? Infinity) / USUAL_MONTH_DAYS;
  return daily <= MOST_STRETCH * average;
}

function kindFor(creator: Creator, period: Period): MessageKind {
  if (creator.neverLive && !hasStopped(creator)) return 'never_live';
  if (creator.atRisk && creator.silent) return 'quiet';
  if (creator.diamonds === null) return 'no_figures';
  if (creator.pace === 'reached') return 'reached';
  if (!creator.requiredDaily || !isProjecting(creator, period)) return 'plain';
  if (isRealistic(creator, creator.requiredDaily)) return 'progress';
  return averageDailyOf(creator) ? 'steady' : 'no_figures';
}

/** What a message to a creator should say about their month. */
export function progressMessageOf(creator: Creator, period: Period): ProgressMessage {
  const { daysTarget, liveDays, daysPace } = creator;
  const kind = kindFor(creator, period);
  const aim = kind === 'quiet' ? nearTierAim(creator, period) : (tierAimsOf(creator, period)[0] ?? null);
  const countsDays = daysPace === 'possible' && kind !== 'never_live' && isProjecting(creator, period);
  return {
    kind,
    aim: aim && averageDailyOf(creator) !== null && isRealistic(creator, aim.requiredDaily) ? aim : null,
    daysShort: countsDays ? (daysTarget ?? 0) - (liveDays ?? 0) : null,
  };
}
