/** A paid purchase that the store holds for the person using this device. */
export interface OwnedPurchase {
  id: string;
  receipt: string;
  /** The agency it was bought for, or empty when it was bought outside the app. */
  accountId: string;
  finished: boolean;
}

export interface StoreOrder {
  productId: string;
  accountId: string;
  /** Google Play only, as the App Store works both out itself: the receipt to replace, and how. */
  replaces?: string;
  /** `keep` cancels a reduction that is waiting for the renewal. */
  change: 'add' | 'reduce' | 'keep';
}

type Checkout = { status: 'paid'; purchase: OwnedPurchase } | { status: 'cancelled' | 'refused' | 'pending' };

/** A store as the app sees it. store-modules/store-billing implements this in Swift and Kotlin. */
export interface StoreModule {
  /** Each price is text, in the buyer's currency. Unknown products are left out. */
  prices(productIds: string[]): Promise<{ productId: string; price: string }[]>;
  purchase(order: StoreOrder): Promise<Checkout>;
  owned(): Promise<OwnedPurchase[]>;
  /** Fetches the buyer's purchases afresh, and may ask them to sign in. Google Play needs no such step. */
  sync?(): Promise<void>;
  /** Google Play hears of delivery from the server instead. */
  finish?(id: string): Promise<void>;
  /** A purchase changed outside a checkout. */
  addListener?(event: 'onUpdate', listener: () => void): { remove(): void };
}
