import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentBonus } from '@/components/bonus/AgentBonus';
import { Statements } from '@/components/bonus/Statements';
import { useRoster } from '@/components/creators/use-roster';
import { GoalCard } from '@/components/goals/GoalCard';
import { listAgents, listMembers } from '@/components/members/endpoints';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Columns, EmptyState, Loaded, QueryState, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useMonth } from '@/hooks/use-month';
import { useRead } from '@/hooks/use-read';
import { AccessCard } from './AccessCard';
import { AgentCreators } from './AgentCreators';
import { FormerAgentActions } from './FormerAgentActions';
import { HandOverNotice } from './HandOverNotice';
import { RemoveAgentsDialog } from './RemoveAgentsDialog';
import { ReviewCard } from './Review';

export default function AgentScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { month, picker, query, otherMonth } = useMonth();
  const team = useRead(listAgents, { query });
  const member = useRead(listMembers).data?.members.find((each) => each.id === id && each.role === 'agent');
  const roster = useRoster(month);
  const [removing, setRemoving] = useState(false);
  const active = team.data?.agents.find((agent) => agent.id === id);
  const former = team.data?.former.find((agent) => agent.id === id);
  const agent = active ?? former;
  const person = agent ?? member;
  const statements = agent && agent.statements.length > 0 && <Statements agentId={id} query={query} />;
  const hasMonth = active !== undefined || (former?.totals.creators ?? 0) > 0;

  return (
    <Screen
      narrow={!hasMonth && !!team.data}
      eyebrow={former || member?.active === false ? t('creators.formerAgent') : t('common.agent')}
      title={person ? (person.displayName ?? t('creators.formerAgent')) : t('common.agent')}
      subtitle={person?.email ?? undefined}
      back="/team"
      actions={person && <MonthPicker {...picker} />}
    >
      {former && <FormerAgentActions agent={former} />}
      {former && !otherMonth && <HandOverNotice agent={former} />}
      {!team.data ? (
        <QueryState query={team} />
      ) : hasMonth ? (
        <Columns
          main={
            <>
              <GoalCard month={month} agentId={id} />
              <Loaded query={roster}>{(data) => <AgentCreators agentId={id} roster={data} />}</Loaded>
              <ReviewCard agentId={id} />
              {statements}
            </>
          }
          side={
            <AgentBonus agentId={id} query={query} editable={active !== undefined && !otherMonth}>
              {active && <AccessCard agent={active} onRemove={() => setRemoving(true)} />}
            </AgentBonus>
          }
        />
      ) : (
        statements || (
          <EmptyState
            icon="person-outline"
            title={person ? t('team.nothingIn', { month: format.month(month) }) : t('team.notFound')}
            action={{ label: t('nav.team'), onPress: () => router.navigate('/team') }}
          />
        )
      )}
      {removing && <RemoveAgentsDialog agentIds={[id]} onClose={() => setRemoving(false)} />}
    </Screen>
  );
}
