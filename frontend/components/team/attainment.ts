import { reachedShare } from '@agency/core/pace-display';
import type { Totals } from '@agency/core/totals';

/** A group's attainment, ready to print. */
export function shownAttainment({ targetedDiamonds, target }: Totals): number | null {
  return reachedShare({ diamonds: targetedDiamonds, target });
}
