import { describe, expect, test } from 'vitest';
import { updateCreators } from '../../src/access/creators';
import { assignByManager } from '../../src/team/managers';
import { exportOf, importFiles } from '../imports/exports';
import { seedAgent, seedCreators } from '../support/seed';
import { about, handlesOf, twoAgents } from './two-agents';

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

  test('a match takes leavers along, and a decline ends when the portal moves the creator again', async () => {
    const { owner, ana, ben } = await twoAgents();
    const load = (day, manager) =>
      importFiles(
        owner,
        exportOf(`2027-04-0${day}`, [
          { id: 1, handle: 'mover', diamonds: day, manager },
          { id: 2, handle: 'quit', diamonds: 4_000, manager: 'first', status: 'Quit' },
        ]),
      );
    const offered = async () =>
      (await owner.call('listDifferences')).differences.map(({ creatorId }) => creatorId);
    await load(1, 'second');
    const matches = [{ name: 'second', agentId: ben.membershipId }];
    await owner.call('matchManagers', { body: { matches } });
    await load(2, 'first');
    await owner.call('matchManagers', { body: { matches: [{ name: 'first', agentId: ana.membershipId }] } });
    expect(await handlesOf(ana)).toEqual(['a1', 'a2', 'quit']);

    const handouts = [{ creatorIds: await offered(), agentId: ana.membershipId }];
    await owner.call('declineDifferences', { body: { handouts } });
    const counts = [];
    for (const [offset, manager] of ['first', 'second', 'first'].entries()) {
      await load(3 + offset, manager);
      counts.push((await offered()).length);
    }
    expect(counts).toEqual([0, 0, 1]);
  });

  test('a match takes creators whose first move was undone', async () => {
    const { owner, ana, ben, waiting, match, assign } = await withManagers();
    const { batchId } = await assign([waiting], ben);
    await owner.call('undoAssignments', { body: { batchId } });
    expect(await match(ana)).toEqual({ moved: 1 });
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

describe('following the portal', () => {
  async function withGroups() {
    const world = await twoAgents();
    const { server, owner, ana, ben } = world;
    const ids = await seedCreators(server, owner, [
      { handle: 'n1', manager: 'first', portalGroup: 'North' },
      { handle: 'n2', manager: 'second', portalGroup: 'north ' },
      { handle: 's1', manager: 'third', portalGroup: 'South' },
    ]);
    const to = (name, agent) => ({ name, agentId: agent.membershipId });
    await owner.call('matchManagers', {
      body: { groups: [to('North', ana), to('South', ben)], matches: [to('second', owner)] },
    });
    const movedInPortal = (change) =>
      server.write(owner.agencyId, (scope) =>
        updateCreators(scope).set(change).where('id', '=', ids[0]).execute(),
      );
    const offered = async () =>
      (await owner.call('listDifferences')).differences.map(({ portalAgentId }) => portalAgentId);
    return { ...world, n1: ids[0], movedInPortal, offered };
  }

  test("a group's match places its creators, and a manager's wins over it", async () => {
    const { owner, ana, ben, offered } = await withGroups();
    expect([await handlesOf(ana), await handlesOf(ben)]).toEqual([
      ['a1', 'a2', 'n1'],
      ['b1', 's1'],
    ]);
    const { groups, managers } = await owner.call('listManagers');
    expect(groups).toMatchObject([
      { name: 'North', creatorCount: 2, agentId: ana.membershipId },
      { name: 'South' },
    ]);
    expect(managers.map((manager) => manager.groups)).toEqual([['North'], ['North'], ['South']]);
    expect(await offered()).toEqual([]);
  });

  test('a later move is offered until it is declined, scheduled or made', async () => {
    const { owner, ana, ben, n1, assign, movedInPortal, offered } = await withGroups();
    await movedInPortal({ portalGroup: 'South' });
    expect([await offered(), (await owner.call('listAgents')).differing]).toEqual([[ben.membershipId], 1]);

    await owner.call('declineDifferences', {
      body: { handouts: [{ creatorIds: [n1], agentId: ben.membershipId }] },
    });
    expect([await offered(), await handlesOf(ana)]).toEqual([[], ['a1', 'a2', 'n1']]);

    await movedInPortal({ manager: 'second' });
    for (const fromMonth of ['2027-05', '2027-04']) {
      expect(await offered()).toEqual([owner.membershipId]);
      const { batchId } = await assign([n1], owner, fromMonth);
      expect(await offered()).toEqual([]);
      await owner.call('undoAssignments', { body: { batchId } });
    }
  });
});
