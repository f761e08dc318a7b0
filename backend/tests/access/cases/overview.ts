const oneCreator = {
  who: 'member',
  plan: 'read',
  foreign: 'agent',
  input: (side) => ({ params: { id: side.creatorId } }),
};

export const cases = {
  getOverview: { who: 'member', plan: 'read' },
  getRosterCues: { who: 'member', plan: 'read' },
  getCreatorCurves: oneCreator,
  getCreatorPage: oneCreator,
};
