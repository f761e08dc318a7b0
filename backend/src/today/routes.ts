import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { devicesRoutes } from '../devices/routes';
import { milestonesRoutes } from '../milestones/routes';
import { setupRoutes } from '../setup/routes';
import { tierHistoryRoutes } from '../tier-history/routes';
import { listFor, markAction } from './lists';

export const todayRoutes: Route[] = [
  ...milestonesRoutes,
  ...tierHistoryRoutes,
  ...setupRoutes,
  ...devicesRoutes,
  route('getToday', MEMBER_READS, async ({ scope }) => (await listFor(scope)).morning),

  route('markAction', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => markAction(scope, params.id, body.status)),
  ),
];
