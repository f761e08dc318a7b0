import { describe, expect, test } from 'vitest';
import { exportOf } from '../imports/exports';
import { reading, seedAgent, seedCreators, seedReadings, signInAgain } from '../support/seed';
import { about, handlesOf, percent, ruleFor, twoAgents } from './two-agents';

const APRIL = { query: { month: '2027-04' } };
const [IN_APRIL, IN_MAY] = ['2027-04-10T12:00:00Z', '2027-05-01T00:00:00Z'];
const scheduled = async (owner) => (await owner.call('listMembers')).scheduled;

describe('a move from next month', () => {
  test('leaves this month and its bonus alone, and waits again when the month reopens', async () => {
    const { server, owner, ana, ben, a2, assign } = await twoAgents();
    await owner.call('setBonusRule', ruleFor(ana, percent('1')));
    await assign([a2], ben, '2027-05');
    for (const instant of [IN_APRIL, IN_MAY, IN_APRIL, IN_MAY]) {
      server.clock.set(instant);
      expect(await handlesOf(ben)).toEqual(instant === IN_MAY ? ['a2', 'b1'] : ['b1']);
      expect(await scheduled(owner)).toHaveLength(instant === IN_MAY ? 0 : 1);
      expect((await ana.call('getMyBonus', APRIL)).amount).toBe('363.33');
    }
    const { changes } = await owner.call('listAssignmentChanges', { params: { id: a2 } });
    expect(changes).toMatchObject([{ cause: 'scheduled' }]);
  });

  test("gives way to the owner's later word, and returns when that is undone", async () => {
    const { owner, ben, a1, a2, assign } = await twoAgents();
    const undo = ({ batchId }) => owner.call('undoAssignments', { body: { batchId } });
    const first = await assign([a1], ben, '2027-05');
    for (const fromMonth of ['2027-04', '2027-05']) {
      const later = await assign([a1], owner, fromMonth);
      expect(JSON.stringify(await scheduled(owner))).not.toContain(ben.membershipId);
      await undo(later);
      expect(await scheduled(owner)).toEqual([{ agentId: ben.membershipId, creatorIds: [a1] }]);
    }
    await undo(first);
    await assign([a2], ben, '2027-05');
    await owner.call('cancelScheduledMoves', { body: { creatorIds: [a2] } });
    expect(await scheduled(owner)).toEqual([]);
  });

  test('ends with its receiver, and can name no other month', async () => {
    const { server, ana, ben, a1, assign } = await twoAgents();
    await expect(assign([a1], ben, '2027-06')).rejects.toThrow('400');
    await assign([a1], ben, '2027-05');
    await ben.call('leaveAgency');
    server.clock.set(IN_MAY);
    expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
  });
});

describe("a leaver's statement", () => {
  const STATEMENT = { creatorCount: 2, diamonds: 10_900, amountSoFar: '109.00', bonus: { amount: '363.33' } };

  test('stays as it was on the day, through a hand-over, new figures and the month end', async () => {
    const { server, owner, ana, ben, a1, a2, assign } = await twoAgents();
    await owner.call('setBonusRule', ruleFor(ana, percent('1')));
    const { rows } = await ana.call('getMyBonus');
    await ana.call('leaveAgency');
    await assign([a1, a2], ben);
    server.clock.set(IN_MAY);
    await seedReadings(server, owner, { [a1]: [reading('2027-04-30', 90_000)] });

    const expected = [{ ...STATEMENT, day: '2027-04-10' }];
    expect((await owner.call('listStatements', { ...about(ana), ...APRIL })).statements).toMatchObject(
      expected,
    );
    expect((await owner.call('listAgents', APRIL)).former).toMatchObject([
      { statements: expected, bonus: STATEMENT.bonus },
    ]);
    expect(await owner.call('getAgentBonus', { ...about(ana), ...APRIL })).toMatchObject({
      asOf: '2027-04-10',
      rows,
    });
    expect((await owner.call('listAgents')).former).toMatchObject([
      { statements: [], endedOn: '2027-04-10' },
    ]);
  });

  test('loses a wrong file when that is undone', async () => {
    const { owner, ana } = await twoAgents();
    await owner.call('setBonusRule', ruleFor(ana, percent('1')));
    const { id } = await owner.call('previewImport', {
      files: [exportOf('2027-04-09', [{ handle: 'a1', diamonds: 90_000 }])],
    });
    await owner.call('applyImport', { params: { id } });
    await ana.call('leaveAgency');
    await owner.call('undoImport', { params: { id } });
    expect((await owner.call('listStatements', about(ana))).statements).toMatchObject([STATEMENT]);
  });

  test('belongs to the month that reopens, when they went while the clock was ahead', async () => {
    const { server, owner, ana } = await twoAgents();
    await owner.call('setBonusRule', ruleFor(ana, percent('1')));
    server.clock.set(IN_MAY);
    await owner.call('removeAgent', about(ana));
    server.clock.set(IN_APRIL);
    const { statements } = await owner.call('listStatements', about(ana));
    expect(statements).toMatchObject([{ ...STATEMENT, day: '2027-04-10' }]);
  });
});

