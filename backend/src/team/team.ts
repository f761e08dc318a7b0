import type { Month } from '@agency/core/calendar/dates';
import { countRisk } from '@agency/core/pace/quiet';
import { totalsOf } from '@agency/core/pace/totals';
import type { Creator } from '@agency/core/roster/api';
import { groupedByAgent } from '@agency/core/roster/groups';
import type { Agent, FormerAgent, Team, TeamMember } from '@agency/core/team/api';
import { workloadOf } from '@agency/core/team/assignment';
import type { Scope } from '../access/scope';
import { agentsOfMonth, listMembers, type Member } from '../agencies/members';
import { bonusesIn } from '../bonus/projection';
import { dayInZone } from '../clock';
import { listCreators } from '../creators/roster';
import { notFound } from '../refusal';
import { openCovers } from './cover';
import { listDifferences } from './differences';
import { releasedCreators } from './moves';

function groupOf(creators: readonly Creator[], month: Month): Team['unassigned'] {
  const { atRisk, dormant } = countRisk(creators);
  return {
    creatorCount: workloadOf(creators).creators,
    atRiskCount: atRisk + dormant,
    dormantCount: dormant,
    totals: totalsOf(creators, month),
  };
}

/** The owner's view of everyone. A past month has the agents it had, each with the creators it ended with. */
export async function teamOf(scope: Scope, month: Month): Promise<Team> {
  const members = await listMembers(scope);
  const creators = await listCreators(scope, month);
  const rosters = groupedByAgent(creators);
  const active = new Set(creators.flatMap(({ id, status }) => (status === 'active' ? id : [])));
  const bonusOf = await bonusesIn(scope, month, creators);
  const onTeam = await agentsOfMonth(scope, month);
  const released = await releasedCreators(scope);
  const covers = await openCovers(scope);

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
    const { id, status, displayName, email, endedAt } = member;
    const agent = {
      ...present(member),
      ...bonusOf(id),
      cover: covers.get(id) ?? null,
      deputy: member.deputy === 1,
    };
    if (month < scope.month && !onTeam.has(id) && agent.statements.length === 0) continue;
    if (status === 'active') agents.push(agent);
    else {
      const releasedIds = released.get(id) ?? [];
      former.push({
        ...{ ...agent, displayName, email, status, releasedIds },
        releasedCount: releasedIds.filter((creatorId) => active.has(creatorId)).length,
        endedOn:
          endedAt &&
          dayInZone(new Date(Math.min(Date.parse(endedAt), scope.now.getTime())), scope.agency.timeZone),
      });
    }
  }
  return {
    ...{ month, agents, former },
    owner: present(members.find(({ role }) => role === 'owner') ?? notFound()),
    unassigned: groupOf(rosters.get(null) ?? [], month),
    differing: month === scope.month ? (await listDifferences(scope)).length : 0,
  };
}
