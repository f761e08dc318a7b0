import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../support/seed';

const stranger = () => `${randomUUID()}@example.com`;
const wrongLink = { input: () => ({ body: { token: 'unknown' } }), allowed: ['400 invalid_link'] };

export const cases = {
  getHealth: { who: 'public' },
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
  exchangeMagicLink: { who: 'public', ...wrongLink },
  confirmEmail: { who: 'user', ...wrongLink },
  resendConfirmation: { who: 'user' },
  logout: { who: 'user', destroys: true },
  getAccount: { who: 'user' },
  updateProfile: { who: 'user', input: () => ({ body: { briefingTime: '07:30' } }) },
  setPassword: { who: 'user', input: () => ({ body: { password: PASSWORD, currentPassword: PASSWORD } }) },
};
