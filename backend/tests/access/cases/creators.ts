const oneCreator = {
  who: 'member',
  plan: 'read',
  foreign: 'agent',
  input: (side) => ({ params: { id: side.creatorId } }),
};

export const cases = {
  listCreators: { who: 'member', plan: 'read' },
  getCreator: oneCreator,
  getCreatorStats: oneCreator,
};
