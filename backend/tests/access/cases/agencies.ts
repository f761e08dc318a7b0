export const cases = {
  createAgency: {
    who: 'user',
    input: () => ({ body: { name: 'New', country: 'GB', timeZone: 'UTC' } }),
    destroys: true,
  },
  getAgency: { who: 'member', plan: 'always' },
  updateAgency: { who: 'owner', plan: 'edit', input: () => ({ body: { currency: 'EUR' } }) },
  listRegions: { who: 'user' },
};
