import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bonusShares, fitsDecimals, projectBonus, sumAmounts, type BonusRule } from '../projection';
import { minorDigitsOf } from '../../text/currency';

const percent = (value: string, threshold: number | null = null): BonusRule => ({
  type: 'percent_of_diamonds',
  value,
  threshold,
});
const perCreator = (value: string): BonusRule => ({ type: 'per_creator_on_target', value, threshold: null });
const earner = (projected: number | null, target: number | null = null) => ({ projected, target });

test.each([
  ['5', 100_000, 150_000, 2, '2500.00'],
  ['5', 100_000, 99_999, 2, '0.00'],
  ['0.005', null, 12_345_678, 2, '617.28'],
  // 1.005 exactly, which a float would round down.
  ['0.5', null, 201, 2, '1.01'],
  ['0.5', null, 301, 0, '2'],
  ['0.05', null, 2_001, 3, '1.001'],
  ['99.999999', null, 99_999_999_999_999, 2, '99999998999999.00'],
])('%s%% above %s of %s with %s decimals is %s', (value, threshold, projected, digits, amount) => {
  expect(projectBonus(percent(value, threshold), [earner(projected)], digits).amount).toBe(amount);
});

test('creators with no target count in the percent rule but not in the per-creator rule', () => {
  const earners = [earner(1_000, 1_000), earner(999, 1_000), earner(5_000), earner(null, 10)];
  expect(projectBonus(percent('1'), earners, 2)).toEqual({
    projected: 6_999,
    counted: 6_999,
    amount: '69.99',
  });
  expect(projectBonus(perCreator('12.5'), earners, 2)).toMatchObject({ counted: 1, amount: '12.50' });
  expect(bonusShares(perCreator('12.5'), earners, 2)).toEqual(['12.50', '0.00', '0.00', '0.00']);
});

test('a penny that does not divide goes to one creator', () => {
  const earners = [earner(100), earner(100), earner(100)];
  expect(bonusShares(percent('1', 200), earners, 2)).toEqual(['0.34', '0.33', '0.33']);
});

test('currencies have their own smallest unit', () => {
  expect(['GBP', 'JPY', 'KWD'].map(minorDigitsOf)).toEqual([2, 0, 3]);
  expect([fitsDecimals('12.50', 1), fitsDecimals('12.55', 1)]).toEqual([true, false]);
});

test('the breakdown adds up to the total, and nobody without diamonds has a share', () => {
  const value = fc.tuple(fc.nat(500), fc.nat(999_999)).map(([whole, part]) => `${whole}.${part}`);
  const rules = fc.oneof(
    fc.tuple(value, fc.option(fc.nat())).map(([each, threshold]) => percent(each, threshold)),
    value.map(perCreator),
  );
  const earners = fc.array(
    fc.record({ projected: fc.option(fc.nat()), target: fc.option(fc.integer({ min: 1, max: 1e9 })) }),
  );
  fc.assert(
    fc.property(rules, earners, fc.constantFrom(0, 2, 3), (rule, group, digits) => {
      const shares = bonusShares(rule, group, digits);
      expect(sumAmounts(shares, digits)).toBe(projectBonus(rule, group, digits).amount);
      expect(shares.filter((share, index) => !group[index]?.projected && Number(share) !== 0)).toEqual([]);
    }),
  );
});
