import type { Creator } from '@agency/core/roster/api';
import type { Agent, FormerAgent, Team, TeamMember } from '@agency/core/team/api';
import type { Month } from '@agency/core/calendar/dates';
import { totalsOf } from '@agency/core/pace/totals';
import type { Scope } from '../access/scope';
import { summariseBonus } from '../bonus/projection';
import { bonusTermsIn } from '../bonus/rules';
import { groupedByAgent, listCreators } from '../creators/roster';
import { notFound } from '../refusal';
import { releasedCreators } from './assignments';
import { listMembers, type Member } from '../agencies/members';

function groupOf(creators: readonly Creator[], month: Month): Team['unassigned'] {
  return {
    creatorCount: creators.filter(({ status }) => status === 'active').length,
    atRiskCount: creators.filter(({ atRisk }) => atRisk).length,
    totals: totalsOf(creators, month),
  };
}

/** The owner's view of everyone. A past month credits each creator to the agent it ended with. */
export async function teamOf(scope: Scope, month: Month): Promise<Team> {
  const members = await listMembers(scope);
  const termsOf = await bonusTermsIn(scope, month);
  const released = await releasedCreators(scope);
  const rosters = groupedByAgent(await listCreators(scope, month));

  const present = ({ id, displayName, email, confirmedAt, joinedAt }: Member): TeamMember => ({
    id,
    displayName: displayName ?? '',
    email: email ?? '',
    emailConfirmed: confirmedAt !== null,
    joinedAt,
    ...groupOf(rosters.get(id) ?? [], month),
  });

  const agents: Agent[] = [];
  const former: FormerAgent[] = [];
  for (const member of members.filter(({ role }) => role === 'agent')) {
    const { id, status, displayName, email } = member;
    const agent = { ...present(member), bonus: summariseBonus(termsOf(id), rosters.get(id) ?? [], month) };
    if (status === 'active') agents.push(agent);
    else former.push({ ...agent, displayName, email, status, releasedIds: released.get(id) ?? [] });
  }
  const owner = present(members.find(({ role }) => role === 'owner') ?? notFound());
  return { month, agents, owner, unassigned: groupOf(rosters.get(null) ?? [], month), former };
}
