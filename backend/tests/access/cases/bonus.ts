import { keepStatement } from '../../../src/bonus/statements';

const setRule = (side) => ({
  params: { id: side.agent.membershipId },
  body: { rule: { type: 'percent_of_diamonds', value: '5', threshold: 100 } },
});

export async function seed({ server }, side) {
  await side.owner.call('setBonusRule', setRule(side));
  await server.write(side.owner.agencyId, (scope) =>
    keepStatement(scope, side.agent.membershipId, scope.month, scope.today),
  );
}

export const cases = {
  getMyBonus: { who: 'member', plan: 'read' },
  getAgentBonus: {
    who: 'owner',
    plan: 'read',
    foreign: 'agency',
    input: (side) => ({ params: { id: side.agent.membershipId } }),
  },
  listStatements: {
    who: 'owner',
    plan: 'read',
    foreign: 'agency',
    input: (side) => ({ params: { id: side.agent.membershipId } }),
  },
  setAllBonusRules: { who: 'owner', plan: 'edit', input: (side) => ({ body: setRule(side).body }) },
  setBonusRule: { who: 'owner', plan: 'edit', foreign: 'agency', input: setRule },
};
