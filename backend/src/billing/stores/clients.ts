import type { Store } from '@agency/core/billing/purchases';
import type { BillingConfig } from '../../config/billing';
import { appStoreClient } from './app-store';
import { googlePlayClient } from './google-play';
import type { StoreClient } from './store-client';

type Clients = Partial<Record<Store, StoreClient>>;

const opened = new WeakMap<BillingConfig, Clients>();

/** A client for each store that is set up. They are made once, since a client keeps its access token. */
export function storeClients(config: BillingConfig): Clients {
  const clients = opened.get(config) ?? {
    app_store: config.appStore && appStoreClient(config.appStore),
    google_play: config.googlePlay && googlePlayClient(config.googlePlay),
  };
  opened.set(config, clients);
  return clients;
}
