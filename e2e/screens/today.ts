import { screens } from '../support/screens';

export default screens(async ({ agent }) => {
  const body = {
    name: 'Maximiliana Featherstonehaugh',
    handle: 'maximiliana.live',
    followers: 600,
    notes: 'Sings.',
  };
  const { id } = await agent.call('createRecruit', { body });
  await agent.call('checkEligibility', { params: { id } });
  return {
    owner: ['/today', '/pipeline', '/settings/milestones', '/settings/eligibility'],
    agent: ['/today', '/recruit/new', `/recruit/${id}`, `/recruit/${id}/edit`],
    newcomer: ['/setup'],
  };
});
