import { buyLocally, readLocalReceipt } from '@agency/core/billing/local-receipts';
import { isPaid, settle, STORE_RETRY_MS } from '@agency/core/billing/purchases';
import type { WriteScope } from '../access/scope';
import { after } from '../clock';
import { scheduleJob } from '../jobs/job';
import { refuse } from '../refusal';
import { claimPurchase, retirePurchase } from './claims';
import type { PurchaseStatus } from './stores/store-client';
import { currentPurchase, RECHECK_JOB, savePurchase } from './subscriptions';

/** A local receipt counts once. */
export async function applyLocalReceipt(scope: WriteScope, receipt: string): Promise<void> {
  const order =
    readLocalReceipt(receipt) ??
    refuse('invalid_receipt', 'A local receipt is <seats>:<any unique text>, with 1 to 30 seats');
  const claim = { store: 'local', reference: receipt, boughtFor: null } as const;
  if (await claimPurchase(scope, claim)) return;
  await retirePurchase(scope, claim);
  await savePurchase(scope, buyLocally(await currentPurchase(scope), order, receipt, scope.now));
}

export async function applyPurchaseStatus(scope: WriteScope, status: PurchaseStatus): Promise<void> {
  const { purchase, boughtFor, replaces, acknowledge } = status;
  const { store, reference } = purchase;
  const current = await currentPurchase(scope);
  if (current?.reference !== reference && !isPaid(purchase, scope.now)) return;
  if (await claimPurchase(scope, { store, reference, boughtFor })) return;
  if (status.superseded && current?.reference === reference) {
    // Its successor has not been verified yet. What was paid for runs on meanwhile.
    return savePurchase(scope, { ...current, renews: 0 });
  }
  const settled = settle(current, purchase, scope.now);
  if (!settled) return;
  if (replaces) await retirePurchase(scope, { store, reference: replaces, boughtFor });
  await savePurchase(scope, settled);
  if (acknowledge) {
    // Google refunds what is not acknowledged within three days, so the outcome is checked soon.
    await scheduleJob(scope, RECHECK_JOB, after(scope.now, STORE_RETRY_MS));
    scope.afterCommit(() => acknowledge(scope.agency.id));
  }
}
