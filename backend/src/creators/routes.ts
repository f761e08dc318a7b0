import { requireCreator } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { recentDays } from './days';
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

  route('getCreatorStats', MEMBER_READS, async ({ scope, params, query }) => ({
    days: await recentDays(scope, await requireCreator(scope, params.id), query.days),
  })),
];
