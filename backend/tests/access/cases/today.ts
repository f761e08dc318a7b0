import { DEFAULT_MILESTONE_CRITERIA } from '@agency/core/milestones/milestones';

const read = { who: 'member', plan: 'read' };
const oneCreator = { ...read, foreign: 'agent', input: (side) => ({ params: { id: side.creatorId } }) };

export const cases = {
  getToday: read,
  markAction: {
    who: 'member',
    plan: 'edit',
    foreign: 'agent',
    input: async (side) => {
      const { actions } = await side.agent.call('getToday');
      return { params: { id: actions[0].id }, body: { status: 'snoozed' } };
    },
  },
  listMilestones: oneCreator,
  getTierHistory: oneCreator,
  getMilestoneCriteria: read,
  setMilestoneCriteria: { who: 'owner', plan: 'edit', input: () => ({ body: DEFAULT_MILESTONE_CRITERIA }) },
  getSetup: { who: 'owner', plan: 'read' },
  finishSetup: { who: 'owner', plan: 'read' },
  registerDevice: { who: 'user', input: () => ({ body: { token: 'local-token' } }) },
};
