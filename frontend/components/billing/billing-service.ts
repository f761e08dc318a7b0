import type { Agency } from '@agency/core/agency/api';
import type { SubscriptionDetails } from '@agency/core/billing/api';
import { planAllows } from '@agency/core/agency/subscription';
import { productOf, seatsOfProduct } from '@agency/core/billing/purchases';
import type { OwnedPurchase, StoreModule, StoreOrder } from './store-module';

export interface Price {
  seats: number;
  /** A month's price, as text in the buyer's currency. */
  price: string;
}

export type BillingOutcome =
  | { status: 'applied' | 'cancelled' | 'refused' | 'pending' | 'nothing_found' }
  /** Nothing was bought: the running plan renews on a store account other than this device's. */
  | { status: 'other_account' }
  /** The renewal has failed, and the payment method must be mended in the store. */
  | { status: 'payment_due' }
  /** Paid, but the server has not accepted the receipt. The store keeps it for another try. */
  | { status: 'unverified'; error: unknown };

export interface BillingService {
  getPrices(seats: number[]): Promise<Price[]>;
  purchase(seats: number): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** The plan as the server has it, which alone decides. */
  getState(): Promise<Agency>;
  /** Sends what was paid but not verified. It never fails: the next start tries again. */
  resend(): Promise<void>;
  /** Resends now and whenever the store has news. Returns how to stop. */
  recover(): () => void;
}

interface BillingServer {
  getAgency(): Promise<Agency>;
  getSubscription(): Promise<SubscriptionDetails>;
  verify(receipt: string): Promise<unknown>;
}

function hasPlan(agency: Agency): boolean {
  return planAllows(agency.subscriptionState, 'paid');
}

function isFor(agencyId: string, { accountId }: OwnedPurchase): boolean {
  return accountId.toLowerCase() === agencyId;
}

function changeTo(seats: number, agency: Agency): StoreOrder['change'] {
  if (!hasPlan(agency) || seats > agency.seatsPaid) return 'add';
  return seats < agency.seatsPaid ? 'reduce' : 'keep';
}

export function createBillingService(
  store: StoreModule,
  server: BillingServer,
  agencyId: string,
): BillingService {
  /** A purchase is finished only once the server has verified it. */
  async function deliver(purchases: OwnedPurchase[]): Promise<BillingOutcome> {
    let outcome: BillingOutcome = { status: 'applied' };
    for (const { id, receipt } of purchases) {
      try {
        await server.verify(receipt);
        await store.finish?.(id);
      } catch (error) {
        outcome = { status: 'unverified', error };
      }
    }
    return outcome;
  }

  async function purchase(seats: number): Promise<BillingOutcome> {
    const owned = await store.owned();
    // Nobody pays twice, and the store must not turn another agency's plan into this one's.
    const doubtful = owned.filter((held) => !held.finished || !isFor(agencyId, held));
    const earlier = await deliver(doubtful);
    if (earlier.status === 'unverified') return earlier;
    const agency = await server.getAgency();
    if (
      hasPlan(agency) &&
      agency.seatsPaid === seats &&
      agency.seatsPending === null &&
      doubtful.length > 0
    ) {
      return earlier;
    }
    if (hasPlan(agency) && owned.length === 0) {
      // On account hold, the store lists nothing even for the account that pays.
      if (agency.subscriptionState === 'grace') return { status: 'payment_due' };
      // A store replaces only its own account's plan, so the other would go on being charged.
      const { renews, sandbox } = await server.getSubscription();
      if (renews && !sandbox) return { status: 'other_account' };
    }
    const checkout = await store.purchase({
      productId: productOf(seats),
      accountId: agencyId,
      replaces: owned[0]?.receipt,
      change: changeTo(seats, agency),
    });
    return checkout.status === 'paid' ? deliver([checkout.purchase]) : checkout;
  }

  async function restore(): Promise<BillingOutcome> {
    await store.sync?.();
    const outcome = await deliver(await store.owned());
    if (outcome.status !== 'applied') return outcome;
    const agency = await server.getAgency();
    if (agency.subscriptionState === 'grace') return { status: 'payment_due' };
    return hasPlan(agency) ? outcome : { status: 'nothing_found' };
  }

  async function deliverUnsent(): Promise<void> {
    // A plan that was taken up again in the store's own settings names no agency. The server can tell whose it is.
    const ours = (await store.owned()).filter((held) => held.accountId === '' || isFor(agencyId, held));
    if (ours.length === 0) return;
    const { subscriptionState } = await server.getAgency();
    await deliver(subscriptionState === 'active' ? ours.filter((held) => !held.finished) : ours);
  }

  const resend = (): Promise<void> => deliverUnsent().catch(() => undefined);

  return {
    purchase,
    restore,
    resend,
    getState: server.getAgency,
    async getPrices(seats) {
      const listed = await store.prices(seats.map(productOf));
      return listed.map(({ productId, price }) => ({ seats: seatsOfProduct(productId) ?? 0, price }));
    },
    recover() {
      const listening = store.addListener?.('onUpdate', resend);
      void resend();
      return () => listening?.remove();
    },
  };
}
