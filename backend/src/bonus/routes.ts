import { MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { agentsOfMonth, requireAgent } from '../agencies/members';
import { acceptedEdits } from '../edits';
import { bonusOf, statementsOf } from './projection';
import { bonusTermsIn, setBonusRule } from './rules';

export const bonusRoutes: Route[] = [
  route('getMyBonus', MEMBER_READS, ({ scope, query }) =>
    bonusOf(scope, scope.member.id, query.month ?? scope.month),
  ),

  route('getAgentBonus', OWNER_READS, async ({ scope, params, query }) => {
    const { id } = await requireAgent(scope, params.id);
    return bonusOf(scope, id, query.month ?? scope.month);
  }),

  route('listStatements', OWNER_READS, async ({ scope, params, query }) => {
    const { id } = await requireAgent(scope, params.id);
    return { statements: await statementsOf(scope, id, query.month ?? scope.month) };
  }),

  route('setBonusRule', OWNER_EDITS, async ({ write, params, body }) => {
    await write(async (scope) => {
      const { rule } = acceptedEdits(body, (await bonusTermsIn(scope, scope.month))(params.id));
      await setBonusRule(scope, params.id, rule);
    });
    return {};
  }),

  route('setAllBonusRules', OWNER_EDITS, async ({ write, body }) => {
    await write(async (scope) => {
      for (const id of await agentsOfMonth(scope, scope.month)) await setBonusRule(scope, id, body.rule);
    });
    return {};
  }),
];
