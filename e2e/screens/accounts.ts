import { screens } from '../support/screens';

export default screens(() => ({
  visitor: ['/welcome', '/register', '/magic', '/no-such-page'],
  newcomer: ['/role', '/profile', '/confirm', '/password'],
  owner: ['/profile'],
}));
