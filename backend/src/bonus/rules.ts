import { decimalsAllowed, fitsDecimals, minorDigitsOf, type BonusRule } from '@agency/core/bonus/projection';
import type { Month } from '@agency/core/calendar/dates';
import type { Scope, WriteScope } from '../access/scope';
import { refuse } from '../refusal';
import { requireAgent } from '../agencies/members';

export interface BonusTerms {
  rule: BonusRule | null;
  currency: string;
}

/** The terms in force in a month, by agent. */
async function storedTerms({ db, agency }: Scope, month: Month): Promise<Map<string, BonusTerms>> {
  const rows = await db
    .selectFrom('bonusRules')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .where('fromMonth', '<=', month)
    .orderBy('fromMonth')
    .execute();
  return new Map(
    rows.map(({ agentId, type, value, threshold, currency }) => [
      agentId,
      type && value
        ? { rule: { type, value, threshold }, currency }
        : { rule: null, currency: agency.currency },
    ]),
  );
}

export async function bonusTermsIn(scope: Scope, month: Month): Promise<(agentId: string) => BonusTerms> {
  const terms = await storedTerms(scope, month);
  return (agentId) => terms.get(agentId) ?? { rule: null, currency: scope.agency.currency };
}

/** Only ever writes the present month's row, which is how past months keep theirs. */
async function putTerms(scope: WriteScope, agentId: string, { rule, currency }: BonusTerms): Promise<void> {
  const terms = { type: null, value: null, threshold: null, ...rule, currency };
  await scope.db
    .insertInto('bonusRules')
    .values({ ...terms, agencyId: scope.agency.id, agentId, fromMonth: scope.month })
    .onConflict((conflict) => conflict.columns(['agentId', 'fromMonth']).doUpdateSet(terms))
    .execute();
}

export async function setBonusRule(
  scope: WriteScope,
  agentId: string,
  rule: BonusRule | null,
): Promise<void> {
  await requireAgent(scope, agentId, 'active');
  const { currency } = scope.agency;
  const minorDigits = minorDigitsOf(currency);
  if (rule && !fitsDecimals(rule.value, decimalsAllowed(rule.type, minorDigits))) {
    refuse('invalid_request', `An amount in ${currency} has at most ${minorDigits} decimals`);
  }
  await putTerms(scope, agentId, { rule, currency });
}

/** When the agency changes currency, its rules follow from this month on. Their numbers are not converted. */
export async function restateBonusRules(scope: WriteScope, currency: string): Promise<void> {
  for (const [agentId, { rule }] of await storedTerms(scope, scope.month)) {
    await putTerms(scope, agentId, { rule, currency });
  }
}
