import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../contract/limits';
import { firstBadFloor, outcomeOf, readTarget, ROUNDING_STEPS, type TargetRule } from '../rules';

const floors = [0, 100_000, 200_000];
const exact = { percent: '0', step: 1, minimum: null };
const run = (rule: TargetRule, lastResult: number | null, lastTarget: number | null = null) =>
  outcomeOf(rule, { lastResult, lastTarget }, floors);

test("last month's result plus or minus a percentage rounds half up, exactly", () => {
  expect(run({ ...exact, kind: 'last_result', percent: '10' }, 30_000)).toEqual({ target: 33_000 });
  expect(run({ ...exact, kind: 'last_result', percent: '-12.5' }, 1000)).toEqual({ target: 875 });
  // In floating point 50 × 1.15 is 57.49999…
  expect(run({ ...exact, kind: 'last_result', percent: '15' }, 50)).toEqual({ target: 58 });
  expect(run({ ...exact, kind: 'last_result', step: 1000 }, 12_500)).toEqual({ target: 13_000 });
  expect(run({ ...exact, kind: 'last_result', step: 1000 }, 40)).toEqual({ target: 1000 });
});

test('a creator with nothing to start from is skipped, unless there is a minimum', () => {
  expect(run({ ...exact, kind: 'last_result' }, 0)).toEqual({ skipped: 'no_result' });
  expect(run({ ...exact, kind: 'last_target' }, 500)).toEqual({ skipped: 'no_last_target' });
  expect(run({ ...exact, kind: 'last_result', minimum: 5000 }, null)).toEqual({ target: 5000 });
  expect(run({ ...exact, kind: 'last_result', minimum: 5000 }, 4000)).toEqual({ target: 5000 });
  expect(run({ ...exact, kind: 'last_target' }, 500, 700)).toEqual({ target: 700 });
});

test("the next tier floor is the first above last month's result", () => {
  expect(run({ kind: 'next_tier' }, null)).toEqual({ target: 100_000 });
  expect(run({ kind: 'next_tier' }, 100_000)).toEqual({ target: 200_000 });
  expect(run({ kind: 'next_tier' }, 200_000)).toEqual({ skipped: 'top_tier' });
});

test('a rule never gives a target that the server would refuse', () => {
  const percent = fc.integer({ min: -9999, max: 100_000 }).map((hundredths) => String(hundredths / 100));
  const result = fc.integer({ min: 1, max: LIMITS.diamonds });
  fc.assert(
    fc.property(result, percent, fc.constantFrom(...ROUNDING_STEPS), (base, percent, step) => {
      const outcome = run({ kind: 'last_result', percent, step, minimum: null }, base);
      if ('skipped' in outcome) return outcome.skipped === 'too_large';
      return outcome.target! >= 1 && outcome.target! <= LIMITS.target && outcome.target! % step === 0;
    }),
  );
});

test('a typed target is a number, no target, or a problem', () => {
  expect(readTarget('30.000', 'tr')).toEqual({ target: 30_000 });
  expect(readTarget(' ', 'en')).toEqual({ target: null });
  expect(readTarget('0', 'en')).toEqual({ target: null });
  expect(readTarget('30.000', 'en')).toEqual({ problem: 'unreadable' });
  expect(readTarget('1000000000', 'en')).toEqual({ target: LIMITS.target });
  expect(readTarget('1000000001', 'en')).toEqual({ problem: 'too_large' });
});

test('a ladder starts at 0 and rises', () => {
  expect([floors, [5, 10], [0, 10, 10], [0, LIMITS.target + 1]].map(firstBadFloor)).toEqual([-1, 0, 2, 1]);
});
