import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { listFor, markAction } from './lists';

export const todayRoutes: Route[] = [
  route('getToday', MEMBER_READS, async ({ scope }) => (await listFor(scope)).morning),

  route('markAction', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => markAction(scope, params.id, body.status)),
  ),
];
