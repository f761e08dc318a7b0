import type { Month } from '@agency/core/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { BonusBreakdown } from './BonusBreakdown';
import { BonusCard } from './BonusCard';
import { BonusRuleSheet } from './BonusRuleSheet';

type Props = { agentId: string; query: { month?: Month }; editable: boolean };

/** An agent's bonus as the owner sees it. */
export function AgentBonus({ agentId, query, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const call = useCall('getAgentBonus', { params: { id: agentId }, query });
  const [editing, setEditing] = useState(false);
  const bonus = call.data;
  if (!bonus) return <QueryState query={call} />;
  const edit = (
    <Button
      compact
      variant="text"
      label={bonus.rule ? t('bonus.edit') : t('bonus.set')}
      disabled={!canEdit}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <>
      <BonusCard bonus={bonus} action={editable ? edit : undefined} />
      <BonusBreakdown bonus={bonus} collapsible />
      {editing && <BonusRuleSheet agentId={agentId} bonus={bonus} onClose={() => setEditing(false)} />}
    </>
  );
}
