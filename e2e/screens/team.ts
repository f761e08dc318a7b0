import { seedAgent, seedCreators } from '../../backend/tests/support/seed';
import { screens } from '../support/screens';

export default screens(async ({ server, owner, agent }) => {
  const leaver = await seedAgent(server, owner, { displayName: 'Former Colleague' });
  await seedCreators(server, owner, [
    { handle: 'left.behind', agent: leaver, manager: 'coach', portalGroup: 'North' },
  ]);
  await owner.call('setAllBonusRules', {
    body: { rule: { type: 'percent_of_diamonds', value: '0.5', threshold: 1_000 } },
  });
  await leaver.call('leaveAgency');
  await owner.call('matchManagers', { body: { groups: [{ name: 'North', agentId: agent.membershipId }] } });
  return {
    owner: [
      '/team',
      `/agent/${agent.membershipId}`,
      `/agent/${leaver.membershipId}`,
      ...['queue', 'managers', 'differences'].map((tab) => `/assign?tab=${tab}`),
      '/activity',
    ],
    agent: ['/bonus'],
    newcomer: ['/join', `/join?code=${owner.inviteCode}`],
  };
});
