import { DETAIL_CALLS, PAGE_CALLS } from '@agency/core/offline/api';
import { expect, test } from 'vitest';
import { freshServer } from './support/fresh-server';
import { dailyReadings, seedAgency, seedAgent, seedCreators } from './support/seed';

test.each([
  ['getOfflinePages', PAGE_CALLS],
  ['getOfflineCopy', DETAIL_CALLS],
])('%s holds exactly what each live call answers', async (copy, calls) => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner);
  const readings = dailyReadings('2027-03-20', new Array(21).fill(700));
  const [id] = await seedCreators(server, owner, [{ handle: 'luna', agent, target: 30_000, readings }]);
  await agent.call('createNote', {
    body: { creatorId: id, date: '2027-04-08', topics: ['Gifts'], actions: '' },
  });
  const live = {};
  for (const name of calls) live[name] = await agent.call(name, { params: { id } });
  expect(await agent.call(copy)).toEqual({ creators: [{ id, replies: live }], hasMore: false });
  expect(await owner.call(copy)).toEqual({ creators: [], hasMore: false });
});

test('it stops at 200 creators, and leavers are the ones left out', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const creators = Array.from({ length: 205 }, (_, index) => ({
    handle: `star${index}`,
    agent: owner,
    status: index < 200 ? 'active' : 'left',
  }));
  const ids = await seedCreators(server, owner, creators);
  const copied = [];
  for (let page = 1, hasMore = true; hasMore; page++) {
    const reply = await owner.call('getOfflinePages', { query: { page } });
    copied.push(...reply.creators.map(({ id }) => id));
    ({ hasMore } = reply);
  }
  expect(copied.sort()).toEqual(ids.slice(0, 200).sort());
});
