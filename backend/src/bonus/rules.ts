import { isDeepStrictEqual } from 'node:util';
import { decimalsAllowed, fitsDecimals, type BonusRule, type Decimal } from '@agency/core/bonus/projection';
import { minorDigitsOf } from '@agency/core/text/currency';
import type { Month } from '@agency/core/calendar/dates';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { requireAgent } from '../agencies/members';
import { pushChange } from '../live/push';
import { notFound, refuse } from '../refusal';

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

/** Writes the present month's row and drops any later one, so that past months keep theirs. */
async function putRule(scope: WriteScope, agentId: string, rule: BonusRule | null): Promise<void> {
  const { db, agency, month } = scope;
  const { currency } = agency;
  const old = (await bonusTermsIn(scope, month))(agentId);
  await db.deleteFrom('bonusRules').where('agentId', '=', agentId).where('fromMonth', '>=', month).execute();
  await db
    .insertInto('bonusRules')
    .values({ ...rule, currency, agencyId: agency.id, agentId, fromMonth: month })
    .execute();
  const oldRule = old.rule && { ...old.rule, currency: old.currency };
  const newRule = rule && { ...rule, currency };
  if (isDeepStrictEqual(oldRule, newRule)) return;
  await logActivity(scope, 'bonus_rule_changed', { memberId: agentId, oldRule, newRule });
  pushChange(scope, ['bonus'], { memberIds: [agentId] });
}

/** Sets or clears an active agent's rule, in the agency's currency. */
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
  await putRule(scope, agentId, rule);
}

/** Gives rules their values in the agency's new currency. No number is ever carried from one currency to another. */
export async function restateBonusRules(
  scope: WriteScope,
  values: readonly { agentId: string; value: Decimal }[],
): Promise<void> {
  const termsOf = await bonusTermsIn(scope, scope.month);
  for (const { agentId, value } of values) {
    await setBonusRule(scope, agentId, { ...(termsOf(agentId).rule ?? notFound()), value });
  }
}
