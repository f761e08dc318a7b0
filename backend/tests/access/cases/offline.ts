export const cases = { getOfflineCopy: { who: 'member', plan: 'read' } };
