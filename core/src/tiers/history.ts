import { addMonths, type Month } from '../calendar/dates';
import type { TierMove } from '../figures/readings';

export const TIER_HISTORY_MONTHS = 12;

export interface TierMonth {
  month: Month;
  tier: string | null;
  tierMove: TierMove | null;
}

function moveBetween(before: string | null | undefined, after: string | null): TierMove | null {
  const rise = Number(after ?? NaN) - Number(before ?? NaN);
  if (Number.isNaN(rise)) return null;
  if (rise === 0) return 'maintained';
  return rise > 0 ? 'ranked_up' : 'not_maintained';
}

/** Newest first. A move stated by the portal wins; otherwise numbered tiers of adjacent months give it. */
export function tierHistoryOf(months: readonly TierMonth[]): TierMonth[] {
  const tiers = new Map(months.map(({ month, tier }) => [month, tier]));
  return months
    .map(({ month, tier, tierMove }) => ({
      month,
      tier,
      tierMove: tierMove ?? moveBetween(tiers.get(addMonths(month, -1)), tier),
    }))
    .filter(({ tier, tierMove }) => tier !== null || tierMove !== null)
    .sort((a, b) => (a.month < b.month ? 1 : -1))
    .slice(0, TIER_HISTORY_MONTHS);
}
