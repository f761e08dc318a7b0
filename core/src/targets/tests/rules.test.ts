import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../contract/limits';
import { NO_BASELINE } from '../baseline';
import { DEFAULT_LEVELS, levelNamed, levels } from '../levels';
import { readTarget } from '../measures';
import { outcomeOf, ROUNDING_STEPS, ruleSet } from '../rules';
import { firstBadFloor } from '../tier-floors';

const floors = [0, 100_000, 200_000];
const exact = { percent: '0', step: 1 };
const veteran = { ...NO_BASELINE, status: 'active', unlisted: false, joinedOn: '2025-01-01', tier: null };
const run = (rule, lastResult, more = {}, measure = 'diamonds') =>
  outcomeOf(rule, measure, { ...veteran, lastResult, ...more }, { month: '2027-04', tierFloors: floors });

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
  expect(run({ ...exact, kind: 'last_target' }, 500, { lastTarget: 700 })).toEqual({ target: 700 });
});

test.each([
  ['next_tier', 1, {}, { target: 100_000 }],
  ['next_tier', 100_000, {}, { target: 200_000 }],
  ['next_tier', 200_000, {}, { skipped: 'top_tier' }],
  ['next_tier', 0, {}, { skipped: 'no_result' }],
  ['next_tier', null, {}, { skipped: 'no_result' }],
  ['keep_tier', 150_000, {}, { target: 100_000 }],
  ['keep_tier', 99_999, {}, { skipped: 'first_tier' }],
  ['keep_tier', 150_000, { tier: 'Tier 3' }, { target: 200_000 }],
  ['keep_tier', 150_000, { tier: '1', estimated: true }, { target: 100_000 }],
])('%s after %s diamonds and %j', (kind, lastResult, more, outcome) => {
  expect(run({ kind }, lastResult, more)).toEqual(outcome);
});

test('a threshold passes over small accounts, and joiners get their default instead', () => {
  const rule = { kind: 'next_tier', above: 20_000, joiners: 5000 };
  expect(run(rule, 20_001)).toEqual({ target: 100_000 });
  expect(run(rule, 20_000)).toEqual({ skipped: 'not_above' });
  expect(run(rule, 0)).toEqual({ skipped: 'not_above' });
  expect(run(rule, null)).toEqual({ skipped: 'not_above' });
  expect(run(rule, null, { joinedOn: null })).toEqual({ target: 5000 });
  expect(run({ ...exact, kind: 'last_result', joiners: 5000 }, 40, { joinedOn: '2027-03-31' })).toEqual({
    target: 5000,
  });
  expect(run({ kind: 'next_tier', joiners: 5000 }, null, { joinedOn: '2027-04-03' })).toEqual({
    target: 5000,
  });
  expect(run(rule, 0, { joinedOn: '2027-04-03' })).toEqual({ target: 5000 });
  expect(run(rule, 700, { joinedOn: '2027-03-28' })).toEqual({ target: 5000 });
  expect(run(rule, 30_000, { joinedOn: '2027-03-28' })).toEqual({ target: 100_000 });
  expect(run(rule, null, { unlisted: true })).toEqual({ skipped: 'unlisted' });
  expect(run(rule, null, { status: 'left' })).toEqual({ skipped: 'left' });
});

test('days and hours start from their own results, and have their own limits', () => {
  const rule = { ...exact, kind: 'last_result', percent: '20' };
  expect(run(rule, 9, { lastDays: 10, lastHours: 50 }, 'days')).toEqual({ target: 12 });
  expect(run(rule, 9, { lastDays: 10, lastHours: 50 }, 'hours')).toEqual({ target: 60 });
  expect(run(rule, 9, { lastDays: 29 }, 'days')).toEqual({ target: 30 });
  for (const days of [{ kind: 'next_tier' }, { kind: 'fixed', amount: 32 }, { ...rule, percent: '-100' }]) {
    expect(ruleSet.safeParse({ days }).success).toBe(false);
  }
});

test('a rule never gives a target that the server would refuse', () => {
  const percent = fc.integer({ min: -9999, max: 100_000 }).map((hundredths) => String(hundredths / 100));
  const result = fc.integer({ min: 1, max: LIMITS.diamonds });
  fc.assert(
    fc.property(result, percent, fc.constantFrom(...ROUNDING_STEPS), (base, percent, step) => {
      const outcome = run({ kind: 'last_result', percent, step }, base);
      if ('skipped' in outcome) return outcome.skipped === 'too_large';
      return outcome.target! >= 1 && outcome.target! <= LIMITS.target && outcome.target! % step === 0;
    }),
  );
});

test('a typed target is a number, no target, or a problem', () => {
  const read = (text, language = 'en') => readTarget(text, language, LIMITS.target);
  expect(read('30.000', 'tr')).toEqual({ target: 30_000 });
  expect(read(' ')).toEqual({ target: null });
  expect(read('0')).toEqual({ target: null });
  expect(read('30.000')).toEqual({ problem: 'unreadable' });
  expect(read('1000000000')).toEqual({ target: LIMITS.target });
  expect(read('1000000001')).toEqual({ problem: 'too_large' });
});

test('a ladder starts at 0 and rises', () => {
  expect([floors, [5, 10], [0, 10, 10], [0, LIMITS.target + 1]].map(firstBadFloor)).toEqual([-1, 0, 2, 1]);
});

test('a level is found by its name or its number, and no two share a name', () => {
  const list = [...DEFAULT_LEVELS, { name: 'Gold', days: 25, hours: 100 }];
  const found = ['3', 'Level 3', 'L٣', ' gold', '1.5', '-1', 'Silver'].map(
    (name) => levelNamed(name, list)?.days,
  );
  expect(found).toEqual([15, 15, 15, 25, undefined, undefined, undefined]);
  expect(levels.safeParse([...list, { name: 'GOLD', days: 1, hours: 1 }]).success).toBe(false);
});
