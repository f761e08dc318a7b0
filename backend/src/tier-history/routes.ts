import { MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { listTierHistory } from './tier-history';

export const tierHistoryRoutes: Route[] = [
  route('getTierHistory', MEMBER_READS, async ({ scope, params }) => ({
    months: await listTierHistory(scope, params.id),
  })),
];
