import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@agency/core/calendar/dates';
import { renewLocally } from '@agency/core/billing/local-receipts';
import { endPurchase, nextCheck } from '@agency/core/billing/purchases';
import { writeAgency } from '../access/enter';
import { after } from '../clock';
import type { Job } from '../jobs/job';
import type { Services } from '../access/services';
import { servesAnother } from './claims';
import { applyPurchaseStatus } from './receipts';
import { currentPurchase, purchaseOf, RECHECK_JOB, savePurchase } from './subscriptions';
import { storeClients } from './stores/clients';

/** When the store cannot answer this throws, so the plan stays as it is and the runner tries again. */
async function recheck(services: Services, agencyId: string): Promise<void> {
  const held = await purchaseOf(services.database.reader, agencyId);
  if (held?.store === 'local') {
    return writeAgency(services, agencyId, async (scope) => {
      const current = await currentPurchase(scope);
      if (current) await savePurchase(scope, renewLocally(current, scope.now));
    });
  }
  if (!held || held.store === 'granted' || !nextCheck(held, services.clock())) return;

  const client = storeClients(services.config.billing)[held.store];
  if (!client) throw new Error(`A plan was bought in ${held.store}, whose settings are missing`);
  const status = await client.recheck(held, services.clock());
  await writeAgency(services, agencyId, async (scope) => {
    // A purchase that was verified meanwhile is newer than this answer.
    if (!isDeepStrictEqual(await currentPurchase(scope), held)) return;
    if (!(await servesAnother(scope, status))) return applyPurchaseStatus(scope, status);
    await savePurchase(scope, endPurchase(held, scope.now));
  });
}

export const billingJobs: Job[] = [
  { kind: RECHECK_JOB, plan: 'always', next: (instant) => after(instant, DAY_MS), run: recheck },
];
