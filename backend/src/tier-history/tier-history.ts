import { addMonths } from '@agency/core/calendar/dates';
import { TIER_HISTORY_MONTHS, tierHistoryOf, type TierMonth } from '@agency/core/tiers/history';
import { tierOf } from '@agency/core/tiers/ladder';
import { requireCreator } from '../access/creators';
import type { Scope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';

export async function listTierHistory(scope: Scope, creatorId: string): Promise<TierMonth[]> {
  await requireCreator(scope, creatorId);
  const floors = tierFloorsOf(scope);
  const rows = await scope.db
    .selectFrom('standings')
    .select(['month', 'statedTier', 'lastMonthDiamonds', 'tierMove'])
    .where('creatorId', '=', creatorId)
    .where('month', '>=', addMonths(scope.month, -TIER_HISTORY_MONTHS))
    .where('month', '<=', scope.month)
    .execute();
  return tierHistoryOf(rows.map((row) => ({ ...row, tier: tierOf(row, floors) })));
}
