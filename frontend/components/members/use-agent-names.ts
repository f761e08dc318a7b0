import { UNASSIGNED } from '@agency/core/roster/filter';
import { useTranslation } from 'react-i18next';
import { agentNamer } from './names';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';

/** Names the agent of a creator, or of the agent filter, for the owner. `null` until the team has loaded. */
export function useAgentNames(): (agentId: string | null) => string | null {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const team = useCall('listAgents', { query: {} }, { skip: !isOwner }).data;
  const nameOf = team && agentNamer(t, team);
  return (agentId) => {
    if (!isOwner) return null;
    if (agentId === null || agentId === UNASSIGNED) return t('figures.unassigned');
    return nameOf ? nameOf(agentId) : null;
  };
}
