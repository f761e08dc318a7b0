import { z } from 'zod';
import { count } from '../contract/fields';
import { countRisk } from '../pace/quiet';
import type { Creator } from '../roster/api';

/** How many creators reached a kind of target, of those who had one. */
const reached = z.object({ reached: count, of: count });

export const tally = z.object({
  diamonds: reached,
  days: reached,
  hours: reached,
  rankUps: count,
  /** As screens count them, with the dormant apart. */
  atRisk: count,
  dormant: count,
});
export type Tally = z.infer<typeof tally>;

export function tallyOf(creators: readonly Creator[]): Tally {
  const counted = (test: (creator: Creator) => boolean): number => creators.filter(test).length;
  const against = (
    target: 'target' | 'daysTarget' | 'hoursTarget',
    pace: 'pace' | 'daysPace' | 'hoursPace',
  ): Tally['diamonds'] => ({
    reached: counted((creator) => creator[pace] === 'reached'),
    of: counted((creator) => creator[target] !== null),
  });
  return {
    diamonds: against('target', 'pace'),
    days: against('daysTarget', 'daysPace'),
    hours: against('hoursTarget', 'hoursPace'),
    rankUps: counted((creator) => creator.rankedUp),
    ...countRisk(creators),
  };
}
