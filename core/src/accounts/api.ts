import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { was } from '../contract/edits';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { done, id, instant, language, name, timeZone } from '../contract/fields';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

const newPassword = z
  .string()
  .min(LIMITS.passwordMinCharacters)
  .refine(fitsPasswordLimit, `A password can be at most ${LIMITS.passwordBytes} bytes long`);

/** bcrypt ignores whatever comes after its limit. */
export function fitsPasswordLimit(password: string): boolean {
  return new TextEncoder().encode(password).length <= LIMITS.passwordBytes;
}

const typedPassword = z.string().min(1).max(1000);
const linkToken = z.string().min(1).max(200);
const briefingTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:MM');

const linkPurpose = z.enum(['magic', 'reset', 'confirm']);
export type LinkPurpose = z.infer<typeof linkPurpose>;

const mailedLink = z.object({ email: z.string(), purpose: linkPurpose, hasAccount: z.boolean() });
export type MailedLink = z.infer<typeof mailedLink>;

export const role = z.enum(['owner', 'agent']);
export type Role = z.infer<typeof role>;

const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  locale: language,
  timeZone: z.string(),
  briefingTime,
  emailConfirmed: z.boolean(),
  /** False after a magic link made the account or dropped its password: the app asks for a new one. */
  hasPassword: z.boolean(),
  /** A link proved the address before it was confirmed, so the password set at registration was dropped. */
  passwordDropped: z.boolean().default(false),
  /** The confirmation link could not be sent. */
  mailFailed: z.boolean().default(false),
});
export type User = z.infer<typeof user>;

export const membership = z.object({ id, agencyId: id, agencyName: z.string(), role, joinedAt: instant });
export type Membership = z.infer<typeof membership>;

export const account = z.object({ user, memberships: z.array(membership) });
export type Account = z.infer<typeof account>;

export const signedIn = account.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedIn>;

export const authApi = {
  register: {
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account, sign in, and send a confirmation link',
    body: z.object({
      email,
      password: newPassword,
      displayName: name,
      locale: language.default('en'),
      timeZone: timeZone.default('UTC'),
    }),
    reply: signedIn,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    body: z.object({ email, password: typedPassword }),
    reply: signedIn,
  },
  sendMagicLink: {
    method: 'POST',
    path: '/auth/magic',
    summary: 'E-mail a single-use link, to sign in or to reset the password. A reset never makes an account',
    body: z.object({
      email,
      locale: language.default('en'),
      purpose: linkPurpose.exclude(['confirm']).default('magic'),
    }),
    reply: done,
  },
  previewLink: {
    method: 'POST',
    path: '/auth/links/preview',
    summary: 'Whose an e-mailed link is and what it does, without using it',
    body: z.object({ token: linkToken }),
    reply: mailedLink,
  },
  exchangeMagicLink: {
    method: 'POST',
    path: '/auth/magic/exchange',
    summary:
      "Sign in with a link's token, which ends the address's other links. With a password, reset it too",
    body: z.object({ token: linkToken, password: newPassword.optional() }),
    reply: signedIn,
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm',
    summary: 'Confirm the signed-in address with the token of a confirmation link',
    body: z.object({ token: linkToken }),
    reply: account,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/auth/confirm/resend',
    summary: 'Send the confirmation link again',
    reply: done,
  },
  logout: { method: 'POST', path: '/auth/logout', summary: 'Revoke this session', reply: done },
  getAccount: { method: 'GET', path: '/me', summary: 'The user and their memberships', reply: account },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change name, language, time zone or briefing time',
    body: z.object({ displayName: name, locale: language, timeZone, briefingTime }).partial().extend({ was }),
    reply: account,
  },
  setPassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a new password and end other sessions. A fresh magic-link session needs no current one',
    body: z.object({ password: newPassword, currentPassword: typedPassword.optional() }),
    reply: account,
  },
} as const satisfies Endpoints;

export const authRefusals = {
  wrong_credentials: 403,
  wrong_password: 403,
  email_taken: 409,
  invalid_link: 400,
  mail_unavailable: 503,
} as const satisfies Refusals;
