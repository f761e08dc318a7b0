import { setImmediate } from 'node:timers/promises';
import type { Api } from '@agency/core/api';
import type { ReplyOf } from '@agency/core/contract/endpoint';
import { DETAIL_CALLS, OFFLINE_COPY, PAGE_CALLS } from '@agency/core/offline/api';
import { visibleCreators } from '../access/creators';
import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import type { MemberScope } from '../access/scope';
import { chatRoutes } from '../chat/routes';
import { coachingRoutes } from '../coaching/routes';
import { creatorsRoutes } from '../creators/routes';
import { milestonesRoutes } from '../milestones/routes';
import { overviewRoutes } from '../overview/routes';
import { targetsRoutes } from '../targets/routes';
import { tierHistoryRoutes } from '../tier-history/routes';

/** The routes' own handlers answer, so a copy never differs from the live reply. Their door must be this one. */
const COPIED_ROUTES = [
  creatorsRoutes,
  overviewRoutes,
  targetsRoutes,
  milestonesRoutes,
  tierHistoryRoutes,
  coachingRoutes,
  chatRoutes,
]
  .flat()
  .filter(({ door }) => door.who === MEMBER_READS.who && door.plan === MEMBER_READS.plan);

type Replies<Name extends keyof Api> = { [Each in Name]: ReplyOf<Api[Each]> };

async function copyOf<Name extends keyof Api>(
  names: readonly Name[],
  call: { scope: MemberScope; query: { page: number } },
): Promise<{ creators: { id: string; replies: Replies<Name> }[]; hasMore: boolean }> {
  const { scope, query } = call;
  const routes = COPIED_ROUTES.filter(({ name }) => names.some((wanted) => wanted === name));
  const rows = await visibleCreators(scope)
    .select('id')
    .$if(scope.member.role === 'owner', (everyone) => everyone.where('agentId', '=', scope.member.id))
    // Active creators come before those who left.
    .orderBy('status')
    .orderBy('id')
    .offset((query.page - 1) * OFFLINE_COPY.page)
    .limit(OFFLINE_COPY.page + 1)
    .execute();
  const creators = [];
  for (const { id } of rows.slice(0, OFFLINE_COPY.page)) {
    const replies: Record<string, unknown> = {};
    for (const { name, endpoint, handle } of routes) {
      replies[name] = await handle({ ...call, params: { id }, query: endpoint.query?.parse({}) } as never);
    }
    creators.push({ id, replies: replies as Replies<Name> });
    await setImmediate();
  }
  const roomForMore = query.page * OFFLINE_COPY.page < OFFLINE_COPY.creators;
  return { creators, hasMore: roomForMore && rows.length > OFFLINE_COPY.page };
}

export const offlineRoutes: Route[] = [
  route('getOfflinePages', MEMBER_READS, (call) => copyOf(PAGE_CALLS, call)),
  route('getOfflineCopy', MEMBER_READS, (call) => copyOf(DETAIL_CALLS, call)),
];
