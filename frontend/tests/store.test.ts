import AsyncStorage from '@react-native-async-storage/async-storage';
import { readOf, repliesReducer, replyStored } from '@/store/replies';
import { replyStorage } from '@/store/reply-storage';
import { accountStored, signedOut } from '@/store/session';

function creator(index) {
  return {
    id: `0c9f6c1e-7f0a-4d55-9a57-${String(index).padStart(12, '0')}`,
    portalCreatorId: '7300000000000000001',
    handle: `creator.number${index}`,
    displayName: 'نور 🌙🌙🌙🌙🌙🌙',
    agentId: '0c9f6c1e-7f0a-4d55-9a57-000000000000',
    status: 'active',
    joinedOn: '2026-01-01',
    tier: '3',
    tierMove: null,
    diamonds: 123_456,
    liveMinutes: 1_200,
    liveDays: 9,
    figuresThrough: '2027-04-10',
    finishedThrough: '2027-04-09',
    diamondsAtClose: 120_000,
    lastMonthDiamonds: 400_000,
    recentDaily: 12_000,
    target: 400_000,
    carriedOver: false,
    projected: 370_368,
    requiredDaily: 13_169,
    pace: 'behind',
    silent: false,
    atRisk: false,
    neverLive: false,
  };
}

function roster(viewer, size, month) {
  const { input, ...read } = readOf(viewer, 'listCreators', { query: { month } });
  const creators = Array.from({ length: size }, (_, index) => creator(index));
  return { ...read, data: { month: month ?? '2027-04', today: '2027-04-10', movedAway: null, creators } };
}

const stateOf = (...replies) => replies.map(replyStored).reduce(repliesReducer, undefined);

async function afterRestart(state) {
  await replyStorage.setItem('replies', state);
  return Object.values((await replyStorage.getItem('replies')).byKey);
}

test("a roster of 5,000 is stored whole, in rows that fit Android's limit, ahead of older months", async () => {
  const current = roster('mine', 5_000);
  const restored = await afterRestart(stateOf(current, roster('mine', 5_000, '2027-03')));
  expect(restored.map(({ key }) => key)).toEqual([current.key]);
  expect(restored[0].data.creators).toEqual(current.data.creators);
  for (const row of AsyncStorage.multiSet.mock.lastCall[0].map(([, text]) => text)) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
});

test('what is seen as an agent, or no longer fits the contract, is not restored', async () => {
  const outdated = roster('mine', 1, '2027-03');
  outdated.data.creators[0].pace = 'a value of another version';
  const good = roster('mine', 1);
  expect(await afterRestart(stateOf(roster('viewing:agent', 1), outdated, good))).toEqual([good]);
});

test('replies go with their membership, and all go at sign-out', () => {
  const kept = roster('kept', 1);
  const state = stateOf(kept, roster('lost', 1));
  expect(repliesReducer(state, accountStored({ account: { memberships: [{ id: 'kept' }] } }))).toEqual(
    stateOf(kept),
  );
  expect(repliesReducer(state, signedOut())).toEqual({ byKey: {} });
});
