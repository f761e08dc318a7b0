import { screens } from '../support/screens';

export default screens(async ({ owner, agent }) => {
  const rule = { type: 'percent_of_diamonds', value: '0.5', threshold: 1_000 };
  await owner.call('setBonusRule', { params: { id: agent.membershipId }, body: { rule } });
  return {
    owner: ['/team', `/agent/${agent.membershipId}`, '/assign', '/assign?tab=managers', '/activity'],
    agent: ['/bonus'],
    newcomer: ['/join', `/join?code=${owner.inviteCode}`],
  };
});
