import type { Subscription } from '@agency/core/plan';

export interface BillingTables {
  subscriptions: Subscription & { agencyId: string; store: string; reference: string };
}
