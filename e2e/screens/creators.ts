import { screens } from '../support/screens';

export default screens(({ creatorId }) => ({
  owner: [
    '/creators',
    '/creators?view=at_risk&agent=unassigned',
    '/creators?sort=shortfall',
    `/creator/${creatorId}`,
    `/creator/${creatorId}?month=2027-03`,
    '/overview',
  ],
  agent: [
    '/creators?month=2027-03',
    `/creator/${creatorId}?tab=chat`,
    `/creator/${creatorId}?tab=notes`,
    '/overview',
  ],
}));
