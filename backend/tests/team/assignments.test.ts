import { attainmentOf } from '@agency/core/pace/totals';
import { describe, expect, test } from 'vitest';
import { seedAgency, seedCreators } from '../support/seed';
import { handlesOf, twoAgents } from './two-agents';

describe('assigning', () => {
  test('a move changes who sees the creator on the next request, despite a cached roster', async () => {
    const { ana, ben, a1, assign } = await twoAgents();
    const etag = (await ana.send('listCreators')).headers.get('etag');

    expect(await assign([a1, a1], ben)).toMatchObject({ moved: 1 });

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
    expect(await assign([a1], ana)).toMatchObject({ moved: 0 });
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
    expect(await assign(await seedCreators(server, owner, many), ben)).toMatchObject({ moved: 1_000 });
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
