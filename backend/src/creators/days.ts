import { addDays, daysFrom, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import type { DailyStat } from '@agency/core/roster/api';
import { dailyStatsOf } from '@agency/core/roster/daily-stats';
import type { Scope } from '../access/scope';
import type { CreatorRow } from '../db/tables/figures';
import { loadReadings } from '../figures/read-ledger';

/** A creator's last `count` days, oldest first, ending today. */
export async function recentDays(
  scope: Scope,
  { id, joinedOn }: CreatorRow,
  count: number,
): Promise<DailyStat[]> {
  const first = addDays(scope.today, 1 - count);
  const readings = await loadReadings(scope, [id], monthsFrom(monthOf(first), scope.month));
  return dailyStatsOf(daysFrom(first, scope.today), (month) => readings(id, month), joinedOn);
}
