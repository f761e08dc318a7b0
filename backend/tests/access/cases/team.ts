import { updateCreators } from '../../../src/access/creators';

export async function seed({ server }, { owner, mark, unassignedCreatorId }) {
  await server.write(owner.agencyId, (scope) =>
    updateCreators(scope).set({ manager: mark.owner }).where('id', '=', unassignedCreatorId).execute(),
  );
}

const read = { who: 'owner', plan: 'read' };
const edit = { who: 'owner', plan: 'edit' };
const naming = (input) => ({ foreign: 'agency', input });
const wrongCode = {
  who: 'user',
  input: () => ({ body: { code: '00000000' } }),
  allowed: ['404 invalid_code'],
};
const sameAgent = (side) => ({ creatorIds: [side.creatorId], agentId: side.agent.membershipId });

export const cases = {
  // The right code is meant to reveal the agency, so these try what an outsider has: a wrong one.
  previewInvite: wrongCode,
  joinAgency: wrongCode,
  regenerateInvite: edit,
  listAgents: read,
  removeAgent: {
    ...read,
    ...naming((side) => ({ params: { id: side.agent.membershipId } })),
    destroys: true,
  },
  allowAgentBack: { ...edit, ...naming((side) => ({ params: { id: side.removedAgent.membershipId } })) },
  leaveAgency: { who: 'member', plan: 'always', allowed: ['403 forbidden'], destroys: true },
  assignCreators: { ...edit, ...naming((side) => ({ body: sameAgent(side) })) },
  assignHandouts: { ...edit, ...naming((side) => ({ body: { handouts: [sameAgent(side)] } })) },
  listAssignmentChanges: { ...read, ...naming((side) => ({ params: { id: side.creatorId } })) },
  listManagers: read,
  matchManagers: {
    ...edit,
    ...naming((side) => ({
      body: { matches: [{ name: side.mark.owner, agentId: side.owner.membershipId }] },
    })),
  },
  listActivity: read,
};
