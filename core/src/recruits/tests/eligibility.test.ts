import { expect, test } from 'vitest';
import { DEFAULT_ELIGIBILITY_CRITERIA, eligibilityOf } from '../eligibility';

const suitable = { ageConfirmed: true, followers: 1_000, noOtherAgency: true };

test.each([
  [{}, []],
  [{ followers: 999 }, ['followers']],
  [{ ageConfirmed: false }, ['age']],
  [{ noOtherAgency: false, followers: 600 }, ['followers', 'no_other_agency']],
])('by default %j fails %j', (facts, failed) => {
  const { eligible, results } = eligibilityOf({ ...suitable, ...facts }, DEFAULT_ELIGIBILITY_CRITERIA);
  expect(results).toHaveLength(3);
  expect(results.filter(({ passed }) => !passed).map(({ criterion }) => criterion)).toEqual(failed);
  expect(eligible).toBe(failed.length === 0);
});

test('a criterion that is switched off is not checked', () => {
  const criteria = { requireAdult: true, minFollowers: 0, requireNoOtherAgency: false };
  expect(eligibilityOf({ ageConfirmed: true, followers: 0, noOtherAgency: false }, criteria)).toMatchObject({
    eligible: true,
    results: [{ criterion: 'age', passed: true }],
  });
});
