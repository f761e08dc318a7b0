import { attainmentOf } from '@agency/core/pace/totals';
import { describe, expect, test } from 'vitest';
import { assignByManager } from '../../src/team/managers';
import { exportOf, importFiles } from '../imports/exports';
import { seedAgency, seedAgent, seedCreators } from '../support/seed';
import { about, handlesOf, twoAgents } from './two-agents';

describe('assigning', () => {
  test('a move changes who sees the creator on the next request, despite a cached roster', async () => {
    const { ana, ben, a1, assign } = await twoAgents();
    const etag = (await ana.send('listCreators')).headers.get('etag');

    expect(await assign([a1, a1], ben)).toEqual({ moved: 1 });

    expect(await ana.outcome('listCreators', { headers: { 'if-none-match': etag } })).toBe('200');
    expect([await handlesOf(ana), await handlesOf(ben)]).toEqual([['a2'], ['a1', 'b1']]);
    expect(await ana.outcome('getCreator', { params: { id: a1 } })).toBe('404 not_found');
  });

  test('one foreign or missing id changes nothing', async () => {
    const { server, owner, ana, ben, a1, a2 } = await twoAgents();
    const rival = await seedAgency(server);
    const [foreign] = await seedCreators(server, rival, [{ handle: 'foreign' }]);
    const good = { creatorIds: [a1], agentId: ben.membershipId };
    for (const bad of [
      { creatorIds: [a2, foreign], agentId: null },
      { creatorIds: ['missing'], agentId: null },
      { creatorIds: [a2], agentId: rival.membershipId },
    ]) {
      expect(await owner.outcome('assignHandouts', { body: { handouts: [good, bad] } })).toBe(
        '404 not_found',
      );
    }
    expect(await owner.outcome('assignHandouts', { body: { handouts: [good, good] } })).toBe(
      '400 invalid_request',
    );
    expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
    expect((await owner.call('listActivity')).entries).toEqual([]);
  });

  test('the history lists real moves, newest first, and the owner may manage creators', async () => {
    const { owner, ana, a1, assign } = await twoAgents();
    expect(await assign([a1], ana)).toEqual({ moved: 0 });
    await assign([a1], owner);
    expect((await owner.call('listAgents')).owner.creatorCount).toBe(1);
    await assign([a1], null);

    expect((await owner.call('listAssignmentChanges', { params: { id: a1 } })).changes).toMatchObject([
      { from: { displayName: 'Olive' }, to: null, cause: 'owner' },
      { from: { displayName: 'Ana' }, to: { displayName: 'Olive' }, cause: 'owner' },
    ]);
  });

  test('a thousand creators move in one call', async () => {
    const { server, owner, ben, assign } = await twoAgents();
    const many = Array.from({ length: 1_000 }, (_, index) => ({ handle: `many${index}` }));
    expect(await assign(await seedCreators(server, owner, many), ben)).toEqual({ moved: 1_000 });
    expect(await handlesOf(ben)).toHaveLength(1_001);
  });
});

