import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { goalOf } from '../goals/store';
import { itemsOf } from './items';
import { keepShown, listFor } from './lists';
import { markAction } from './marks';

export const todayRoutes: Route[] = [
  route('getToday', MEMBER_READS, async ({ services, scope }) => {
    const list = await listFor(scope);
    const { built } = list;
    const actions = await itemsOf(scope, built.actions, list);
    const goal = await goalOf(scope, scope.month, scope.agentId);
    if (!scope.viewingAs) keepShown(services, scope, list);
    return { ...built, briefing: { ...built.briefing, goal }, actions };
  }),

  route('markAction', MEMBER_EDITS, async ({ scope, write, params, body }) => {
    const list = await listFor(scope);
    return write((writing) => markAction(writing, list, params.id, body));
  }),
];
