export const cases = {
  getOverview: { who: 'member', plan: 'read' },
  getCreatorCurves: {
    who: 'member',
    plan: 'read',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId } }),
  },
};
