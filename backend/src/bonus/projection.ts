import type { Bonus, BonusRow, BonusSummary } from '@agency/core/bonus/api';
import type { Creator } from '@agency/core/roster/api';
import { bonusShares, minorDigitsOf, projectBonus, sumAmounts } from '@agency/core/bonus/projection';
import type { Month } from '@agency/core/calendar/dates';
import { projectedAtClose } from '@agency/core/pace/pace';
import { hasRunningDay } from '@agency/core/pace/explanation';
import { totalsOf } from '@agency/core/pace/totals';
import { onlyVisible } from '../access/creators';
import type { Scope } from '../access/scope';
import { creditedCreators } from '../creators/roster';
import { bonusTermsIn, type BonusTerms } from './rules';

export function summariseBonus(terms: BonusTerms, creators: readonly Creator[], month: Month): BonusSummary {
  const { rule } = terms;
  const minorDigits = minorDigitsOf(terms.currency);
  const { projected } = totalsOf(creators, month);
  const unknown = { ...terms, minorDigits, projected, counted: null, amount: null, amountAtClose: null };
  if (rule === null || projected === null) return unknown;
  const atClose = creators.map((creator) => ({
    target: creator.target,
    projected: projectedAtClose(creator, month),
  }));
  const isRunning = creators.some((creator) => creator.status === 'active' && hasRunningDay(creator));
  return {
    ...unknown,
    ...projectBonus(rule, creators, minorDigits),
    amountAtClose: isRunning ? projectBonus(rule, atClose, minorDigits).amount : null,
  };
}

/** An agent's bonus as the caller may see it: creators outside the caller's scope are one unnamed row. */
export async function bonusOf(scope: Scope, agentId: string, month: Month): Promise<Bonus> {
  const creators = await creditedCreators({ ...scope, agentId }, month);
  creators.sort((a, b) => (b.projected ?? -1) - (a.projected ?? -1) || (a.id < b.id ? -1 : 1));
  const summary = summariseBonus((await bonusTermsIn(scope, month))(agentId), creators, month);
  const { rule, amount, minorDigits } = summary;
  const shares = rule && amount !== null ? bonusShares(rule, creators, minorDigits) : [];
  const rows = creators.map(({ id, handle, displayName, projected, target }, index): BonusRow => ({
    ...{ creatorId: id, handle, displayName, projected, target },
    amount: shares[index] ?? null,
  }));

  const shown = await onlyVisible(scope, rows);
  const kept = new Set(shown.map(({ creatorId }) => creatorId));
  const moved = creators.filter(({ id }) => !kept.has(id));
  const movedShares = rows.flatMap((row) => (kept.has(row.creatorId) ? [] : (row.amount ?? [])));
  const movedAway = {
    creators: moved.length,
    projected: totalsOf(moved, month).projected,
    amount: amount === null ? null : sumAmounts(movedShares, minorDigits),
  };
  return {
    ...summary,
    month,
    today: scope.today,
    rows: shown,
    movedAway: moved.length > 0 ? movedAway : null,
  };
}
