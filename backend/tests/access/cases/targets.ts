import { MEMBER_READS, OWNER_EDITS, OWNER_READS } from '../../../src/access/door';
import { setTargets } from '../../../src/targets/edits';

const setGoal = ({ agent }) => ({
  body: { month: '2027-04', agentId: agent.membershipId, diamondsGoal: 77_000 },
});

export async function seed({ server }, side) {
  const { batchId } = await server.write(side.owner.agencyId, (scope) =>
    setTargets(scope, '2027-05', [{ creatorId: side.creatorId, diamondsTarget: 31_000 }]),
  );
  side.targetBatchId = batchId;
  await side.owner.call('setGoal', setGoal(side));
}

export const cases = {
  setTargets: {
    ...OWNER_EDITS,
    foreign: 'agency',
    input: ({ creatorId }) => ({
      body: { month: '2027-04', targets: [{ creatorId, diamondsTarget: 30_000 }] },
    }),
  },
  undoTargets: {
    ...OWNER_EDITS,
    foreign: 'agency',
    input: (side) => ({ params: { id: side.targetBatchId } }),
  },
  getTargetBaselines: OWNER_READS,
  listClearedTargets: OWNER_READS,
  getTargetSettings: OWNER_READS,
  listGoals: MEMBER_READS,
  setGoal: { ...OWNER_EDITS, foreign: 'agency', input: setGoal },
  previewPastedTargets: { ...OWNER_EDITS, input: () => ({ body: { text: 'somebody\t5' } }) },
  previewTargetFile: {
    ...OWNER_EDITS,
    input: () => ({ files: [{ name: 'targets.csv', bytes: 'somebody,5' }] }),
  },
  listTargetChanges: {
    who: 'member',
    plan: 'read',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId } }),
  },
  updateTargetSettings: { ...OWNER_EDITS, input: () => ({ body: { carryTargets: true } }) },
};
