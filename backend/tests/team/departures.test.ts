import { expect, test } from 'vitest';
import { setPlan } from '../support/seed';
import { about, handlesOf, twoAgents } from './two-agents';

test('removal takes effect on the next request, unassigns, and bars the way back until allowed', async () => {
  const { owner, ana, a1, a2, free } = await twoAgents();
  const join = () => ana.outcome('joinAgency', { body: { code: owner.inviteCode } });

  const { releasedIds } = await owner.call('removeAgent', about(ana));

  expect(releasedIds.sort()).toEqual([a1, a2].sort());
  expect(await ana.outcome('listCreators')).toBe('403 no_membership');
  expect((await ana.call('getAccount')).memberships).toEqual([]);
  expect((await owner.call('listAgents')).unassigned.creatorCount).toBe(3);
  expect(await join()).toBe('403 removed');
  const toAna = { body: { creatorIds: [free], agentId: ana.membershipId } };
  expect(await owner.outcome('assignCreators', toAna)).toBe('404 not_found');

  await owner.call('allowAgentBack', about(ana));
  expect(await ana.outcome('listCreators')).toBe('403 no_membership');
  expect(await join()).toBe('200');
  expect(await handlesOf(ana)).toEqual([]);
  const { entries } = await owner.call('listActivity');
  expect(entries.map(({ kind }) => kind)).toEqual(['joined', 'allowed_back', 'removed']);
});

test('removal can replace the code, also while the agency is read-only', async () => {
  const { server, owner, ana } = await twoAgents();
  await setPlan(server, owner.agencyId, 'lapsed_readonly');
  await owner.call('removeAgent', { ...about(ana), query: { newCode: 'true' } });
  expect((await owner.call('getAgency')).inviteCode).not.toBe(owner.inviteCode);
});

test('an agent who left may rejoin, with no creators, and their recruits stay with the owner', async () => {
  const { owner, ana } = await twoAgents();
  await ana.call('createRecruit', { body: { name: 'Lead', handle: 'lead', followers: 10 } });
  await ana.call('leaveAgency');
  expect((await owner.call('getAgency')).seatsUsed).toBe(1);

  await ana.call('joinAgency', { body: { code: owner.inviteCode } });

  expect([await handlesOf(ana), (await ana.call('listRecruits')).recruits]).toEqual([[], []]);
  expect((await owner.call('listRecruits')).recruits).toHaveLength(1);
});

test('the set to hand over shrinks as its creators are placed', async () => {
  const { owner, ana, ben, a1, a2, assign } = await twoAgents();
  await ana.call('leaveAgency');
  await assign([a1], ben);
  await assign([a1], null);
  expect((await owner.call('listAgents')).former).toMatchObject([{ status: 'left', releasedIds: [a2] }]);
});

test('undoing a hand-over brings its offer back, and no undo returns a creator to an agent who has gone', async () => {
  const { owner, ana, ben, a1, a2, assign } = await twoAgents();
  const undo = ({ batchId }) => owner.call('undoAssignments', { body: { batchId } });
  const earlier = await assign([a1], ben);
  await ana.call('leaveAgency');
  const handOver = await assign([a2], ben);

  expect([await undo(handOver), await undo(handOver), await undo(earlier)]).toEqual([
    { moved: 1 },
    { moved: 0 },
    { moved: 0 },
  ]);
  expect((await owner.call('listAgents')).former).toMatchObject([{ releasedIds: [a2], releasedCount: 1 }]);
  expect(await handlesOf(ben)).toEqual(['a1', 'b1']);
});

test('the owner can neither leave nor be removed, and nobody is removed twice', async () => {
  const { owner, ana } = await twoAgents();
  await owner.call('removeAgent', about(ana));
  expect([
    await owner.outcome('leaveAgency'),
    await owner.outcome('removeAgent', about(owner)),
    await owner.outcome('removeAgent', about(ana)),
  ]).toEqual(['403 forbidden', '404 not_found', '404 not_found']);
});

test('a removal racing an assignment leaves no creator with the removed agent', async () => {
  const { owner, ana, free } = await twoAgents();
  await Promise.all([
    owner.send('removeAgent', about(ana)),
    owner.send('assignCreators', { body: { creatorIds: [free], agentId: ana.membershipId } }),
  ]);
  const { creators } = await owner.call('listCreators');
  expect(creators.filter(({ agentId }) => agentId === ana.membershipId)).toEqual([]);
});
