import type { Agency } from '@agency/core/agency/api';
import type { PlanSource, Store } from '@agency/core/billing/purchases';
import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { callApi } from '@/services/api';
import type { Failure, Outcome } from '@/services/failure';
import { createBillingService, type BillingService } from './billing-service';
import { localStore, type LocalAnswer } from './local-store';
import type { StoreModule } from './store-module';

const nativeStore = requireOptionalNativeModule<StoreModule>('StoreBilling');
const NATIVE_STORE_NAME = Platform.OS === 'ios' ? 'app_store' : 'google_play';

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
  if (nativeStore && accepted.includes(NATIVE_STORE_NAME)) return NATIVE_STORE_NAME;
  return accepted.includes('local') ? 'local' : null;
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
      getAgency: () => dataOf(callApi('getAgency', undefined, { membershipId })),
      getSubscription: () => dataOf(callApi('getSubscription', undefined, { membershipId })),
      verify: (receipt) =>
        dataOf(callApi('verifySubscription', { body: { store, receipt } }, { membershipId })),
    },
    agency.id,
  );
}
