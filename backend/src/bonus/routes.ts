import { route, type Route } from '../access/route';
import { requireAgent } from '../team/members';
import { bonusOf } from './projection';
import { setBonusRule } from './rules';

export const bonusRoutes: Route[] = [
  route('getMyBonus', { who: 'member', plan: 'read' }, ({ scope, query }) =>
    bonusOf(scope, scope.member.id, query.month ?? scope.month),
  ),

  route('getAgentBonus', { who: 'owner', plan: 'read' }, async ({ scope, params, query }) => {
    const { id } = await requireAgent(scope, params.id);
    return bonusOf(scope, id, query.month ?? scope.month);
  }),

  route('setBonusRule', { who: 'owner', plan: 'edit' }, async ({ write, params, body }) => {
    await write((scope) => setBonusRule(scope, params.id, body.rule));
    return {};
  }),
];
