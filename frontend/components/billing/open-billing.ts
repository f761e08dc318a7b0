import type { Agency } from '@agency/core/agency/api';
import type { PlanSource, Store } from '@agency/core/billing/purchases';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Failure, Outcome } from '@/services/failure';
import { write } from '@/store/endpoints';
import { createBillingService, type BillingService } from './billing-service';
import { checkAgency, checkSubscription, verifySubscription } from './endpoints';
import { localStore, type LocalAnswer } from './local-store';
import type { StoreModule } from './store-module';

const nativeStore = requireOptionalNativeModule<StoreModule>('StoreBilling');
const NATIVE_STORE_NAME = Platform.OS === 'ios' ? 'app_store' : 'google_play';

/** The stores that this build can buy from, the real one first. */
export const DEVICE_STORES: Store[] = nativeStore ? [NATIVE_STORE_NAME, 'local'] : ['local'];

export const STORE_PAGES: Partial<Record<PlanSource, { name: string; manageUrl: string }>> = {
  app_store: { name: 'App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google_play: { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};

/** The server said no, or could not be reached. */
export class ServerFailure extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

async function dataOf<T>(call: Promise<Outcome<T>>): Promise<T> {
  const outcome = await call;
  if (!outcome.ok) throw new ServerFailure(outcome.error);
  return outcome.data;
}

/** The store that this build can buy from and the server accepts, if there is one. */
export function storeAmong(accepted: Store[]): Store | null {
  return DEVICE_STORES.find((store) => accepted.includes(store)) ?? null;
}

export function openBilling(
  store: Store,
  agency: Pick<Agency, 'id' | 'currency' | 'membershipId'>,
  localCheckout: () => Promise<LocalAnswer> = async () => ({ status: 'cancelled' }),
): BillingService {
  // Named in each call, since the user may switch agency while the store is busy.
  const { membershipId } = agency;
  return createBillingService(
    (store !== 'local' && nativeStore) || localStore(agency, localCheckout),
    {
      getAgency: () => dataOf(write(checkAgency, undefined, { membershipId })),
      getSubscription: () => dataOf(write(checkSubscription, undefined, { membershipId })),
      verify: (receipt) => dataOf(write(verifySubscription, { body: { store, receipt } }, { membershipId })),
    },
    agency.id,
  );
}
