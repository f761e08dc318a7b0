import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { destinationsOf, previewHandouts, spreadEvenly, workloadOf, type Assignable } from '../assignment';
import { suggestAgent } from '../portal-matches';

const creator = (id: string, agentId: string | null, target: number | null = null): Assignable => ({
  id,
  agentId,
  target,
  status: 'active',
});
const many = (count: number, agentId: string | null) =>
  Array.from({ length: count }, (_, index) => creator(`${agentId}-${index}`, agentId));
const ids = (creators: Assignable[]) => creators.map(({ id }) => id);

const workloads = (roster, handouts) =>
  previewHandouts(roster, handouts).map(({ agentId, before, after }) => ({
    agentId,
    before: workloadOf(before),
    after: workloadOf(after),
  }));

const rosters = fc
  .array(
    fc.record({
      agentId: fc.constantFrom('a', 'b', 'c', 'd', null),
      target: fc.option(fc.integer({ min: 1, max: 1e9 })),
      status: fc.constantFrom('active' as const, 'active' as const, 'left' as const),
      chosen: fc.boolean(),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => ({ ...row, id: String(index) })));

describe('previewing a move', () => {
  test('shows the receiver first, then those who lose creators, and nobody else', () => {
    const roster = [creator('1', 'a', 100), creator('2', 'a', 50), creator('3', 'b'), creator('4', 'c', 7)];
    expect(workloads(roster, [{ agentId: 'b', creatorIds: ['1', '3'] }])).toEqual([
      { agentId: 'b', before: { creators: 1, target: 0 }, after: { creators: 2, target: 100 } },
      { agentId: 'a', before: { creators: 2, target: 150 }, after: { creators: 1, target: 50 } },
    ]);
  });

  test('is empty when nobody moves', () => {
    expect(workloads([creator('1', 'a')], [{ agentId: 'a', creatorIds: ['1'] }])).toEqual([]);
  });

  test('neither gains nor loses creators or targets', () => {
    fc.assert(
      fc.property(rosters, fc.constantFrom('a', null), (roster, agentId) => {
        const changes = workloads(roster, [{ agentId, creatorIds: ids(roster.filter((c) => c.chosen)) }]);
        for (const key of ['creators', 'target'] as const) {
          expect(changes.reduce((sum, { before, after }) => sum + after[key] - before[key], 0)).toBe(0);
        }
      }),
    );
  });
});

describe('spreading evenly', () => {
  test('balances targets as well as numbers', () => {
    const roster = [100, 90, 20, 10].map((target) => creator(String(target), null, target));
    expect(spreadEvenly(roster, ids(roster), ['a', 'b'], 'equal')).toEqual([
      { agentId: 'a', creatorIds: ['100', '10'] },
      { agentId: 'b', creatorIds: ['90', '20'] },
    ]);
  });

  test('levelling fills the lighter roster first', () => {
    const queue = many(10, null);
    const roster = [...many(6, 'a'), ...queue];
    const handouts = spreadEvenly(roster, ids(queue), ['a', 'b'], 'level');
    expect(handouts.map(({ agentId, creatorIds }) => [agentId, creatorIds.length])).toEqual([
      ['a', 2],
      ['b', 8],
    ]);
  });

  test('a new colleague costs the fewest possible moves', () => {
    const roster = [...many(5, 'a'), ...many(5, 'b')];
    const to = destinationsOf(spreadEvenly(roster, ids(roster), ['c', 'a', 'b'], 'equal'));
    expect(roster.filter(({ id, agentId }) => to.get(id) !== agentId)).toHaveLength(3);
  });

  test('hands out each chosen creator once, in shares that differ by one at most', () => {
    fc.assert(
      fc.property(rosters, (roster) => {
        const chosen = roster.filter((each) => each.chosen);
        const handouts = spreadEvenly(roster, ids(chosen), ['a', 'b', 'c'], 'equal');
        expect(handouts.flatMap(({ creatorIds }) => creatorIds).sort()).toEqual(ids(chosen).sort());
        const to = destinationsOf(handouts);
        expect([...to.values()].filter((agentId) => agentId === null || agentId === 'd')).toEqual([]);
        const shares = ['a', 'b', 'c'].map(
          (agentId) =>
            chosen.filter(({ id, status }) => status === 'active' && to.get(id) === agentId).length,
        );
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('suggesting an agent for a manager', () => {
  const members = [
    { id: 'a', email: 'ana@example.com', displayName: 'Ana Lima' },
    { id: 'b', email: 'sam@example.com', displayName: 'Sam' },
    { id: 'c', email: 'sam2@example.com', displayName: 'Sam' },
    { id: 'd', email: 'other@example.com', displayName: 'ana@example.com' },
  ];

  test.each([
    [' ANA@example.com', 'a'],
    ['ana  lima', 'a'],
    ['Sam', null],
    ['nobody@example.com', null],
  ])('%j suggests %s', (manager, expected) => {
    expect(suggestAgent(manager, members)).toBe(expected);
  });
});
