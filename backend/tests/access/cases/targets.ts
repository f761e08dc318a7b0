import { setTargets } from '../../../src/targets/edits';

const EDIT = { who: 'owner', plan: 'edit' };

export async function seed({ server }, side) {
  const { batchId } = await server.write(side.owner.agencyId, (scope) =>
    setTargets(scope, '2027-05', [{ creatorId: side.creatorId, diamondsTarget: 31_000 }]),
  );
  side.targetBatchId = batchId;
}

export const cases = {
  setTargets: {
    ...EDIT,
    foreign: 'agency',
    input: ({ creatorId }) => ({
      body: { month: '2027-04', targets: [{ creatorId, diamondsTarget: 30_000 }] },
    }),
  },
  undoTargets: { ...EDIT, foreign: 'agency', input: (side) => ({ params: { id: side.targetBatchId } }) },
  getTargetBaselines: { who: 'owner', plan: 'read' },
  previewPastedTargets: { ...EDIT, input: () => ({ body: { text: 'somebody\t5' } }) },
  previewTargetFile: { ...EDIT, input: () => ({ files: [{ name: 'targets.csv', bytes: 'somebody,5' }] }) },
  listTargetChanges: {
    who: 'member',
    plan: 'read',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId } }),
  },
  updateTargetSettings: { ...EDIT, input: () => ({ body: { carryTargets: true } }) },
};
