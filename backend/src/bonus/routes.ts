import { MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { requireAgent } from '../agencies/members';
import { bonusOf } from './projection';
import { setBonusRule } from './rules';

export const bonusRoutes: Route[] = [
  route('getMyBonus', MEMBER_READS, ({ scope, query }) =>
    bonusOf(scope, scope.member.id, query.month ?? scope.month),
  ),

  route('getAgentBonus', OWNER_READS, async ({ scope, params, query }) => {
    const { id } = await requireAgent(scope, params.id);
    return bonusOf(scope, id, query.month ?? scope.month);
  }),

  route('setBonusRule', OWNER_EDITS, async ({ write, params, body }) => {
    await write((scope) => setBonusRule(scope, params.id, body.rule));
    return {};
  }),
];
