import { DAY_MS } from '../calendar/dates';

export const PLAN_STATES = ['none', 'active', 'grace', 'lapsed_readonly', 'locked'] as const;
export type PlanState = (typeof PLAN_STATES)[number];

export const READ_ONLY_DAYS = 30;

/** What a store last said of an agency's purchase, in terms that suit every store. Times are ISO text. */
export interface Subscription {
  status: 'active' | 'grace' | 'ended';
  seats: number;
  seatsPending: number | null;
  /** The end of the paid period or, once ended, when access stopped. */
  periodEnd: string;
  /** A renewing plan stays active past `periodEnd` until its store says otherwise. */
  renews: 0 | 1;
}

export interface Entitlement {
  subscriptionState: PlanState;
  seatsPaid: number;
  seatsPending: number | null;
  renewsAt: string | null;
  lapsedAt: string | null;
  locksAt: string | null;
  seatsUsed: number;
  /** The plan has fewer seats than active agents, so the owner has to choose who goes. */
  mustChooseAgents: boolean;
}

export function entitlementOf(subscription: Subscription | null, seatsUsed: number, now: Date): Entitlement {
  const unpaid = { seatsPending: null, renewsAt: null, seatsUsed, mustChooseAgents: false };
  if (!subscription) {
    return { ...unpaid, subscriptionState: 'none', seatsPaid: 1, lapsedAt: null, locksAt: null };
  }
  const { status, seats, seatsPending, periodEnd, renews } = subscription;
  const end = Date.parse(periodEnd);
  if (status === 'ended' || (status === 'active' && !renews && now.getTime() >= end)) {
    const locksAt = new Date(end + READ_ONLY_DAYS * DAY_MS);
    const subscriptionState = now >= locksAt ? 'locked' : 'lapsed_readonly';
    return {
      ...unpaid,
      subscriptionState,
      seatsPaid: seats,
      lapsedAt: periodEnd,
      locksAt: locksAt.toISOString(),
    };
  }
  const reduced = seatsPending !== null && now.getTime() >= end;
  const seatsPaid = reduced ? seatsPending : seats;
  return {
    subscriptionState: status,
    seatsPaid,
    seatsPending: reduced ? null : seatsPending,
    renewsAt: periodEnd,
    lapsedAt: null,
    locksAt: null,
    seatsUsed,
    mustChooseAgents: seatsUsed > seatsPaid,
  };
}

/**
 * What a call needs of the plan:
 * - `always`: nothing, so it answers even when locked
 * - `read`: any state but locked
 * - `edit`: a paid plan, or none yet
 * - `paid`: a paid plan
 */
export type PlanNeed = 'always' | 'read' | 'edit' | 'paid';

const ALLOWED: Record<PlanNeed, readonly PlanState[]> = {
  always: PLAN_STATES,
  read: ['none', 'active', 'grace', 'lapsed_readonly'],
  edit: ['none', 'active', 'grace'],
  paid: ['active', 'grace'],
};

export function planAllows(state: PlanState, need: PlanNeed): boolean {
  return ALLOWED[need].includes(state);
}

/** An owner with more agents than seats changes nothing else until they have chosen who goes. */
export function ownerMustChooseFirst(plan: Pick<Entitlement, 'mustChooseAgents'>, need: PlanNeed): boolean {
  return plan.mustChooseAgents && (need === 'edit' || need === 'paid');
}

/** Whole days of reading that a lapsed agency has left, counting the one that is running. */
export function readOnlyDaysLeft(locksAt: string, now: Date): number {
  const days = Math.ceil((Date.parse(locksAt) - now.getTime()) / DAY_MS);
  return Math.min(Math.max(days, 1), READ_ONLY_DAYS);
}
