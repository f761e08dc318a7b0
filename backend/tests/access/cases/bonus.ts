const setRule = (side) => ({
  params: { id: side.agent.membershipId },
  body: { rule: { type: 'percent_of_diamonds', value: '5', threshold: 100 } },
});

export async function seed(_world, side) {
  await side.owner.call('setBonusRule', setRule(side));
}

export const cases = {
  getMyBonus: { who: 'member', plan: 'read' },
  getAgentBonus: {
    who: 'owner',
    plan: 'read',
    foreign: 'agency',
    input: (side) => ({ params: { id: side.agent.membershipId } }),
  },
  setBonusRule: { who: 'owner', plan: 'edit', foreign: 'agency', input: setRule },
};
