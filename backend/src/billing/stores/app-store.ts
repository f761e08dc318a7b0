import type { Subscription } from '@agency/core/agency/subscription';
import { seatsOfProduct } from '@agency/core/billing/purchases';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { AppStoreSettings } from '../../config/billing';
import { readSigned } from './apple-signature';
import { callStore, readReply, StoreError, type StoreClient, type PurchaseStatus } from './store-client';

const transaction = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  // Xcode and LocalTesting purchases are made without the store.
  environment: z.enum(['Production', 'Sandbox']),
  inAppOwnershipType: z.literal('PURCHASED'),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});

const renewal = z.object({ autoRenewStatus: z.literal([0, 1]), autoRenewProductId: z.string().optional() });

const latest = z.object({
  originalTransactionId: z.string(),
  status: z.literal([1, 2, 3, 4, 5]),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statuses = z.object({ data: z.array(z.object({ lastTransactions: z.array(latest) })) });

/** Active, expired, billing retry, billing grace period, revoked. */
const STATUS: Record<z.output<typeof latest>['status'], Subscription['status']> = {
  1: 'active',
  2: 'ended',
  3: 'grace',
  4: 'grace',
  5: 'ended',
};

const TOKEN_SECONDS = 300;

export function appStoreClient(settings: AppStoreSettings): StoreClient {
  async function readTransaction(jws: string): Promise<z.output<typeof transaction> & { seats: number }> {
    const signed = await readSigned(jws, settings.rootCertificate, transaction);
    const seats = seatsOfProduct(signed.productId);
    if (signed.bundleId !== settings.bundleId || seats === null) {
      throw new StoreError('invalid_receipt', 'The receipt is for another app or product');
    }
    return { ...signed, seats };
  }

  function bearerToken(now: Date): Promise<string> {
    const issuedAt = Math.floor(now.getTime() / 1000);
    return new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + TOKEN_SECONDS)
      .sign(settings.privateKey);
  }

  async function ask(reference: string, sandbox: 0 | 1, now: Date): Promise<PurchaseStatus> {
    const base = sandbox ? settings.sandboxUrl : settings.url;
    const reply = await callStore(`${base}/inApps/v1/subscriptions/${encodeURIComponent(reference)}`, {
      headers: { authorization: `Bearer ${await bearerToken(now)}` },
    });
    const found = readReply(reply, statuses)
      .data.flatMap((group) => group.lastTransactions)
      .find((entry) => entry.originalTransactionId === reference);
    // The store itself signed the receipt, so not finding it is a delay on its side, not a verdict.
    if (!found) throw new StoreError('store_unavailable', 'The App Store does not list this purchase yet');

    const paid = await readTransaction(found.signedTransactionInfo);
    const next = await readSigned(found.signedRenewalInfo, settings.rootCertificate, renewal);
    const nextSeats = seatsOfProduct(next.autoRenewProductId) ?? paid.seats;
    return {
      boughtFor: paid.appAccountToken?.toLowerCase() ?? null,
      replaces: null,
      purchase: {
        store: 'app_store',
        reference,
        sandbox,
        boughtAt: new Date(paid.purchaseDate).toISOString(),
        status: STATUS[found.status],
        seats: paid.seats,
        seatsPending: next.autoRenewStatus && nextSeats < paid.seats ? nextSeats : null,
        periodEnd: new Date(paid.expiresDate).toISOString(),
        renews: next.autoRenewStatus,
      },
    };
  }

  return {
    async verify(receipt, now) {
      const { originalTransactionId, environment } = await readTransaction(receipt);
      return ask(originalTransactionId, environment === 'Sandbox' ? 1 : 0, now);
    },
    recheck: ({ reference, sandbox }, now) => ask(reference, sandbox, now),
  };
}
