import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { TierMonth } from '@agency/core/tiers/history';
import { defaultTierFloors, tierOf } from '@agency/core/tiers/ladder';
import type { Scope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';

/**
 * Gives each month's tier ladder. A closed month keeps the one it ended with, and a month from before the
 * agency was created has the one that the agency started with.
 */
export async function tierLadders(scope: Scope): Promise<(month: Month) => number[]> {
  const closed = await scope.db
    .selectFrom('closedTierFloors')
    .select(['month', 'floors'])
    .where('agencyId', '=', scope.agency.id)
    .orderBy('month', 'desc')
    .execute();
  return (month) => {
    if (month >= scope.agency.openMonth) return tierFloorsOf(scope);
    const ended = closed.find((row) => row.month <= month);
    return ended ? (JSON.parse(ended.floors) as number[]) : defaultTierFloors(scope.agency.country);
  };
}

/** A creator's tier in each of `months`, by that month's own ladder. */
export async function tierMonthsOf(
  scope: Scope,
  creatorId: string,
  months: readonly Month[],
): Promise<TierMonth[]> {
  const floorsIn = await tierLadders(scope);
  const rows = await scope.db
    .selectFrom('standings')
    .select(['month', 'diamonds', 'statedTier', 'tierMove'])
    .where('creatorId', '=', creatorId)
    .execute();
  const standings = new Map(rows.map((row) => [row.month, row]));
  return months.map((month) => {
    const { statedTier = null, tierMove = null } = standings.get(month) ?? {};
    const lastMonthDiamonds = standings.get(addMonths(month, -1))?.diamonds ?? null;
    return { month, tier: tierOf({ statedTier, lastMonthDiamonds }, floorsIn(month)), tierMove };
  });
}
