import { updateCreators } from '../../../src/access/creators';
import { assignCreators } from '../../../src/team/assignments';

/** The portal puts the other agent's creator with the agent, and a move to the owner is scheduled. */
export async function seed({ server }, { owner, agent, mark, unassignedCreatorId, otherCreatorId }) {
  await server.write(owner.agencyId, async (scope) => {
    await updateCreators(scope).set({ manager: mark.owner }).where('id', '=', unassignedCreatorId).execute();
    await updateCreators(scope).set({ portalGroup: mark.owner }).where('id', '=', otherCreatorId).execute();
    await assignCreators(scope, [{ creatorIds: [otherCreatorId], agentId: owner.membershipId }], '2027-05');
  });
  await owner.call('matchManagers', {
    body: { groups: [{ name: mark.owner, agentId: agent.membershipId }] },
  });
}

const read = { who: 'owner', plan: 'read' };
const edit = { who: 'owner', plan: 'edit' };
const naming = (input) => ({ foreign: 'agency', input });
const theAgent = (body?) =>
  naming((side) => ({ params: { id: side.agent.membershipId }, body: body?.(side) }));
const sameAgent = (side) => ({ creatorIds: [side.creatorId], agentId: side.agent.membershipId });
const handouts = naming((side) => ({ body: { handouts: [sameAgent(side)] } }));

// The right code is meant to reveal the agency, so every caller tries what an outsider has: a wrong one.
const withCode = {
  who: 'user',
  input: () => ({ body: { code: '00000000' } }),
  allowed: ['404 invalid_code'],
  rightInput: ({ owner }) => ({ body: { code: owner.inviteCode } }),
};

export const cases = {
  previewInvite: withCode,
  joinAgency: withCode,
  regenerateInvite: edit,
  listAgents: read,
  listMembers: read,
  listReviews: read,
  removeAgent: { ...read, ...theAgent(), destroys: true },
  allowAgentBack: { ...edit, ...naming((side) => ({ params: { id: side.removedAgent.membershipId } })) },
  leaveAgency: { who: 'member', plan: 'always', allowed: ['403 forbidden'], destroys: true },
  setCover: {
    ...edit,
    ...theAgent(({ cover }) => ({ coverId: cover.membershipId, from: '2027-04-20', through: '2027-04-27' })),
  },
  endCover: { ...edit, ...theAgent() },
  setDeputy: { ...edit, ...theAgent(() => ({ deputy: true })) },
  assignCreators: { ...edit, ...naming((side) => ({ body: sameAgent(side) })) },
  assignHandouts: { ...edit, ...handouts },
  undoAssignments: { ...edit, input: () => ({ body: { batchId: 'unknown' } }) },
  cancelScheduledMoves: { ...edit, ...naming((side) => ({ body: { creatorIds: [side.otherCreatorId] } })) },
  listAssignmentChanges: { ...read, ...naming((side) => ({ params: { id: side.creatorId } })) },
  listManagers: read,
  matchManagers: {
    ...edit,
    ...naming((side) => ({
      body: { matches: [{ name: side.mark.owner, agentId: side.owner.membershipId }] },
    })),
  },
  listDifferences: read,
  declineDifferences: { ...edit, ...handouts },
  listActivity: read,
};
