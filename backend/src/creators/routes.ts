import { addDays, daysFrom, monthOf, monthsFrom } from '@agency/core/calendar/dates';
import { dailyStatsOf } from '@agency/core/roster/daily-stats';
import { requireCreator } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { loadReadings } from '../figures/read-ledger';
import { RawReply } from '../http/raw-reply';
import { RELEASE } from '../release';
import { getCreator, rosterOf } from './roster';

export const creatorsRoutes: Route[] = [
  route(
    'listCreators',
    MEMBER_READS,
    async ({ scope, query: { month = scope.month }, request, services }) => {
      const covered = [RELEASE, scope.member.id, scope.agency.rosterVersion, scope.today, month];
      const etag = `W/"${services.secrets.fingerprint(covered.join())}"`;
      if (request.headers['if-none-match']?.includes(etag.slice(2))) return new RawReply(304, { etag });
      const body = JSON.stringify(await rosterOf(scope, month));
      return new RawReply(200, { etag, 'content-type': 'application/json; charset=utf-8' }, body);
    },
  ),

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
