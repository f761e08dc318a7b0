import { STORES } from '@agency/core/billing/purchases';
import { route, type Route } from '../access/route';
import { reloaded } from '../access/enter';
import type { MemberScope } from '../access/scope';
import { takeTry } from '../access/throttle';
import { agencyReply } from '../agencies/agencies';
import type { Config } from '../config/config';
import { refuse } from '../refusal';
import type { Services } from '../access/services';
import { applyLocalReceipt, applyPurchaseStatus } from './receipts';
import type { StoreClient, PurchaseStatus } from './stores/store-client';
import { currentPurchase } from './subscriptions';
import { storeClients } from './stores/clients';

/** The stores' quotas are shared by every agency on this server. */
const STORE_CALLS_PER_WINDOW = 60;

function acceptedStores({ mode, billing }: Config): (typeof STORES)[number][] {
  return STORES.filter((store) => (store === 'local' ? mode === 'local' : storeClients(billing)[store]));
}

async function askStore(
  services: Services,
  scope: MemberScope,
  client: StoreClient,
  receipt: string,
): Promise<PurchaseStatus> {
  await takeTry(services, [{ subject: `verify:${scope.user.id}`, most: STORE_CALLS_PER_WINDOW }]);
  return client.verify(receipt, scope.now).catch((error: unknown) => {
    services.log.warn({ err: error, agencyId: scope.agency.id }, 'A purchase could not be verified');
    throw error;
  });
}

export const billingRoutes: Route[] = [
  route('getSubscription', { who: 'owner', plan: 'always' }, async ({ scope, services: { config } }) => {
    const purchase = await currentPurchase(scope);
    return {
      source: purchase?.store ?? null,
      renews: purchase?.renews === 1,
      sandbox: purchase?.sandbox === 1,
      stores: acceptedStores(config),
      termsUrl: config.billing.termsUrl,
      privacyUrl: config.billing.privacyUrl,
    };
  }),

  route('verifySubscription', { who: 'owner', plan: 'always' }, async ({ body, scope, services, write }) => {
    const { store, receipt } = body;
    if (!acceptedStores(services.config).includes(store)) {
      refuse('store_not_accepted', `This server does not accept ${store} receipts`);
    }
    const client = storeClients(services.config.billing)[store];
    const status = client && (await askStore(services, scope, client, receipt));
    return write(async (locked) => {
      await (status ? applyPurchaseStatus(locked, status) : applyLocalReceipt(locked, receipt));
      return agencyReply(await reloaded(locked));
    });
  }),
];
