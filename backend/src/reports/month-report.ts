import type { BonusSummary } from '@agency/core/bonus/api';
import { sumAmounts } from '@agency/core/bonus/projection';
import type { Month } from '@agency/core/calendar/dates';
import { isFinal } from '@agency/core/pace/pace';
import type { MonthResult } from '@agency/core/reports/api';
import { tallyOf } from '@agency/core/reports/tally';
import type { Creator, Roster } from '@agency/core/roster/api';
import { groupedByAgent } from '@agency/core/roster/groups';
import { summaryOf } from '@agency/core/roster/summary';
import type { Scope } from '../access/scope';
import { listMembers } from '../agencies/members';
import { summariseBonus } from '../bonus/projection';
import { bonusTermsIn } from '../bonus/rules';
import { creditedCreators, rosterOf } from '../creators/roster';
import { goalOf, goalsIn } from '../goals/store';
import { withComingTargets } from '../targets/baselines';

type Bonus = Pick<BonusSummary, 'currency' | 'minorDigits'> & { amount: string; final: boolean };

/** An agent's creators, the unassigned, or with no `agentId` everyone. */
export interface Group extends MonthResult {
  agentId?: string | null;
  bonus: Bonus | null;
}

/** What both reports are made from. It is plain data, so that it can go to a worker. */
export interface MonthReport {
  roster: Roster;
  groups: Group[];
  /** The agent whose report it is, or `null` for the owner's. */
  agentId: string | null;
  /** By membership. A deleted account has `null`. */
  names: Map<string, string | null>;
}

function resultOf({ today }: Scope, month: Month, creators: Creator[], goal: number | null): MonthResult {
  const summary = summaryOf({ month, today, movedAway: null, creators }, null);
  return { month, today, ...summary, goal, tally: tallyOf(creators) };
}

export async function monthResult(scope: Scope, month: Month): Promise<MonthResult> {
  return resultOf(
    scope,
    month,
    await creditedCreators(scope, month),
    await goalOf(scope, month, scope.agentId),
  );
}

function totalBonus(groups: readonly Group[]): Bonus | null {
  const bonuses = groups.flatMap(({ bonus }) => bonus ?? []);
  const [first] = bonuses;
  if (!first) return null;
  const amounts = bonuses.map(({ amount }) => amount);
  return {
    ...first,
    amount: sumAmounts(amounts, first.minorDigits),
    final: bonuses.every(({ final }) => final),
  };
}

async function groupsOf(scope: Scope, month: Month, credited: Creator[]): Promise<Group[]> {
  const goals = await goalsIn(scope, month);
  const termsOf = await bonusTermsIn(scope, month);
  const groupOf = (agentId: string | null, creators: Creator[]): Group => {
    if (agentId === null) return { ...resultOf(scope, month, creators, null), agentId, bonus: null };
    const result = resultOf(scope, month, creators, goals.get(agentId) ?? null);
    const { amount, currency, minorDigits } = summariseBonus(termsOf(agentId), creators, month);
    const final = isFinal(result, month);
    return { ...result, agentId, bonus: amount === null ? null : { amount, currency, minorDigits, final } };
  };
  if (scope.agentId !== null) return [groupOf(scope.agentId, credited)];

  const byAgent = groupedByAgent(credited);
  const agentIds = new Set([...byAgent.keys(), ...[...goals.keys()].filter((id) => id !== null)]);
  const groups = [...agentIds].map((agentId) => groupOf(agentId, byAgent.get(agentId) ?? []));
  groups.sort((a, b) => (b.totals.diamonds ?? 0) - (a.totals.diamonds ?? 0));
  return [
    ...groups,
    { ...resultOf(scope, month, credited, goals.get(null) ?? null), bonus: totalBonus(groups) },
  ];
}

/** From the roster that the screens show. A month ahead has the targets that it will start with, as its table does. */
export async function monthReport(scope: Scope, month: Month): Promise<MonthReport> {
  const { agentId } = scope;
  const roster = await rosterOf(scope, month);
  roster.creators = roster.creators.filter(({ covered }) => !covered);
  if (month > scope.month) roster.creators = await withComingTargets(scope, month, roster.creators);
  const credited = roster.movedAway
    ? await creditedCreators(scope, month)
    : roster.creators.filter((creator) => agentId === null || creator.agentId === agentId);
  const names = new Map((await listMembers(scope)).map(({ id, displayName }) => [id, displayName]));
  return { roster, groups: await groupsOf(scope, month, credited), agentId, names };
}
