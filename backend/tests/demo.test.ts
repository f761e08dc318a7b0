import { expect, test } from 'vitest';
import { exportOf, importFiles, rosterOf } from './imports/exports';
import { clientFor } from './support/client';
import { freshServer } from './support/fresh-server';

async function openDemo(server, role) {
  return clientFor(server, await server.anonymous.call('openDemo', { body: { role } }));
}

test.each(['2027-04-18T12:00:00Z', '2027-03-01T00:10:00Z'])(
  'the demo is a whole agency on %s',
  async (now) => {
    const server = await freshServer({ now });
    const [owner, agent] = await Promise.all([openDemo(server, 'owner'), openDemo(server, 'agent')]);
    const today = now.slice(0, 10);
    const agency = await owner.call('getAgency');
    expect(agency).toMatchObject({ subscriptionState: 'active', seatsUsed: 3, figuresThrough: today });
    expect((await agent.call('getAgency')).id).toBe(agency.id);

    const { creators } = await owner.call('listCreators');
    expect(creators).toHaveLength(120);
    expect(creators.filter((creator) => creator.target).length).toBeGreaterThan(90);
    const own = (await agent.call('listCreators')).creators;
    expect(own.length).toBeGreaterThan(30);
    expect(own.length).toBeLessThan(45);

    const veteran = creators.find((creator) => creator.joinedOn < '2026');
    const { days } = await owner.call('getCreatorStats', { params: { id: veteran.id }, query: { days: 90 } });
    expect(days.filter((day) => day.diamonds === null)).toEqual([]);
  },
);

test('the demo has a real roster’s shape, shows each kind of pace and target, and keeps up with the date', async () => {
  const server = await freshServer({ now: '2027-04-25T12:00:00Z' });
  const owner = await openDemo(server, 'owner');
  const { creators } = await owner.call('listCreators');
  expect([...new Set(creators.map((creator) => creator.pace))].sort()).toEqual([
    'at_risk',
    'behind',
    'missed',
    'no_target',
    'on_pace',
    'reached',
  ]);
  const share = (holds) => creators.filter(holds).length / creators.length;
  const diamonds = creators.map((creator) => creator.diamonds).sort((one, other) => other - one);
  const sum = (values) => values.reduce((total, value) => total + value, 0);
  expect(sum(diamonds.slice(0, 6)) / sum(diamonds)).toBeGreaterThan(0.45);
  expect(share(({ silent }) => silent)).toBeGreaterThan(0.3);
  expect(share(({ daysTarget, hoursTarget }) => daysTarget && hoursTarget)).toBeGreaterThan(0.4);
  expect((await owner.call('listGoals')).goals).toHaveLength(4);
  expect((await owner.call('listAgents')).agents.filter(({ cover, deputy }) => cover || deputy)).toHaveLength(
    2,
  );

  server.clock.advance({ days: 9 });
  const later = await openDemo(server, 'owner');
  expect((await later.call('getAgency')).figuresThrough).toBe('2027-05-04');
  expect((await later.call('listCreators')).creators).toHaveLength(120);
});

test('a deleted demo is made again', async () => {
  const server = await freshServer();
  await (await openDemo(server, 'owner')).call('deleteAgency', { body: { name: 'Demo Agency' } });
  expect((await (await openDemo(server, 'owner')).call('listCreators')).creators).toHaveLength(120);
});

test('invented figures are not added again to a demo that a visitor has filled with their own', async () => {
  const server = await freshServer();
  const owner = await openDemo(server, 'owner');
  await owner.call('removeSampleCreators');
  await importFiles(owner, exportOf('2027-04-08', [{ id: 1, handle: 'ana', diamonds: 5 }]));
  expect(Object.keys(await rosterOf(await openDemo(server, 'owner')))).toEqual(['ana']);
});
