import { addMonths, DAY_MS, dayIn, dayOfMonth, daysInMonth, monthOf, utcDay } from '../calendar/dates';
import { LIMITS } from '../contract/limits';
import { entitlementOf, planAllows, type Subscription } from '../agency/subscription';

export const STORES = ['local', 'app_store', 'google_play'] as const;
export type Store = (typeof STORES)[number];

/** `granted` is a plan given by the server's operator. */
export const PLAN_SOURCES = [...STORES, 'granted'] as const;
export type PlanSource = (typeof PLAN_SOURCES)[number];

/** A subscription together with the purchase behind it. */
export interface Purchase extends Subscription {
  store: PlanSource;
  /** The store's lasting name for the purchase. */
  reference: string;
  boughtAt: string;
  sandbox: 0 | 1;
}

/** How soon a store is asked again when its last answer settled nothing. */
export const STORE_RETRY_MS = 3_600_000;

export const SEAT_COUNTS = Array.from({ length: LIMITS.seats }, (_, index) => index + 1);

/** Both stores sell one monthly product for each number of agents. */
export function productOf(seats: number): string {
  return `agents_${seats}_monthly`;
}

export function seatsOfProduct(productId: string | undefined): number | null {
  return SEAT_COUNTS.find((seats) => productOf(seats) === productId) ?? null;
}

/** The same time and day of a later month, or that month's last day if it is shorter. */
export function monthsAfter(instant: string, count: number): string {
  const day = utcDay(Date.parse(instant));
  const month = addMonths(monthOf(day), count);
  return dayIn(month, Math.min(dayOfMonth(day), daysInMonth(month))) + instant.slice(10);
}

export function isPaid(subscription: Subscription | null, now: Date): boolean {
  return planAllows(entitlementOf(subscription, 0, now).subscriptionState, 'paid');
}

/** A store dates an expiry from before its billing retry, but the read-only days count from losing access. */
export function endPurchase(purchase: Purchase, now: Date): Purchase {
  const periodEnd = entitlementOf(purchase, 0, now).lapsedAt ?? now.toISOString();
  return { ...purchase, status: 'ended', seatsPending: null, renews: 0, periodEnd };
}

/** The agency's plan once a store has answered about a purchase, or null if the answer changes nothing. */
export function settle(current: Purchase | null, answer: Purchase, now: Date): Purchase | null {
  if (current?.store === answer.store && current.reference === answer.reference) {
    return isPaid(answer, now) ? answer : endPurchase(current, now);
  }
  if (!isPaid(answer, now)) return null;
  if (!current || !isPaid(current, now)) return answer;
  const displacesRealPlan = answer.sandbox === 1 && current.sandbox === 0;
  // A grant that was dated under a clock that ran ahead must not keep out a real purchase.
  const misdated = current.store !== answer.store && current.boughtAt > now.toISOString();
  return (answer.boughtAt >= current.boughtAt || misdated) && !displacesRealPlan ? answer : null;
}

/** When to ask about the purchase next: daily and when its period ends, until the agency is locked. */
export function nextCheck(purchase: Purchase, now: Date): string | null {
  if (purchase.store === 'granted') return null;
  if (purchase.store === 'local') return purchase.periodEnd > now.toISOString() ? purchase.periodEnd : null;
  const state = entitlementOf(purchase, 0, now).subscriptionState;
  if (state === 'locked') return null;
  const untilEnd = Date.parse(purchase.periodEnd) - now.getTime();
  const overdueWait = state === 'active' ? STORE_RETRY_MS : DAY_MS;
  return new Date(now.getTime() + (untilEnd > 0 ? Math.min(untilEnd, DAY_MS) : overdueWait)).toISOString();
}
