import { DEFAULT_ELIGIBILITY_CRITERIA } from '@agency/core/recruits/eligibility';

const recruit = (text) => ({ body: { name: text, handle: text, notes: text, followers: 600 } });

export async function seed(_world, side) {
  side.recruitId = (await side.agent.call('createRecruit', recruit(side.mark.agent))).id;
  await side.otherAgent.call('createRecruit', recruit(side.mark.otherAgent));
  await side.owner.call('createRecruit', recruit(side.mark.owner));
}

const read = { who: 'member', plan: 'read' };
const edit = { who: 'member', plan: 'edit' };
const oneRecruit = { foreign: 'agent', input: (side) => ({ params: { id: side.recruitId } }) };

export const cases = {
  listRecruits: read,
  getRecruit: { ...read, ...oneRecruit },
  createRecruit: { ...edit, input: () => recruit('new') },
  updateRecruit: {
    ...edit,
    foreign: 'agent',
    input: (side) => ({ params: { id: side.recruitId }, body: { stage: 'offer' } }),
  },
  deleteRecruit: { ...edit, ...oneRecruit, destroys: true },
  checkEligibility: { ...edit, ...oneRecruit },
  getEligibilityCriteria: read,
  setEligibilityCriteria: {
    who: 'owner',
    plan: 'edit',
    input: () => ({ body: DEFAULT_ELIGIBILITY_CRITERIA }),
  },
};
