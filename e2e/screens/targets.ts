import { screens } from '../support/screens';

export default screens(async ({ owner, agent, creatorId }) => {
  const month = '2027-05';
  await owner.call('setTargets', {
    body: { month, targets: [{ creatorId, daysTarget: 22, hoursTarget: 120 }] },
  });
  for (const agentId of [null, agent.membershipId]) {
    await owner.call('setGoal', { body: { month, agentId, diamondsGoal: 12_500_000 } });
  }
  const diamonds = { kind: 'last_result', percent: '7.5', step: 100, above: 1000 };
  await owner.call('updateTargetSettings', { body: { standingRule: { diamonds } } });
  return {
    owner: [
      '/targets',
      '/targets?month=2027-05',
      '/targets?month=2027-03',
      '/goals?month=2027-05',
      '/settings/tiers',
      '/settings/levels',
    ],
  };
});