test("a closed month's Team keeps its agents, counts and rules", async () => {
  const { server, owner, ana, ben } = await twoAgents();
  await owner.call('setBonusRule', ruleFor(ana, percent('1')));
  const april = async () => {
    const { agents, former, unassigned } = await owner.call('listAgents', APRIL);
    return [...agents, ...former, unassigned]
      .map((row) => [row.id, row.creatorCount, row.bonus?.amount])
      .sort();
  };
  const atItsEnd = await april();

  server.clock.set(IN_MAY);
  await seedAgent(server, owner);
  await seedCreators(server, owner, [{ handle: 'later', agent: ben, joinedOn: '2027-05-01' }]);
  await owner.call('setAllBonusRules', { body: { rule: percent('2') } });
  await ana.call('leaveAgency');
  expect(await april()).toEqual(atItsEnd);
  await ana.call('joinAgency', { body: { code: owner.inviteCode } });
  expect(await april()).toEqual(atItsEnd);
});

test('a wrong zone closes the month, and changing back reopens it in the same call', async () => {
  const { server, owner, ana, ben, a1, assign } = await twoAgents();
  const moveTo = async (timeZone) => (await owner.call('updateAgency', { body: { timeZone } })).today;
  const rate = async (month) => (await ana.call('getMyBonus', { query: { month } })).rule.value;
  await owner.call('setBonusRule', ruleFor(ana, percent('1')));
  await assign([a1], ben, '2027-05');
  server.clock.set('2027-04-30T16:00:00Z');

  expect(await moveTo('Asia/Tokyo')).toBe('2027-05-01');
  await owner.call('setBonusRule', ruleFor(ana, percent('2')));
  expect(await moveTo('Europe/Brussels')).toBe('2027-04-30');

  expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
  expect([await rate('2027-04'), await rate('2027-05')]).toEqual(['1', '2']);
  await owner.call('setBonusRule', ruleFor(ana, percent('3')));
  expect([await rate('2027-04'), await rate('2027-05')]).toEqual(['3', '3']);
});

test('a month that a clock fell back into closes again as it did the first time', async () => {
  const { server, owner, ana, ben, b1, free, assign } = await twoAgents();
  await owner.call('setAllBonusRules', { body: { rule: percent('1') } });
  server.clock.set('2027-05-03T12:00:00Z');
  await assign([b1, free], await seedAgent(server, owner));
  await assign([free], ben, '2027-06');
  await ana.call('leaveAgency');
  const stored = async () => [await owner.call('listAgents', APRIL), await scheduled(owner)];
  const before = await stored();

  server.clock.set(IN_APRIL);
  await owner.call('getAgency');
  server.clock.set('2027-05-03T12:01:00Z');
  expect(await stored()).toEqual(before);
});

test('a move made under a clock that was ahead counts in its true month, through a later jump back', async () => {
  const { server, owner, ben, a1, a2 } = await twoAgents();
  const on = (day) => {
    server.clock.set(`2027-${day}T12:00:00Z`);
    return signInAgain(server, owner);
  };
  const history = [['05-02', a1], ['04-20'], ['05-01'], ['06-04', a2], ['05-04'], ['04-25'], ['05-04']];
  for (const [day, ...creatorIds] of history) {
    await (await on(day)).call('assignCreators', { body: { creatorIds, agentId: ben.membershipId } });
  }
  const { rows } = await owner.call('getAgentBonus', { ...about(ben), ...APRIL });
  expect(rows.map(({ handle }) => handle).sort()).toEqual(['a1', 'b1']);
});
