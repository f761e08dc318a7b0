import { addMonths, monthsFrom } from '@agency/core/calendar/dates';
import { TIER_HISTORY_MONTHS, tierHistoryOf, type TierMonth } from '@agency/core/tiers/history';
import { requireCreator } from '../access/creators';
import type { Scope } from '../access/scope';
import { tierMonthsOf } from '../creators/tiers';

export async function listTierHistory(scope: Scope, creatorId: string): Promise<TierMonth[]> {
  await requireCreator(scope, creatorId);
  const months = monthsFrom(addMonths(scope.month, -TIER_HISTORY_MONTHS), scope.month);
  return tierHistoryOf(await tierMonthsOf(scope, creatorId, months));
}
