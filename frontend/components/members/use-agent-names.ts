import { UNASSIGNED } from '@agency/core/roster/filter';
import { useTranslation } from 'react-i18next';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { listMembers } from './endpoints';
import { agentNamer } from './names';

/** Names the agent of a creator, or of the agent filter, for the owner. `null` until the members have loaded. */
export function useAgentNames(): (agentId: string | null) => string | null {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const members = useRead(listMembers, undefined, { skip: !isOwner }).data?.members;
  const nameOf = members && agentNamer(t, members);
  return (agentId) => {
    if (!isOwner) return null;
    if (agentId === null || agentId === UNASSIGNED) return t('figures.unassigned');
    return nameOf ? nameOf(agentId) : null;
  };
}
