import type { Month } from '../calendar/dates';
import { diamondsProgress, type Earnings } from './pace';
import { betterRate } from './progress';

const LEAST_FINISHED_DAYS = 3;
const TREND_DAYS = 7;
/** Added to a month's diamonds, so that one who has earned none still has an average. */
const FEW_DIAMONDS = 30;

/** A logistic model. `npm run odds` fits these numbers, and docs/odds.md says on what. */
export const CHANCE_WEIGHTS = {
  constant: 0.964,
  stretch: -0.119,
  stretchBySize: -0.358,
  size: -0.908,
  sizeSquared: 0.091,
  daysLeft: 0.2,
  quiet: -0.173,
  trend: 0.241,
};
type ChanceTerms = typeof CHANCE_WEIGHTS;
export const CHANCE_TERMS = Object.keys(CHANCE_WEIGHTS) as (keyof ChanceTerms)[];

export interface Outlook extends Earnings {
  quietDays: number | null;
  recentDaily: number | null;
}

type ChanceWord = 'likely' | 'possible' | 'unlikely';

export function chanceWordOf(chance: number): ChanceWord {
  if (chance >= 0.6) return 'likely';
  return chance < 0.2 ? 'unlikely' : 'possible';
}

/** The "4" of "about 4 in 10". It never rounds up into the next word's range. */
export function tenthsOf(chance: number): number {
  const tenths = Math.round(chance * 10);
  return chanceWordOf(tenths / 10) === chanceWordOf(chance) ? tenths : tenths - 1;
}

/** What the model weighs. `null` where it has no say: too early, nothing to aim at, or already decided. */
export function chanceTermsOf(creator: Outlook, month: Month): ChanceTerms | null {
  const progress = diamondsProgress(creator, month);
  const { target, total, finished, length, stopped } = progress;
  const rate = betterRate(progress);
  if (target === null || total === null || !rate || finished < LEAST_FINISHED_DAYS) return null;
  if (total >= target || stopped || finished === length) return null;
  const average = (rate.total + FEW_DIAMONDS) / rate.days;
  const stretch = Math.log((target - total) / (length - finished) / average);
  const size = Math.log10(total + FEW_DIAMONDS);
  // Sparse uploads leave the last week unknown, which counts as no trend.
  const recent = finished > TREND_DAYS && total > 0 ? creator.recentDaily : null;
  return {
    constant: 1,
    stretch,
    stretchBySize: stretch * size,
    size,
    sizeSquared: size * size,
    daysLeft: Math.log(length - finished),
    quiet: Math.log1p(Math.min(creator.quietDays ?? 0, finished)),
    trend: recent === null ? 0 : Math.log(0.2 + (0.8 * recent) / average),
  };
}

/** To two decimals, and never certain. */
export function weigh(terms: ChanceTerms, weights: ChanceTerms): number {
  const logOdds = CHANCE_TERMS.reduce((sum, term) => sum + terms[term] * weights[term], 0);
  return Math.min(99, Math.max(1, Math.round(100 / (1 + Math.exp(-logOdds))))) / 100;
}

/** The odds of reaching the diamonds target, from 0 to 1. None before three finished days. */
export function chanceOf(creator: Outlook, month: Month): number | null {
  const terms = chanceTermsOf(creator, month);
  if (terms) return weigh(terms, CHANCE_WEIGHTS);
  const { target, total, finished } = diamondsProgress(creator, month);
  if (target === null || total === null || finished < LEAST_FINISHED_DAYS) return null;
  return total >= target ? 1 : 0;
}
