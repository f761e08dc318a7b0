import { isPaid, monthsAfter, SEAT_COUNTS, type Purchase } from './purchases';

const RENEWS = ':renews';
/** Short enough for a database index. */
const LOCAL_RECEIPT = /^(\d{1,2}):.{1,500}$/su;

export interface LocalOrder {
  seats: number;
  renews: boolean;
}

export function writeLocalReceipt({ seats, renews }: LocalOrder, uniqueText: string): string {
  return `${seats}:${uniqueText}${renews ? RENEWS : ''}`;
}

export function readLocalReceipt(receipt: string): LocalOrder | null {
  const seats = Number(LOCAL_RECEIPT.exec(receipt)?.[1]);
  return SEAT_COUNTS.includes(seats) ? { seats, renews: receipt.endsWith(RENEWS) } : null;
}

/** A local plan after every renewal that has come due. */
export function renewLocally(purchase: Purchase, now: Date): Purchase {
  const instant = now.toISOString();
  const renews = purchase.store === 'local' && purchase.status === 'active' && purchase.renews;
  if (!renews || instant < purchase.periodEnd) return purchase;
  let months = 1;
  while (monthsAfter(purchase.periodEnd, months) <= instant) months += 1;
  return {
    ...purchase,
    seats: purchase.seatsPending ?? purchase.seats,
    seatsPending: null,
    periodEnd: monthsAfter(purchase.periodEnd, months),
  };
}

/** The plan after a local purchase: a month from now, or a reduction that waits for the renewal. */
export function buyLocally(
  current: Purchase | null,
  order: LocalOrder,
  reference: string,
  now: Date,
): Purchase {
  const boughtAt = now.toISOString();
  const bought: Purchase = {
    store: 'local',
    reference,
    boughtAt,
    sandbox: 1,
    status: 'active',
    seats: order.seats,
    seatsPending: null,
    periodEnd: monthsAfter(boughtAt, 1),
    renews: order.renews ? 1 : 0,
  };
  const held = current && renewLocally(current, now);
  if (!held || !isPaid(held, now) || order.seats >= held.seats) return bought;
  return {
    ...bought,
    seats: held.seats,
    seatsPending: order.seats,
    periodEnd: held.periodEnd,
    renews: held.renews || bought.renews,
  };
}