describe('the team', () => {
  test('attainment is diamonds over targets, and a past month credits the agent it ended with', async () => {
    const { server, owner, ben, a1, a2, assign } = await twoAgents();
    const april = await owner.call('listAgents');
    const named = ({ agents }, name) => agents.find(({ displayName }) => displayName === name);
    expect(attainmentOf(named(april, 'Ana').totals)).toBeCloseTo(0.108, 3);
    expect(attainmentOf(named(april, 'Ben').totals)).toBeNull();
    expect([named(april, 'Ana').atRiskCount, april.unassigned.creatorCount]).toEqual([1, 1]);

    server.clock.set('2027-05-01T00:00:00Z');
    await assign([a1, a2], ben);

    const past = await owner.call('listAgents', { query: { month: '2027-04' } });
    expect(named(past, 'Ana')).toMatchObject({ creatorCount: 2, totals: { diamonds: 10_900 } });
    expect(named(await owner.call('listAgents'), 'Ana').creatorCount).toBe(0);
  });

  test('the activity log pages without gaps and filters by topic', async () => {
    const { owner, ana, ben, a1, assign } = await twoAgents();
    await owner.call('regenerateInvite');
    for (let move = 0; move < 55; move++) await assign([a1], move % 2 ? ana : ben);

    const first = await owner.call('listActivity');
    const second = await owner.call('listActivity', { query: { before: first.next } });

    expect(first.entries[0]).toMatchObject({
      kind: 'assigned',
      handle: 'a1',
      actor: { displayName: 'Olive' },
      member: { displayName: 'Ben' },
    });
    expect([first.entries.length, second.entries.length, second.next]).toEqual([50, 6, null]);
    const { entries } = await owner.call('listActivity', { query: { topic: 'team' } });
    expect(entries).toMatchObject([{ kind: 'code_changed' }]);
  });
});

describe("the export's manager column", () => {
  async function withManagers() {
    const world = await twoAgents();
    const { server, owner, ben } = world;
    const arrive = async (...creators) => {
      const ids = await seedCreators(server, owner, creators);
      await server.write(owner.agencyId, (scope) => assignByManager(scope, ids));
      return ids;
    };
    const [waiting, taken] = await arrive(
      { handle: 'waiting', manager: 'Ana@Example.com' },
      { handle: 'taken', manager: 'ana@example.com', agent: ben },
    );
    const match = (agent) =>
      owner.call('matchManagers', {
        body: { matches: [{ name: 'ANA@example.com', agentId: agent?.membershipId ?? null }] },
      });
    return { ...world, arrive, match, waiting, taken };
  }

  test('only suggests until the owner confirms', async () => {
    const { owner, ana, waiting } = await withManagers();
    expect((await owner.call('listManagers')).managers).toMatchObject([
      { creatorCount: 2, waitingIds: [waiting], agentId: null, suggestedAgentId: ana.membershipId },
    ]);
    expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
  });

  test('a match takes never-assigned creators, now and later, and respects what the owner decided', async () => {
    const { ana, taken, arrive, match, assign } = await withManagers();
    await assign([taken], null);
    expect(await match(ana)).toEqual({ moved: 1 });
    await arrive({ handle: 'new', manager: 'ana@example.com' }, { handle: 'other', manager: 'else' });
    expect(await handlesOf(ana)).toEqual(['a1', 'a2', 'new', 'waiting']);

    await match(null);
    await arrive({ handle: 'later', manager: 'ana@example.com' });
    expect(await handlesOf(ana)).toEqual(['a1', 'a2', 'new', 'waiting']);
  });

  test('a match takes a creator whose manager a later import names, or who comes back', async () => {
    const { owner, ana, match } = await withManagers();
    const manager = 'ana@example.com';
    const rows = [
      { id: 1, handle: 'named_later', diamonds: 1 },
      { id: 2, handle: 'returned', diamonds: 1, manager },
    ];
    await importFiles(owner, exportOf('2027-04-08', [rows[0], { ...rows[1], status: 'Quit' }]));
    await match(ana);
    await importFiles(owner, exportOf('2027-04-09', [{ ...rows[0], manager }, rows[1]]));
    expect(await handlesOf(ana)).toEqual(['a1', 'a2', 'named_later', 'returned', 'waiting']);
  });

  test('a match ends with its agent, and does not return with them', async () => {
    const { server, owner, arrive, match } = await withManagers();
    const cleo = await seedAgent(server, owner);
    await match(cleo);
    await owner.call('removeAgent', about(cleo));
    await owner.call('allowAgentBack', about(cleo));
    await cleo.call('joinAgency', { body: { code: owner.inviteCode } });
    await arrive({ handle: 'new', manager: 'ana@example.com' });
    expect(await handlesOf(cleo)).toEqual([]);
  });
});
