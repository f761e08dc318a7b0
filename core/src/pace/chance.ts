import type { Month } from '../calendar/dates';
import { diamondsProgress, type Earnings } from './pace';
import { betterRate } from './progress';

const LEAST_FINISHED_DAYS = 3;

export type ChanceWord = 'likely' | 'possible' | 'unlikely';

export function chanceWordOf(chance: number): ChanceWord {
  if (chance >= 0.6) return 'likely';
  return chance < 0.2 ? 'unlikely' : 'possible';
}

/** The odds of reaching the diamonds target, from 0 to 1. None before three finished days. */
export function chanceOf(creator: Earnings, month: Month): number | null {
  const progress = diamondsProgress(creator, month);
  const { target, total, finished, length } = progress;
  const rate = betterRate(progress);
  if (target === null || total === null || !rate || finished < LEAST_FINISHED_DAYS) return null;
  if (total >= target) return 1;
  if (progress.stopped || finished === length) return 0;
  const stretch = (target - total) / (length - finished) / ((rate.total + 100) / rate.days);
  return Math.round(100 / (1 + Math.exp(0.557 + 1.218 * Math.log(stretch)))) / 100;
}
