import { isPaid, type PlanSource } from '@agency/core/billing/purchases';
import type { WriteScope } from '../access/scope';
import { refuse } from '../refusal';
import { purchaseOf } from './subscriptions';

interface Claim {
  store: PlanSource;
  reference: string;
  boughtFor: string | null;
}

function taken(): never {
  refuse('purchase_taken', 'This purchase belongs to another agency');
}

/** The purchase of a deleted agency serves nobody, so its buyer can restore it to a new one. */
export async function servesAnother(
  { db, agency }: WriteScope,
  { boughtFor }: Pick<Claim, 'boughtFor'>,
): Promise<boolean> {
  if (boughtFor === null || boughtFor === agency.id) return false;
  return Boolean(await db.selectFrom('agencies').select('id').where('id', '=', boughtFor).executeTakeFirst());
}

/** Binds a purchase to the scope's agency, or refuses. Returns whether it is retired. */
export async function claimPurchase(
  scope: WriteScope,
  { store, reference, boughtFor }: Claim,
): Promise<boolean> {
  const { db, now } = scope;
  const agencyId = scope.agency.id;
  if (await servesAnother(scope, { boughtFor })) taken();
  // The empty update locks an existing claim, so two agencies cannot both win it.
  const claim = await db
    .insertInto('purchaseClaims')
    .values({ agencyId, store, reference, retired: 0 })
    .onConflict((conflict) => conflict.columns(['store', 'reference']).doUpdateSet({ store }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (claim.agencyId !== agencyId) {
    // A buyer who lets one agency lapse and subscribes for another keeps the same App Store reference.
    const theirs = await purchaseOf(db, claim.agencyId);
    if (boughtFor !== agencyId || (theirs?.reference === reference && isPaid(theirs, now))) taken();
    await db
      .updateTable('purchaseClaims')
      .set({ agencyId })
      .where('store', '=', store)
      .where('reference', '=', reference)
      .execute();
  }
  return claim.retired === 1;
}

export async function retirePurchase(scope: WriteScope, claim: Claim): Promise<void> {
  await claimPurchase(scope, claim);
  await scope.db
    .updateTable('purchaseClaims')
    .set({ retired: 1 })
    .where('store', '=', claim.store)
    .where('reference', '=', claim.reference)
    .execute();
}
