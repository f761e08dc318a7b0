import { expect, test } from 'vitest';
import { planOf, withTarget } from '../table';
import { APRIL_10, creatorWith } from '../../../tests/support/creators';

test.each([
  [{ target: 20_000 }, 90_000, true],
  [{ target: 90_000 }, 20_000, false],
  [{ target: 90_000, silent: true }, null, true],
])('%j with a target of %s is at risk: %s', (creator, target, atRisk) => {
  const [row] = planOf([creatorWith({ diamonds: 10_000, ...creator })], [], APRIL_10);
  expect(withTarget(row, target, APRIL_10).atRisk).toBe(atRisk);
});
