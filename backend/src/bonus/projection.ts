import type { Bonus, BonusSummary, Statement, StatementSummary } from '@agency/core/bonus/api';
import { bonusShares, projectBonus, sumAmounts, type Earner } from '@agency/core/bonus/projection';
import { minorDigitsOf } from '@agency/core/text/currency';
import type { Month } from '@agency/core/calendar/dates';
import { awaitsFinalFigures, isPast } from '@agency/core/pace/display';
import { hasRunningDay } from '@agency/core/pace/explanation';
import { hasStopped, projectedAtClose } from '@agency/core/pace/pace';
import type { Creator } from '@agency/core/roster/api';
import { groupedByAgent } from '@agency/core/roster/groups';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { agentsOfMonth } from '../agencies/members';
import { creditedCreators } from '../creators/roster';
import { inBatches } from '../db/batches';
import { bonusTermsIn, type BonusTerms } from './rules';
import { storedStatements, type StoredStatement } from './statements';

function sumKnown(values: readonly (number | null)[]): number | null {
  return values.reduce((sum, value) => (value === null ? sum : (sum ?? 0) + value), null);
}

function applyTerms(terms: BonusTerms, earners: readonly Earner[]): BonusSummary {
  const minorDigits = minorDigitsOf(terms.currency);
  const projected = sumKnown(earners.map((earner) => earner.projected));
  return {
    ...{ ...terms, minorDigits, projected, counted: null, amount: null },
    ...(terms.rule && projected !== null && projectBonus(terms.rule, earners, minorDigits)),
    ...{ amountAtClose: null, final: false, asOf: null },
  };
}

function summariseBonus(
  { today }: Scope,
  terms: BonusTerms,
  creators: readonly Creator[],
  month: Month,
): BonusSummary {
  const period = { month, today };
  const isRunning = creators.some((creator) => !hasStopped(creator) && hasRunningDay(creator));
  const atClose = (creator: Creator): Earner => ({
    target: creator.target,
    projected: projectedAtClose(creator, month),
  });
  return {
    ...applyTerms(terms, creators),
    amountAtClose: isRunning ? applyTerms(terms, creators.map(atClose)).amount : null,
    final: isPast(period) && creators.some((creator) => !awaitsFinalFigures(creator, period)),
  };
}

function summariseStatement({ day, terms, creators }: StoredStatement): StatementSummary {
  const soFar = applyTerms(
    terms,
    creators.map(({ diamonds, target }) => ({ projected: diamonds, target })),
  );
  return {
    day,
    creatorCount: creators.filter(({ status }) => status === 'active').length,
    diamonds: soFar.projected,
    amountSoFar: soFar.amount,
    bonus: { ...applyTerms(terms, creators), asOf: day },
  };
}

/** Adds each creator's part. Those whom the caller may not see, or who were deleted, are one unnamed row. */
async function withRows(
  scope: Scope,
  summary: BonusSummary,
  earners: readonly (Earner & { id: string })[],
  month: Month,
): Promise<Bonus> {
  const { rule, amount, minorDigits } = summary;
  const ranked = [...earners].sort(
    (a, b) => (b.projected ?? -1) - (a.projected ?? -1) || (a.id < b.id ? -1 : 1),
  );
  const shares = rule && amount !== null ? bonusShares(rule, ranked, minorDigits) : [];
  const parts = ranked.map(({ id, projected, target }, index) => ({
    creatorId: id,
    projected,
    target,
    amount: shares[index] ?? null,
  }));
  const visible = await inBatches(
    ranked.map(({ id }) => id),
    (ids) => visibleCreators(scope).select(['id', 'handle', 'displayName']).where('id', 'in', ids).execute(),
  );
  const names = new Map(visible.flat().map(({ id, ...name }) => [id, name]));
  const moved = parts.filter(({ creatorId }) => !names.has(creatorId));
  const movedAway = {
    creators: moved.length,
    projected: sumKnown(moved.map((part) => part.projected)),
    amount:
      amount === null
        ? null
        : sumAmounts(
            moved.flatMap((part) => part.amount ?? []),
            minorDigits,
          ),
  };
  return {
    ...summary,
    month,
    today: scope.today,
    rows: parts.flatMap((part) => {
      const name = names.get(part.creatorId);
      return name ? { ...part, ...name } : [];
    }),
    movedAway: moved.length > 0 ? movedAway : null,
  };
}

/** The statement that stands for an agent's month: their last, unless they came back. */
function closingOf<S>(statements: readonly S[], isOnTeam: boolean): S | undefined {
  return isOnTeam ? undefined : statements.at(-1);
}

export async function statementsOf(scope: Scope, agentId: string, month: Month): Promise<Statement[]> {
  const statements: Statement[] = [];
  for (const stored of await storedStatements(scope, month, agentId)) {
    const summary = summariseStatement(stored);
    statements.push({ ...summary, bonus: await withRows(scope, summary.bonus, stored.creators, month) });
  }
  return statements;
}

/** An agent's bonus with its breakdown, as the caller may see it. */
export async function bonusOf(scope: Scope, agentId: string, month: Month): Promise<Bonus> {
  const onTeam = await agentsOfMonth(scope, month);
  const closing = closingOf(await statementsOf(scope, agentId, month), onTeam.has(agentId));
  if (closing) return closing.bonus;
  const creators = await creditedCreators({ ...scope, agentId }, month);
  const terms = (await bonusTermsIn(scope, month))(agentId);
  return withRows(scope, summariseBonus(scope, terms, creators, month), creators, month);
}

/** Gives any agent's bonus and statements. `creators` are those whom the month credits to the agents asked for. */
export async function bonusesIn(
  scope: Scope,
  month: Month,
  creators: readonly Creator[],
): Promise<(agentId: string) => { bonus: BonusSummary; statements: StatementSummary[] }> {
  const termsOf = await bonusTermsIn(scope, month);
  const onTeam = await agentsOfMonth(scope, month);
  const stored = groupedByAgent(await storedStatements(scope, month));
  const rosters = groupedByAgent(creators);
  return (agentId) => {
    const statements = (stored.get(agentId) ?? []).map(summariseStatement);
    const bonus =
      closingOf(statements, onTeam.has(agentId))?.bonus ??
      summariseBonus(scope, termsOf(agentId), rosters.get(agentId) ?? [], month);
    return { bonus, statements };
  };
}
