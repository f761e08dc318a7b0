import { caughtUp } from '@agency/core/roster/catch-up';
import { expect, test } from 'vitest';
import { listCreators } from '../../src/creators/roster';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators, seedReadings } from '../support/seed';

const byId = (creators) => Object.fromEntries(creators.map((creator) => [creator.id, creator]));

/** Keeps a roster up to date as the app does. `catchUp` gives the reply that it took. */
async function deviceOf(person) {
  const device = {
    held: await person.call('listCreators'),
    async catchUp() {
      const reply = await person.call('listCreators', { query: { since: device.held.version } });
      device.held = caughtUp(device.held, reply);
      return reply.partial ? reply.creators.map(({ handle }) => handle).sort() : 'everyone';
    },
  };
  return device;
}

test('a device is sent only the rows whose targets changed, and everyone after any other change', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner);
  const ids = await seedCreators(
    server,
    owner,
    Array.from({ length: 320 }, (_, index) => ({
      handle: `c${index}`,
      agent: index === 0 ? agent : undefined,
      readings: [reading('2027-04-09', 100 * index)],
    })),
  );
  const setTarget = (index, diamondsTarget) =>
    owner.call('setTargets', {
      body: { month: '2027-04', targets: [{ creatorId: ids[index], diamondsTarget }] },
    });
  const [laptop, phone] = [await deviceOf(owner), await deviceOf(agent)];
  const expectSent = async (...sent) => {
    expect([await laptop.catchUp(), await phone.catchUp()]).toEqual(sent);
    const truth = byId(await server.write(owner.agencyId, (scope) => listCreators(scope, scope.month)));
    expect(byId(laptop.held.creators)).toEqual(truth);
    expect(byId((await owner.call('listCreators')).creators)).toEqual(truth);
  };

  await expectSent([], []);
  await setTarget(0, 500);
  await setTarget(7, 900);
  await expectSent(['c0', 'c7'], ['c0']);
  await setTarget(1, 500);
  await seedReadings(server, owner, { [ids[2]]: [reading('2027-04-10', 999)] });
  await setTarget(3, 500);
  await expectSent('everyone', 'everyone');
  await owner.call('assignCreators', { body: { creatorIds: [ids[0]], agentId: null } });
  await expectSent(['c0'], 'everyone');
  expect(phone.held.creators).toEqual([]);
  server.clock.advance({ days: 1 });
  await expectSent('everyone', 'everyone');

  for (const since of [laptop.held.version, 'nonsense', phone.held.version.replace(/\d+$/, '999999')]) {
    expect(await agent.call('listCreators', { query: { since } })).toMatchObject({
      partial: false,
      creators: [],
    });
  }
});

test('the roster can leave out the leavers who have nothing in the month', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  await seedCreators(server, owner, [
    { handle: 'active' },
    { handle: 'earned', status: 'left', readings: [reading('2027-04-02', 5)] },
    { handle: 'had_target', status: 'left', target: 100 },
    { handle: 'long_gone', status: 'left', readings: [reading('2027-02-02', 5)] },
  ]);
  const listed = async (query) =>
    (await owner.call('listCreators', { query })).creators.map((one) => one.handle).sort();
  expect(await listed({})).toEqual(['active', 'earned', 'had_target', 'long_gone']);
  expect(await listed({ leavers: 'in_month' })).toEqual(['active', 'earned', 'had_target']);
  expect(await listed({ leavers: 'in_month', month: '2027-02' })).toEqual(['active', 'earned', 'long_gone']);
});
