import { expect, test } from 'vitest';
import { draftsOf, handoutsOfDrafts, startsWithPortal } from '../portal-matches';

const named = (name, waitingIds, rest = {}) => ({
  ...{
    name,
    creatorCount: waitingIds.length,
    waitingIds,
    waitingLeaverIds: [],
    agentId: null,
    suggestedAgentId: null,
  },
  ...rest,
});
const names = {
  groups: [named('North', ['1', '2'])],
  managers: [
    named('first', ['1'], { groups: ['North'], suggestedAgentId: 'ana' }),
    named('second', ['2'], { groups: ['North'] }),
  ],
};
const placed = (groups, managers) =>
  handoutsOfDrafts(draftsOf(names, { groups: new Map(groups), managers: new Map(managers) })).map(
    ({ agentId, creatorIds }) => `${agentId}: ${creatorIds}`,
  );

test("a manager's suggestion gives way to their group's match, and the owner's choice does not", () => {
  expect(placed([], [])).toEqual(['ana: 1']);
  expect(placed([['North', 'ben']], [])).toEqual(['ben: 1,2']);
  expect(placed([['North', 'ben']], [['second', 'ana']])).toEqual(['ben: 1', 'ana: 2']);
});

test('assigning starts with the portal until something is matched or most creators are placed', () => {
  const withGroup = (rest) => startsWithPortal({ managers: [], groups: [named('North', ['1'], rest)] });
  expect([withGroup({}), withGroup({ agentId: 'ana' }), withGroup({ creatorCount: 9 })]).toEqual([
    true,
    false,
    false,
  ]);
  expect(startsWithPortal({ managers: [], groups: [] })).toBe(false);
});
