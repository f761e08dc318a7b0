import type { Agency } from '@agency/core/agency/api';
import type { Href } from 'expo-router';
import type { Session } from '@/store/session';

const ANYONE = ['magic', '+not-found', 'after-consent'];
const SIGNED_OUT = ['welcome', 'register'];
/** These work without a membership, and while the agency is locked. */
const PERSONAL = [
  'index',
  'role',
  'join',
  'setup',
  'profile',
  'password',
  'confirm',
  'help/index',
  'help/[topic]',
  'settings/index',
  'settings/profile',
  'settings/password',
  'settings/delete-account',
];

export function needsMembership(route: string): boolean {
  return ![...ANYONE, ...SIGNED_OUT, ...PERSONAL].includes(route);
}

type Verdict = 'show' | 'wait' | 'locked' | { redirect: Href };

/** Decides what is drawn. What may be read or written is the server's decision. */
export function verdictFor(
  route: string,
  { token, account, membershipId }: Session,
  agency: Agency | undefined,
): Verdict {
  if (ANYONE.includes(route)) return 'show';
  if (token === null) return SIGNED_OUT.includes(route) ? 'show' : { redirect: '/welcome' };
  if (account === null) return 'wait';
  if (SIGNED_OUT.includes(route)) return { redirect: '/' };
  if (!account.user.hasPassword) return route === 'password' ? 'show' : { redirect: '/password' };
  if (PERSONAL.includes(route)) return 'show';
  if (membershipId === null) return { redirect: '/role' };
  if (!agency) return 'wait';
  return agency.subscriptionState === 'locked' && route !== 'plan' ? 'locked' : 'show';
}
