import { z } from 'zod';
import { portalStatus } from '../agency/api';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { done, instant } from '../contract/fields';

/** The app's route that the browser comes back to. */
export const AFTER_CONSENT_ROUTE = 'after-consent';
/** How long the address of `beginPortalConnection` can be used. */
export const AUTHORIZATION_MINUTES = 10;

const SYNC_PROBLEMS = [
  'expired',
  'insufficient_scope',
  'misconfigured',
  'unreachable',
  'bad_feed',
  'too_many_creators',
] as const;
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

/** The owner must authorise again. After any other problem, the pull is tried again by itself. */
export function needsReconnecting(problem: SyncProblem | null): boolean {
  return problem === 'expired' || problem === 'insufficient_scope';
}

const refusedUpload = z.object({
  at: instant,
  error: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});
export type RefusedUpload = z.infer<typeof refusedUpload>;

const figureSources = z.object({
  /** What the agency can connect to. One with real figures is not offered the stand-in. */
  portal: z.enum(['none', 'stand_in', 'configured']),
  status: portalStatus,
  lastSyncAt: instant.nullable(),
  /** Why the last pull brought nothing. */
  problem: z.enum(SYNC_PROBLEMS).nullable(),
  /** The plan allows no further figures. */
  paused: z.boolean(),
  /** When Refresh is next allowed; `null` for now. */
  refreshAt: instant.nullable(),
  uploadKey: z.object({ createdAt: instant, lastUsedAt: instant.nullable() }).nullable(),
  refusedUpload: refusedUpload.nullable(),
  /** How many of the `questions` of `GET /imports` wait for the owner. */
  openQuestions: z.int(),
  /** How many of the agency's creators are invented, from the stand-in or the sample export. */
  sampleCreators: z.int(),
});
export type FigureSources = z.infer<typeof figureSources>;

const oauthValue = z.string().min(1).max(4096);

export const portalApi = {
  getFigureSources: {
    method: 'GET',
    path: '/portal',
    summary: 'The state of the portal connection and of the upload key',
    reply: figureSources,
  },
  beginPortalConnection: {
    method: 'POST',
    path: '/portal/authorization',
    summary: "The portal's consent page, to open in a browser",
    body: z.object({ returnUrl: z.url().max(500) }),
    reply: z.object({ url: z.string() }),
  },
  returnFromPortal: {
    method: 'GET',
    path: '/portal/callback',
    summary: "OAuth's redirect URI. It passes the portal's answer on to the app",
    query: z.object({ state: oauthValue, code: oauthValue, error: oauthValue }).partial(),
    reply: 'file',
  },
  finishPortalConnection: {
    method: 'POST',
    path: '/portal/connection',
    summary: "Exchange the portal's code, and start the first pull",
    body: z.object({ state: oauthValue, code: oauthValue }),
    reply: figureSources,
  },
  disconnectPortal: {
    method: 'DELETE',
    path: '/portal/connection',
    summary: "Forget the portal's tokens. The figures stay",
    reply: figureSources,
  },
  refreshPortal: {
    method: 'POST',
    path: '/portal/refresh',
    summary: 'Pull now, at most once per 15 minutes',
    reply: figureSources,
  },
  removeSampleCreators: {
    method: 'DELETE',
    path: '/portal/sample',
    summary: 'Delete the invented creators with all their records, and disconnect the stand-in',
    reply: figureSources,
  },
  createUploadKey: {
    method: 'POST',
    path: '/upload-key',
    summary: 'Make the upload key, replacing any earlier one. It is shown this once',
    reply: z.object({ key: z.string(), url: z.string() }),
  },
  revokeUploadKey: { method: 'DELETE', path: '/upload-key', summary: 'Revoke the upload key', reply: done },
  dismissRefusedUpload: {
    method: 'DELETE',
    path: '/upload-key/refusal',
    summary: 'Clear the notice of a refused file',
    reply: done,
  },
} as const satisfies Endpoints;

export const portalRefusals = {
  portal_not_configured: 409,
  portal_not_connected: 409,
  /** The authorisation is unknown, used, too old or turned down by the portal. */
  portal_refused: 400,
  portal_unreachable: 502,
  /** The portal turned down this server's client or its request. */
  portal_misconfigured: 502,
  /** The stand-in would mix invented creators with real ones. */
  real_figures: 409,
} as const satisfies Refusals;
