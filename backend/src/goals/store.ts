import { monthOf, type Month } from '@agency/core/calendar/dates';
import type { Scope, WriteScope } from '../access/scope';
import { dayInZone } from '../clock';

/** A month's goals by agent, with the agency's under `null`. An agent who has gone keeps only closed months'. */
export async function goalsIn(scope: Scope, month: Month): Promise<Map<string | null, number>> {
  const rows = await scope.db
    .selectFrom('goals')
    .leftJoin('memberships', 'memberships.id', 'goals.agentId')
    .select(['goals.agentId', 'diamonds', 'endedAt'])
    .where((row) => row.and({ 'goals.agencyId': scope.agency.id, month }))
    .execute();
  const held = rows.filter(
    ({ endedAt }) => endedAt === null || month < monthOf(dayInZone(new Date(endedAt), scope.agency.timeZone)),
  );
  return new Map(held.map(({ agentId, diamonds }) => [agentId, diamonds]));
}

/** An agent's goal, or with `null` the agency's. */
export async function goalOf(scope: Scope, month: Month, agentId: string | null): Promise<number | null> {
  return (await goalsIn(scope, month)).get(agentId) ?? null;
}

export async function storeGoal(
  { db, agency }: WriteScope,
  month: Month,
  agentId: string | null,
  diamonds: number | null,
): Promise<void> {
  const key = { agencyId: agency.id, month };
  await db
    .deleteFrom('goals')
    .where((row) => row.and(key))
    .where('agentId', agentId === null ? 'is' : '=', agentId)
    .execute();
  if (diamonds !== null)
    await db
      .insertInto('goals')
      .values({ ...key, agentId, diamonds })
      .execute();
}
