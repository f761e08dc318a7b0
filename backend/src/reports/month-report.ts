import type { BonusSummary } from '@agency/core/bonus/api';
import { sumAmounts } from '@agency/core/bonus/projection';
import type { Month } from '@agency/core/calendar/dates';
import type { MonthResult } from '@agency/core/reports/api';
import { tallyOf } from '@agency/core/reports/tally';
import type { Creator, Roster } from '@agency/core/roster/api';
import { groupedByAgent } from '@agency/core/roster/groups';
import { summaryOf } from '@agency/core/roster/summary';
import type { Scope } from '../access/scope';
import { listMembers } from '../agencies/members';
import { bonusesIn } from '../bonus/projection';
import { creditedCreators, rosterOf } from '../creators/roster';
import { goalOf, goalsIn } from '../goals/store';
import { withComingTargets } from '../targets/baselines';

type Bonus = Pick<BonusSummary, 'currency' | 'minorDigits' | 'final' | 'asOf'> & { amount: string };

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
    asOf: null,
  };
}

async function groupsOf(
  scope: Scope,
  month: Month,
  credited: Creator[],
  memberIds: string[],
): Promise<Group[]> {
  const goals = await goalsIn(scope, month);
  const bonusOf = await bonusesIn(scope, month, credited);
  const rosters = groupedByAgent(credited);
  const groupOf = (agentId: string | null): Group => {
    const creators = rosters.get(agentId) ?? [];
    if (agentId === null) return { ...resultOf(scope, month, creators, null), agentId, bonus: null };
    const { amount, currency, minorDigits, final, asOf } = bonusOf(agentId).bonus;
    const bonus = amount === null ? null : { amount, currency, minorDigits, final, asOf };
    return { ...resultOf(scope, month, creators, goals.get(agentId) ?? null), agentId, bonus };
  };
  if (scope.agentId !== null) return [groupOf(scope.agentId)];

  const withoutCreators = memberIds.filter((id) => goals.has(id) || bonusOf(id).statements.length > 0);
  const groups = [...new Set([...rosters.keys(), ...withoutCreators])].map(groupOf);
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
  return { roster, groups: await groupsOf(scope, month, credited, [...names.keys()]), agentId, names };
}
