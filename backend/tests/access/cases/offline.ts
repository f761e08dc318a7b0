export const cases = {
  getOfflinePages: { who: 'member', plan: 'read' },
  getOfflineCopy: { who: 'member', plan: 'read' },
};
