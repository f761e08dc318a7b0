import { z } from 'zod';
import { role, signedIn } from '../accounts/api';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { language } from '../contract/fields';

const timeZone = z.object({
  id: z.string(),
  /** The name that some devices still report, such as Asia/Calcutta. */
  formerId: z.string().nullable(),
  /** Its own country, and then any whose clocks always agree with it. */
  countries: z.array(z.string()),
  /** Its city and country, in the language asked for. */
  name: z.string(),
  /** Its large cities and its country, in English. */
  keywords: z.array(z.string()),
});
export type TimeZone = z.infer<typeof timeZone>;

export const systemApi = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server and its database are ready, and 507 while the disk is full',
    reply: z.object({
      status: z.literal('ok'),
      mode: z.enum(['local', 'production']),
      privacyUrl: z.string().nullable(),
    }),
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'Time zones, named in a language, with the cities and countries to find them by',
    query: z.object({ locale: language.default('en') }),
    reply: z.object({ timeZones: z.array(timeZone) }),
  },
  openDemo: {
    method: 'POST',
    path: '/demo',
    summary: 'Sign in to the demo agency. Local mode only',
    body: z.object({ role }),
    reply: signedIn,
  },
} as const satisfies Endpoints;

/** Refusals that any call may give. */
export const systemRefusals = {
  invalid_request: 400,
  /** The only 401: the session is gone. */
  unauthorized: 401,
  forbidden: 403,
  /** The named membership is not one of the user's active ones, or they have none. */
  no_membership: 403,
  /** A write while viewing as an agent. */
  view_only: 403,
  not_found: 404,
  plan_required: 409,
  agency_locked: 409,
  too_large: 413,
  too_many_attempts: 429,
  server_error: 500,
  database_unavailable: 503,
  storage_full: 507,
} as const satisfies Refusals;
