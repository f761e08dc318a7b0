import { expect, test } from 'vitest';
import { sameDayLastMonth, totalOnDay } from '../review';

test('a day compares with the same day of the month before, and a last day with the last', () => {
  expect(['2027-04-09', '2027-03-30', '2027-02-28'].map(sameDayLastMonth)).toEqual([9, 28, 31]);
});

test('figures that stop early hold their total, and those that skip the day are estimated', () => {
  expect(totalOnDay([[0, 10, 20, 30], [0, 5], [0]], 2)).toEqual({ diamonds: 25, estimated: false });
  expect(totalOnDay([[0, 10, null, null, 40]], 2)).toEqual({ diamonds: 20, estimated: true });
  expect(totalOnDay([[0]], 2)).toBeNull();
});
