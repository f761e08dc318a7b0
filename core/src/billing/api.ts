import { z } from 'zod';
import { PLAN_SOURCES, STORES } from './purchases';
import { agency } from '../agency/api';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { text } from '../contract/fields';

const subscriptionDetails = z.object({
  /** Where the current plan came from, or null before the first one. */
  source: z.enum(PLAN_SOURCES).nullable(),
  renews: z.boolean(),
  /** Bought in a store's test environment, so nobody was charged. */
  sandbox: z.boolean(),
  /** The stores whose receipts this server accepts. */
  stores: z.array(z.enum(STORES)),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
});
export type SubscriptionDetails = z.infer<typeof subscriptionDetails>;

export const billingApi = {
  getSubscription: {
    method: 'GET',
    path: '/subscription',
    summary: 'Where the plan was bought, and where one can be bought',
    reply: subscriptionDetails,
  },
  verifySubscription: {
    method: 'POST',
    path: '/subscription/verify',
    summary: 'Check a purchase with its store, and take seats and dates from the answer',
    body: z.object({ store: z.enum(STORES), receipt: text(20_000).min(1) }),
    reply: agency,
  },
} as const satisfies Endpoints;

export const billingRefusals = {
  invalid_receipt: 400,
  /** This server takes no receipts from that store. Production never takes local ones. */
  store_not_accepted: 400,
  purchase_taken: 409,
  /** The buyer has not paid yet. */
  purchase_pending: 409,
  store_unavailable: 503,
} as const satisfies Refusals;
