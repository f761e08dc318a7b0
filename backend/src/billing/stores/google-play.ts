import type { Subscription } from '@agency/core/agency/subscription';
import { seatsOfProduct } from '@agency/core/billing/purchases';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { GooglePlaySettings } from '../../config/billing';
import {
  callStore,
  expectSuccess,
  readReply,
  StoreError,
  type StoreClient,
  type StoreReply,
  type PurchaseStatus,
} from './store-client';

const state = z.enum([
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_ON_HOLD',
  'SUBSCRIPTION_STATE_PAUSED',
  'SUBSCRIPTION_STATE_EXPIRED',
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
]);

const STATUS: Partial<Record<z.output<typeof state>, Subscription['status']>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Paid up to its expiry, with renewal switched off.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  // Google retries the payment through both.
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'grace',
};

const timestamp = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const account = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscription = z.object({
  subscriptionState: state,
  startTime: timestamp.optional(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  canceledStateContext: z.object({ replacementCancellation: z.object({}).optional() }).optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: account,
  /** On a plan that was bought again in the Play Store, until it is acknowledged. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: account }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestamp.optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      deferredItemReplacement: z.object({ productId: z.string() }).optional(),
    }),
  ),
});

const accessToken = z.object({ access_token: z.string(), expires_in: z.number() });

const PURCHASE_TOKEN = /^\w[\w.-]{0,999}$/;
const ASSERTION_SECONDS = 3600;
const TOKEN_MARGIN_SECONDS = 60;
/** Google forgets a purchase 60 days after it expired. */
const GONE = 410;

export function googlePlayClient(settings: GooglePlaySettings): StoreClient {
  const purchases = `${settings.url}/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  let access: { token: string; until: number } | null = null;

  async function bearerToken(now: Date): Promise<string> {
    const seconds = Math.floor(now.getTime() / 1000);
    if (access && seconds < access.until) return access.token;
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.clientEmail)
      .setAudience(settings.tokenUrl)
      .setIssuedAt(seconds)
      .setExpirationTime(seconds + ASSERTION_SECONDS)
      .sign(settings.privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const granted = readReply(await callStore(settings.tokenUrl, { method: 'POST', body }), accessToken);
    access = { token: granted.access_token, until: seconds + granted.expires_in - TOKEN_MARGIN_SECONDS };
    return access.token;
  }

  async function call(path: string, now: Date, posted?: object): Promise<StoreReply> {
    const authorization = `Bearer ${await bearerToken(now)}`;
    const reply = await callStore(purchases + path, {
      method: posted ? 'POST' : 'GET',
      headers: { authorization, ...(posted && { 'content-type': 'application/json' }) },
      body: posted && JSON.stringify(posted),
    });
    if (reply.status === 401) access = null;
    return reply;
  }

  function statusOf(token: string, reply: StoreReply, now: Date): PurchaseStatus {
    const found = readReply(reply, subscription);
    if (found.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      throw new StoreError('purchase_pending', 'Google Play is still waiting for the payment');
    }
    // After a deferred change there are two items. The one in force expires last; its successor has no expiry.
    const [item] = found.lineItems.toSorted((a, b) => (b.expiryTime ?? '').localeCompare(a.expiryTime ?? ''));
    const seats = seatsOfProduct(item?.productId);
    if (!item?.expiryTime || !found.startTime || seats === null) {
      throw new StoreError('invalid_receipt', 'The receipt is not for a plan that was paid');
    }
    const status = STATUS[found.subscriptionState] ?? 'ended';
    // An item that is being replaced does not renew itself, yet the subscription goes on.
    const renews =
      found.subscriptionState !== 'SUBSCRIPTION_STATE_CANCELED' &&
      Boolean(item.deferredItemReplacement ?? item.autoRenewingPlan?.autoRenewEnabled);
    const nextSeats = seatsOfProduct(item.deferredItemReplacement?.productId) ?? seats;
    const awaited = status !== 'ended' && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const outOfApp = found.outOfAppPurchaseContext;
    const acknowledge = async (agencyId: string): Promise<void> => {
      const naming = outOfApp ? { externalAccountIds: { obfuscatedAccountId: agencyId } } : {};
      expectSuccess(await call(`/subscriptions/${item.productId}/tokens/${token}:acknowledge`, now, naming));
    };
    return {
      boughtFor:
        found.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        outOfApp?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      replaces: found.linkedPurchaseToken ?? null,
      superseded: found.canceledStateContext?.replacementCancellation !== undefined,
      acknowledge: awaited ? acknowledge : undefined,
      purchase: {
        store: 'google_play',
        reference: token,
        sandbox: found.testPurchase ? 1 : 0,
        boughtAt: found.startTime,
        status,
        seats,
        seatsPending: renews && nextSeats < seats ? nextSeats : null,
        periodEnd: item.expiryTime,
        renews: renews ? 1 : 0,
      },
    };
  }

  return {
    async verify(token, now) {
      const reply = PURCHASE_TOKEN.test(token) && (await call(`/subscriptionsv2/tokens/${token}`, now));
      if (!reply || [400, 404, GONE].includes(reply.status)) {
        throw new StoreError('invalid_receipt', 'Google Play does not know this purchase');
      }
      return statusOf(token, reply, now);
    },
    async recheck(purchase, now) {
      const reply = await call(`/subscriptionsv2/tokens/${purchase.reference}`, now);
      if (reply.status !== GONE) return statusOf(purchase.reference, reply, now);
      return { purchase: { ...purchase, status: 'ended' }, boughtFor: null, replaces: null };
    },
  };
}
