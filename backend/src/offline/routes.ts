import { setImmediate } from 'node:timers/promises';
import { DETAIL_CALLS, OFFLINE_COPY, type DetailReplies } from '@agency/core/offline/api';
import { visibleCreators } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { chatRoutes } from '../chat/routes';
import { coachingRoutes } from '../coaching/routes';
import { creatorsRoutes } from '../creators/routes';
import { overviewRoutes } from '../overview/routes';
import { targetsRoutes } from '../targets/routes';
import { milestonesRoutes } from '../milestones/routes';
import { tierHistoryRoutes } from '../tier-history/routes';

/** The routes' own handlers answer, so a copy never differs from the live reply. Their door must be this one. */
const DETAIL_ROUTES = [
  creatorsRoutes,
  overviewRoutes,
  targetsRoutes,
  milestonesRoutes,
  tierHistoryRoutes,
  coachingRoutes,
  chatRoutes,
]
  .flat()
  .filter(({ name }) => DETAIL_CALLS.some((call) => call === name))
  .filter(({ door }) => door.who === MEMBER_READS.who && door.plan === MEMBER_READS.plan);

async function detailOf(call: object, id: string): Promise<DetailReplies> {
  const replies: Record<string, unknown> = {};
  for (const { name, endpoint, handle } of DETAIL_ROUTES) {
    replies[name] = await handle({ ...call, params: { id }, query: endpoint.query?.parse({}) } as never);
  }
  return replies as DetailReplies;
}

export const offlineRoutes: Route[] = [
  route('getOfflineCopy', MEMBER_READS, async (call) => {
    const { scope, query } = call;
    const rows = await visibleCreators(scope)
      .select('id')
      .where('agentId', '=', scope.member.id)
      // Active creators come before those who left.
      .orderBy('status')
      .orderBy('id')
      .offset((query.page - 1) * OFFLINE_COPY.page)
      .limit(OFFLINE_COPY.page + 1)
      .execute();
    const creators = [];
    for (const { id } of rows.slice(0, OFFLINE_COPY.page)) {
      creators.push({ id, replies: await detailOf(call, id) });
      await setImmediate();
    }
    const roomForMore = query.page * OFFLINE_COPY.page < OFFLINE_COPY.creators;
    return { creators, hasMore: roomForMore && rows.length > OFFLINE_COPY.page };
  }),
];
