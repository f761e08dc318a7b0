import { screens } from '../support/screens';

export default screens(async () => ({
  owner: ['/targets', '/targets?month=2027-05', '/targets?month=2027-03', '/settings/tiers'],
}));
