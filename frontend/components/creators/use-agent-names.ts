import { UNASSIGNED } from '@agency/core/roster-filter';
import { useTranslation } from 'react-i18next';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';

/** Names the agent of a creator, or of the agent filter, for the owner. `null` until the team has loaded. */
export function useAgentNames(): (agentId: string | null) => string | null {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const team = useCall('listAgents', { query: {} }, { skip: !isOwner }).data;
  const members = team ? [team.owner, ...team.agents, ...team.former] : [];
  return (agentId) => {
    if (!isOwner) return null;
    if (agentId === null || agentId === UNASSIGNED) return t('figures.unassigned');
    return team ? (members.find(({ id }) => id === agentId)?.displayName ?? t('creators.formerAgent')) : null;
  };
}
