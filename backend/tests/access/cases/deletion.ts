export const cases = {
  deleteAgency: {
    who: 'owner',
    plan: 'always',
    input: (side) => ({ body: { name: side.mark.agency } }),
    // Another owner is asked for the name of their own agency.
    allowed: ['400 name_mismatch'],
    destroys: true,
  },
  deleteAccount: { who: 'user', allowed: ['409 owns_agency'], destroys: true },
};
