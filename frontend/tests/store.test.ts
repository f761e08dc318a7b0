import { creator as creatorSchema } from '@agency/core/roster/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { keyOf, serverApi } from '@/store/api';
import { pack, unpack } from '@/store/packed-lists';
import { repliesReducer } from '@/store/replies';
import { fitting, replyStorage, storedFirst } from '@/store/reply-storage';
import { accountStored } from '@/store/session';

/** Every field of the contract, with as many different values as a real roster could have. */
function creator(index) {
  const large = 100_000 + index * 7;
  const candidates = [large, 0.123456 + index / 1e6, true, '2027-04-10'];
  const fields = Object.entries(creatorSchema.shape).map(([name, field]) => {
    const options = (field.unwrap?.() ?? field).options ?? candidates;
    const value = options.find((option) => field.safeParse(option).success) ?? null;
    return [name, /days|hours/i.test(name) && value === large ? index % 31 : value];
  });
  return {
    ...Object.fromEntries(fields),
    id: `0c9f6c1e-7f0a-4d55-9a57-${String(index).padStart(12, '0')}`,
    portalCreatorId: `73000000000000${String(index).padStart(5, '0')}`,
    handle: `creator.number${index}`,
    displayName: `نور 🌙🌙🌙🌙🌙🌙 ${index}`,
    agentId: `0c9f6c1e-7f0a-4d55-9a57-${String(index % 30).padStart(12, '0')}`,
  };
}

function entry(endpointName, call, data) {
  return [
    keyOf(endpointName, call),
    { status: 'fulfilled', endpointName, originalArgs: call, data, fulfilledTimeStamp: 1 },
  ];
}

const stateOf = (...entries) => ({
  ...repliesReducer(undefined, { type: '' }),
  queries: Object.fromEntries(entries),
});

async function afterRestart(state) {
  await replyStorage.setItem('replies', state);
  return (await replyStorage.getItem('replies')).queries;
}

test("a roster of 10,000 is stored whole, within Android's limits, ahead of older months", async () => {
  storedFirst.set('listCreators', ({ query }) => !query?.month);
  const creators = Array.from({ length: 10_000 }, (_, index) => creator(index));
  const older = entry('listCreators', { membershipId: 'mine', query: { month: '2027-03' } }, { creators });
  const [key, current] = entry('listCreators', { membershipId: 'mine' }, { creators });
  const restored = await afterRestart(stateOf(older, [key, current]));
  expect(Object.keys(restored)).toEqual([key]);
  expect(JSON.stringify(restored[key].data.creators) === JSON.stringify(creators)).toBe(true);
  const rows = AsyncStorage.multiSet.mock.lastCall[0].map(([, text]) => text);
  expect(Buffer.byteLength(rows.join(''))).toBeLessThan(5_000_000);
  for (const row of rows) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
});

test('lists whose rows differ, or are not records, come back from packing as they were', () => {
  const list = (row) => Array.from({ length: 40 }, (_, index) => row(index));
  const reply = {
    mixed: list((index) => (index % 2 ? { a: index } : { b: index })),
    gaps: list((index) => (index % 3 ? { a: index } : null)),
    texts: list((index) => (index ? 'a' : { 0: 'a' })),
    pairs: list((index) => [index, null]),
    empty: list(() => ({})),
    nested: list((index) => ({ same: null, tags: [index] })),
  };
  expect(unpack(JSON.parse(JSON.stringify(pack(reply))))).toEqual(reply);
});

test('what is seen as an agent is not stored, and what no longer fits the contract is not shown', async () => {
  const contract = { reply: z.object({ pace: z.enum(['behind']) }) };
  const restored = await afterRestart(
    stateOf(
      entry('viewed', { membershipId: 'mine', viewAs: 'agent' }, { pace: 'behind' }),
      entry('outdated', { membershipId: 'mine' }, { pace: 'a value of another version' }),
      entry('good', { membershipId: 'mine' }, { pace: 'behind' }),
    ),
  );
  expect(
    Object.values(restored).map(({ endpointName, data }) => [endpointName, fitting(contract, data)]),
  ).toEqual([
    ['outdated', undefined],
    ['good', { pace: 'behind' }],
  ]);
});

test('replies go with their membership, and stay when they are only out of date', async () => {
  const [key, kept] = entry('read', { membershipId: 'kept' }, { name: 'Kept' });
  const state = [
    accountStored({ account: { memberships: [{ id: 'kept' }] } }),
    serverApi.internalActions.removeQueryResult({ queryCacheKey: key }),
  ].reduce(repliesReducer, stateOf([key, kept], entry('read', { membershipId: 'lost' }, { name: 'Lost' })));
  expect(state.queries[key].fulfilledTimeStamp).toBeUndefined();
  expect(Object.values(await afterRestart(state)).map(({ data }) => data)).toEqual([{ name: 'Kept' }]);
});
