import { hasStopped, type Presence } from './pace';

export const DAYS_PACES = ['reached', 'possible', 'out_of_reach'] as const;
export type DaysPace = (typeof DAYS_PACES)[number];

interface ValidDays extends Presence {
  daysTarget: number | null;
  liveDays: number | null;
  /** The days of the month that could still become valid LIVE days. */
  openDays: number | null;
}

/** How many of the days left a creator can skip and still reach their target. Negative when too few are left. */
export function spareDaysOf(creator: ValidDays): number | null {
  const { daysTarget, liveDays, openDays } = creator;
  if (daysTarget === null || liveDays === null || liveDays >= daysTarget) return null;
  return (hasStopped(creator) ? 0 : (openDays ?? 0)) - (daysTarget - liveDays);
}

export function daysPaceOf(creator: ValidDays): DaysPace | null {
  if (creator.daysTarget === null || creator.liveDays === null) return null;
  const spare = spareDaysOf(creator);
  if (spare === null) return 'reached';
  return spare < 0 ? 'out_of_reach' : 'possible';
}
