import fc from 'fast-check';
import { expect, test } from 'vitest';
import { APRIL_10, creatorWith } from '../../../tests/support/creators';
import { NO_BASELINE } from '../baseline';
import { previewShares, proposalsFor, totalAfter } from '../proposals';
import { tableRows, withSaved } from '../table';

test.each([
  [{ target: 20_000 }, 90_000, true],
  [{ target: 90_000 }, 20_000, false],
  [{ target: 90_000, silent: true }, null, true],
])('%j with a target of %s is at risk: %s', (creator, diamonds, atRisk) => {
  const [row] = tableRows([creatorWith({ diamonds: 10_000, ...creator })], [], APRIL_10);
  expect(withSaved(row, { diamonds }, APRIL_10).atRisk).toBe(atRisk);
});

test('a target that would have been carried over anyway is still worth saving, once', () => {
  const period = { ...APRIL_10, month: '2027-05' };
  const cleared = { diamonds: [], days: [], hours: [] };
  const opening = { ...period, cleared, carries: true, standingRule: {}, tierFloors: [0] };
  const baselines = [{ ...NO_BASELINE, creatorId: 'id', lastTarget: 500 }];
  const [row] = tableRows([creatorWith({ target: null })], baselines, period, opening);
  expect(row.target).toBe(500);
  expect(proposalsFor(row, { diamonds: 500, days: null })).toEqual([{ row, targets: { diamonds: 500 } }]);
  expect(proposalsFor(withSaved(row, { diamonds: 500 }, period), { diamonds: 500 })).toEqual([]);
});

function rowsWith(results, more = []) {
  const creators = results.map((_, index) =>
    creatorWith({ handle: `c${index}`, target: null, ...more[index] }),
  );
  const baselines = results.map((lastResult, index) => ({
    ...NO_BASELINE,
    creatorId: `c${index}`,
    lastResult,
  }));
  return tableRows(creators, baselines, APRIL_10);
}

test('a goal is shared among those who earned last month and are still there', () => {
  const rows = rowsWith([900_000, 800_000, 300_000, 100_000, 0], [{ status: 'left' }, { unlisted: true }]);
  const { changes, skipped } = previewShares(rows, 1_000_000, 100);
  expect(changes.map(({ targets }) => targets.diamonds)).toEqual([750_000, 250_000]);
  expect(Object.fromEntries(skipped)).toEqual({ left: 1, unlisted: 1, no_result: 1 });
});

test('shares add up to the goal, each near its exact part and none below that of a smaller earner', () => {
  const results = fc.array(fc.integer({ min: 1, max: 3_000_000 }), { minLength: 1, maxLength: 30 });
  const goals = fc.integer({ min: 1, max: 1_000_000_000 });
  fc.assert(
    fc.property(results, goals, fc.constantFrom(1, 100, 1000), (earned, goal, step) => {
      const rows = rowsWith(earned.sort((a, b) => b - a));
      const { changes } = previewShares(rows, goal, step);
      const shares = rows.map((row) => changes.find((change) => change.row === row)?.targets.diamonds ?? 0);
      const all = earned.reduce((sum, each) => sum + each);
      expect(totalAfter(rows, changes)).toBe(goal);
      expect(shares).toEqual([...shares].sort((a, b) => b - a));
      return shares.every((share, index) => Math.abs(share - (goal * earned[index]) / all) < 2 * step);
    }),
  );
});
