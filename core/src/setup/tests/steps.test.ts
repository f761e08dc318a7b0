import { expect, test } from 'vitest';
import { opensOnSetup, unfinishedSteps } from '../steps';

const fresh = {
  figuresThrough: null,
  portalStatus: 'not_connected',
  subscriptionState: 'none',
  seatsUsed: 0,
} as const;

test.each([
  [{}, false, ['figures', 'plan', 'invite']],
  [{ portalStatus: 'error' }, false, ['figures', 'plan', 'invite']],
  [{ portalStatus: 'ok' }, false, ['plan', 'invite']],
  [{ figuresThrough: '2027-04-10', subscriptionState: 'active' }, false, ['invite']],
  [{ subscriptionState: 'active' }, true, ['figures']],
  [{ portalStatus: 'ok', subscriptionState: 'lapsed_readonly', seatsUsed: 1 }, false, []],
] as const)('steps left with %j, finished: %s', (facts, finished, steps) => {
  expect(unfinishedSteps({ ...fresh, ...facts }, finished)).toEqual(steps);
});

test('only an owner who has never subscribed opens on setup', () => {
  expect(opensOnSetup({ role: 'owner', subscriptionState: 'none' })).toBe(true);
  expect(opensOnSetup({ role: 'owner', subscriptionState: 'locked' })).toBe(false);
  expect(opensOnSetup({ role: 'agent', subscriptionState: 'none' })).toBe(false);
});
