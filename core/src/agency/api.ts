import { z } from 'zod';
import { PLAN_STATES } from './subscription';
import { role } from '../accounts/api';
import { bonusValue } from '../bonus/api';
import { was } from '../contract/edits';
import type { Endpoints } from '../contract/endpoint';
import { count, day, id, instant, language, name, timeZone } from '../contract/fields';

const country = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Expected a two-letter country code');
const currency = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Expected a three-letter currency code');

export const portalStatus = z.enum(['not_connected', 'syncing', 'ok', 'error']);
export type PortalStatus = z.infer<typeof portalStatus>;

export const agency = z.object({
  id,
  name: z.string(),
  country,
  timeZone: z.string(),
  currency,
  /** Today in the agency's zone. The app never works it out itself. */
  today: day,
  /** The last day that the agency's newest figures cover. */
  figuresThrough: day.nullable(),
  tierFloors: z.array(count),
  carryTargets: z.boolean(),
  portalStatus,
  lastSyncAt: instant.nullable(),
  subscriptionState: z.enum(PLAN_STATES),
  seatsPaid: count,
  seatsPending: count.nullable(),
  seatsUsed: count,
  mustChooseAgents: z.boolean(),
  renewsAt: instant.nullable(),
  lapsedAt: instant.nullable(),
  locksAt: instant.nullable(),
  readOnlyDaysLeft: count.nullable(),
  /** The caller's own membership, or the agent's when the owner views as one. */
  membershipId: id,
  role,
  /** An agent whom the owner lets upload the daily file. */
  deputy: z.boolean(),
  /** For an agent alone: the agents whose creators they cover today. */
  covering: z.array(z.object({ agentId: id, displayName: z.string(), through: day })).optional(),
  /** For an agent alone. It changes when they gain or lose creators, for an app that missed `scope:changed`. */
  scopeKey: z.string().optional(),
  /** For the owner alone. */
  inviteCode: z.string().optional(),
});
export type Agency = z.infer<typeof agency>;

const bonusValues = z
  .array(z.object({ agentId: id, value: bonusValue }))
  .max(100)
  .describe("The values of agents' bonus rules in the new currency. A rule left out keeps its old currency");

export const agencyApi = {
  createAgency: {
    method: 'POST',
    path: '/agency',
    summary: 'Create an agency, owned by the caller',
    body: z.object({ name, country, timeZone }),
    reply: agency,
  },
  getAgency: { method: 'GET', path: '/agency', summary: 'The agency and its plan', reply: agency },
  updateAgency: {
    method: 'PATCH',
    path: '/agency',
    summary: 'Change name, time zone or currency',
    body: z.object({ name, timeZone, currency, was, bonusValues }).partial(),
    reply: agency,
  },
  listRegions: {
    method: 'GET',
    path: '/regions',
    summary: 'Countries with their time zones, and currencies, named in a language',
    query: z.object({ locale: language.default('en') }),
    reply: z.object({
      countries: z.array(z.object({ code: country, name: z.string(), timeZones: z.array(z.string()) })),
      currencies: z.array(z.object({ code: currency, name: z.string() })),
    }),
  },
} as const satisfies Endpoints;
