import { expect, test } from 'vitest';
import { dailyReadings, reading, seedAgent, seedCreators } from '../support/seed';
import { twoAgents } from './two-agents';

test('a review compares finished days, and counts work, joins and quits', async () => {
  const { server, owner } = await twoAgents();
  const agent = await seedAgent(server, owner);
  const days = (count, diamonds) => new Array(count).fill(diamonds);
  const [creatorId] = await seedCreators(server, owner, [
    { handle: 'steady', agent, readings: dailyReadings('2027-03-01', [...days(31, 100), ...days(10, 150)]) },
    { handle: 'joined', agent, joinedOn: '2027-04-08', readings: dailyReadings('2027-04-08', days(3, 10)) },
    { handle: 'quit', agent, status: 'left', readings: [reading('2027-04-03', 5)] },
    { handle: 'long_gone', agent, status: 'left' },
  ]);
  const note = { date: '2027-04-02', topics: ['Schedule'], actions: 'Call', followUp: '2027-04-05' };
  await agent.call('createNote', { body: { ...note, creatorId, clientId: 'one' } });
  const review = async () =>
    (await owner.call('listReviews')).reviews.find(({ agentId }) => agentId === agent.membershipId);

  expect(await review()).toMatchObject({
    ...{ through: '2027-04-09', diamonds: 1_375 },
    lastMonth: { through: '2027-03-09', diamonds: 900, estimated: false },
    ...{ handled: 0, notesWritten: 1, followUpsOverdue: 1, joins: 1, quits: 1 },
  });

  await seedCreators(server, owner, [{ handle: 'sparse', agent, readings: [reading('2027-03-31', 3_100)] }]);
  expect((await review()).lastMonth).toMatchObject({ diamonds: 1_800, estimated: true });

  server.clock.set('2027-05-01T12:00:00Z');
  expect(await review()).toMatchObject({
    diamonds: null,
    lastMonth: null,
    notesWritten: 0,
    joins: 0,
    quits: 0,
  });
});
