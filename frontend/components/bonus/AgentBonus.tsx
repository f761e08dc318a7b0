import type { Month } from '@agency/core/calendar/dates';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { BonusBreakdown } from './BonusBreakdown';
import { BonusCard } from './BonusCard';
import { BonusRuleSheet } from './BonusRuleSheet';
import { getAgentBonus } from './endpoints';

type Props = {
  agentId: string;
  query: { month?: Month };
  editable: boolean;
  /** Drawn above the breakdown, which can be long. */
  children: ReactNode;
};

/** An agent's bonus as the owner sees it. */
export function AgentBonus({ agentId, query, editable, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const call = useRead(getAgentBonus, { params: { id: agentId }, query });
  const [editing, setEditing] = useState(false);
  const bonus = call.data;

  const edit = (
    <Button
      compact
      variant="text"
      label={bonus?.rule ? t('bonus.edit') : t('bonus.set')}
      disabled={!canEdit}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <>
      {bonus ? <BonusCard bonus={bonus} action={editable ? edit : undefined} /> : <QueryState query={call} />}
      {children}
      {bonus && <BonusBreakdown bonus={bonus} collapsible />}
      {bonus && editing && (
        <BonusRuleSheet agentId={agentId} bonus={bonus} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
