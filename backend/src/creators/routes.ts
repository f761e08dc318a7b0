import { addDays, daysFrom, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import { dailyStatsOf } from '@agency/core/roster/daily-stats';
import { requireCreator } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { loadReadings } from '../figures/read-ledger';
import { getCreator } from './roster';
import { rosterReply } from './roster-reply';

export const creatorsRoutes: Route[] = [
  route('listCreators', MEMBER_READS, ({ scope, query, request, services }) => {
    const { month = scope.month, leavers, since } = query;
    return rosterReply(scope, services, {
      month,
      leavers,
      since,
      ifNoneMatch: request.headers['if-none-match'],
    });
  }),

  route('getCreator', MEMBER_READS, ({ scope, params, query }) =>
    getCreator(scope, query.month ?? scope.month, params.id),
  ),

  route('getCreatorStats', MEMBER_READS, async ({ scope, params, query }) => {
    const { id, joinedOn } = await requireCreator(scope, params.id);
    const first = addDays(scope.today, 1 - query.days);
    const readings = await loadReadings(scope, [id], monthsFrom(monthOf(first), scope.month));
    return { days: dailyStatsOf(daysFrom(first, scope.today), (month) => readings(id, month), joinedOn) };
  }),
];
