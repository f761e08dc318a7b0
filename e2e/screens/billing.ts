import { screens } from '../support/screens';

export default screens(async () => ({
  owner: ['/plan', '/settings', '/settings/agency', '/settings/profile', '/settings/password'],
  agent: ['/settings', '/settings/delete-account'],
  newcomer: ['/settings'],
}));
