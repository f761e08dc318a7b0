import { expect, test } from 'vitest';
import { seedAgency, seedAgent } from '../support/seed';
import { about, coverOf, handlesOf, percent, ruleFor, twoAgents } from './two-agents';

test("cover runs from its first midnight to its last, in the agency's zone", async () => {
  const { server, owner, ana, ben } = await twoAgents();
  await owner.call('updateAgency', { body: { timeZone: 'Asia/Tokyo' } });
  await owner.call('setCover', coverOf(ana, ben, '2027-04-12', '2027-04-13'));
  const seen = [];
  for (const instant of ['11T14:59:59', '11T15:00:00', '13T14:59:59', '13T15:00:00']) {
    server.clock.set(`2027-04-${instant}Z`);
    seen.push([(await handlesOf(ben)).join(), (await ben.call('getAgency')).covering.length]);
  }
  expect(seen).toEqual([
    ['b1', 0],
    ['a1,a2,b1', 1],
    ['a1,a2,b1', 1],
    ['b1', 0],
  ]);
});

test('cover over a month end moves no assignment, total or bonus', async () => {
  const { server, owner, ana, ben } = await twoAgents();
  for (const agent of [ana, ben]) await owner.call('setBonusRule', ruleFor(agent, percent('1')));
  const query = { month: '2027-04' };
  const figures = (agent) =>
    Promise.all([agent.call('getMyBonus', { query }), agent.call('getOverview', { query })]).then(
      ([bonus, { totals }]) => [bonus.amount, bonus.rows.length, totals.diamonds],
    );
  await owner.call('setCover', coverOf(ana, ben, '2027-04-10', '2027-05-05'));
  for (const instant of ['2027-04-10T12:00:00Z', '2027-05-02T12:00:00Z']) {
    server.clock.set(instant);
    expect([await figures(ana), await figures(ben)]).toEqual([
      ['363.33', 2, 10_900],
      ['10.00', 1, 300],
    ]);
    expect(await handlesOf(ben, '2027-04')).toEqual(['a1', 'a2', 'b1']);
    expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
  }
});

test('cover is not passed on, and a cached roster does not outlive it', async () => {
  const { server, owner, ana, ben } = await twoAgents();
  const cleo = await seedAgent(server, owner);
  await owner.call('setCover', coverOf(ana, ben));
  await owner.call('setCover', coverOf(ben, cleo));
  expect(await handlesOf(cleo)).toEqual(['b1']);

  const etag = (await ben.send('listCreators')).headers.get('etag');
  await owner.call('endCover', about(ana));
  const { body } = await ben.send('listCreators', { headers: { 'if-none-match': etag } });
  expect(body.creators).toMatchObject([{ handle: 'b1' }]);
});

test.each(['ana', 'ben'])(
  'cover and the right to upload end when %s goes, and do not return',
  async (who) => {
    const world = await twoAgents();
    const { owner, ana, ben, free, assign } = world;
    await owner.call('setCover', coverOf(ana, ben));
    await owner.call('setDeputy', { ...about(world[who]), body: { deputy: true } });
    expect((await world[who].call('getAgency')).deputy).toBe(true);

    await world[who].call('leaveAgency');
    await world[who].call('joinAgency', { body: { code: owner.inviteCode } });
    await assign([free], ana);

    expect(await handlesOf(ben)).not.toContain('free');
    expect((await world[who].call('getAgency')).deputy).toBe(false);
  },
);

test('cover that cannot be meant is refused', async () => {
  const { server, owner, ana, ben } = await twoAgents();
  const stranger = await seedAgent(server, await seedAgency(server));
  const tries = [
    coverOf(ana, ana),
    coverOf(ana, ben, '2027-04-12', '2027-04-11'),
    coverOf(ana, stranger),
    coverOf(owner, ben),
  ];
  expect(await Promise.all(tries.map((input) => owner.outcome('setCover', input)))).toEqual([
    '400 invalid_request',
    '400 invalid_request',
    '404 not_found',
    '404 not_found',
  ]);
});
