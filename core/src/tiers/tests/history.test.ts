import { expect, test } from 'vitest';
import { tierHistoryOf } from '../history';

test("moves come from adjacent months' tiers, and the portal's word wins", () => {
  const history = tierHistoryOf([
    { month: '2026-08', tier: null, tierMove: null },
    { month: '2026-09', tier: '9', tierMove: null },
    { month: '2026-10', tier: '10', tierMove: null },
    { month: '2026-11', tier: '10', tierMove: null },
    { month: '2026-12', tier: '8', tierMove: null },
    { month: '2027-01', tier: '8', tierMove: 'ranked_up' },
    { month: '2027-03', tier: '9', tierMove: null },
    { month: '2027-04', tier: 'Gold', tierMove: null },
  ]);
  expect(history.map(({ month, tierMove }) => [month, tierMove])).toEqual([
    ['2027-04', null],
    ['2027-03', null],
    ['2027-01', 'ranked_up'],
    ['2026-12', 'not_maintained'],
    ['2026-11', 'maintained'],
    ['2026-10', 'ranked_up'],
    ['2026-09', null],
  ]);
});
