import type { PlanSource, Purchase } from '@agency/core/billing/purchases';
import type { Flag } from '../flag';

export interface BillingTables {
  /** The purchase that each agency's plan follows. */
  subscriptions: Purchase & { agencyId: string };
  /** Every purchase ever verified, so that it serves one agency only. A retired one changes nothing more. */
  purchaseClaims: { agencyId: string; store: PlanSource; reference: string; retired: Flag };
}
