import { randomUUID } from 'node:crypto';
import { issueLink } from '../../../src/auth/links';
import { PASSWORD } from '../../support/seed';

const stranger = () => `${randomUUID()}@example.com`;

function withLink(purpose) {
  return async (_side, caller, { server }) => {
    const email = (purpose === 'confirm' && caller.email) || stranger();
    const link = await issueLink(server.services, purpose, { email, locale: 'en' });
    return { body: { token: link.split('=')[1] } };
  };
}

export const cases = {
  getHealth: { who: 'public' },
  listTimeZones: { who: 'user' },
  openDemo: { who: 'public', input: () => ({ body: { role: 'agent' } }) },
  register: {
    who: 'public',
    input: () => ({ body: { email: stranger(), password: PASSWORD, displayName: 'New' } }),
  },
  login: {
    who: 'public',
    input: (_side, _caller, { loner }) => ({ body: { email: loner.email, password: PASSWORD } }),
  },
  sendMagicLink: { who: 'public', input: () => ({ body: { email: stranger() } }) },
  previewLink: { who: 'public', input: withLink('magic') },
  exchangeMagicLink: { who: 'public', input: withLink('magic') },
  // An owner who views as an agent is refused that agent's link.
  confirmEmail: { who: 'user', input: withLink('confirm'), allowed: ['400 invalid_link'] },
  resendConfirmation: { who: 'user' },
  logout: { who: 'user', destroys: true },
  getAccount: { who: 'user' },
  updateProfile: { who: 'user', input: () => ({ body: { briefingTime: '07:30' } }) },
  setPassword: { who: 'user', input: () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } }) },
};
