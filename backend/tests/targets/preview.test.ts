import { editFor, previewRules, totalAfter } from '@agency/core/targets/proposals';
import { tableRows, targetTotals, withSaved } from '@agency/core/targets/table';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedCreators } from '../support/seed';

const tierFloors = [0, 100_000];

async function setUp() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const earned = (march, april) => [reading('2027-03-31', march), reading('2027-04-09', april)];
  await seedCreators(server, owner, [
    { handle: 'ana', target: 22_000, readings: earned(20_000, 9000) },
    { handle: 'bo', readings: earned(150_000, 0) },
    { handle: 'new', target: 500 },
    { handle: 'gone', status: 'left', readings: earned(70, 7) },
  ]);
  async function table(month) {
    const roster = await owner.call('listCreators', { query: { month } });
    const { baselines } = await owner.call('getTargetBaselines', { query: { month } });
    const { cleared } = await owner.call('listClearedTargets', { query: { month } });
    const opening =
      month > '2027-04' ? { month, cleared, tierFloors, carries: true, standingRule: {} } : undefined;
    return { roster, rows: tableRows(roster.creators, baselines, roster, opening) };
  }
  return { owner, table };
}

test('the totals compare targets only with the results of the same creators', async () => {
  const { rows } = await (await setUp()).table('2027-04');
  const totals = targetTotals(rows, '2027-04');
  expect(totals).toMatchObject({ target: 22_500, lastResult: 170_070 });
  expect(totals.growth).toBeCloseTo(0.1);
  const { skipped } = previewRules(
    rows,
    { diamonds: { kind: 'last_result', percent: '5', step: 1 } },
    { month: '2027-04', tierFloors },
  );
  expect(Object.fromEntries(skipped)).toEqual({ no_result: 1, left: 1 });
});

test("what a rule's preview shows is what the server then holds", async () => {
  const { owner, table } = await setUp();
  const rule = fc.record({
    kind: fc.constantFrom('last_result', 'last_target', 'fixed', 'keep_tier', 'next_tier', 'clear'),
    percent: fc.integer({ min: -99, max: 200 }).map(String),
    step: fc.constantFrom(1, 1000),
    minimum: fc.constantFrom(undefined, 5000),
    amount: fc.integer({ min: 1, max: 50_000 }),
  });
  const shown = ({ target, pace, requiredDaily }) => ({ target, pace, requiredDaily });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('2027-04', '2027-05'), rule, async (month, rule) => {
      const { roster, rows } = await table(month);
      const { changes } = previewRules(rows, { diamonds: rule }, { month, tierFloors });
      const saved = await owner.call('setTargets', { body: { month, targets: changes.map(editFor) } });
      expect(saved.changed).toBe(changes.length);
      const after = (await table(month)).rows;
      expect(targetTotals(after, month).target).toBe(totalAfter(rows, changes));
      for (const { row, targets } of changes) {
        expect(shown(after.find(({ id }) => id === row.id))).toEqual(shown(withSaved(row, targets, roster)));
      }
    }),
    { numRuns: 30 },
  );
});
