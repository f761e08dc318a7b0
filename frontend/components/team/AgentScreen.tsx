import type { Agent } from '@agency/core/team/api';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgentBonus } from '@/components/bonus/AgentBonus';
import { MonthPicker } from '@/components/pace/MonthPicker';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  ListRow,
  Loaded,
  QueryState,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { useMonth } from '@/hooks/use-month';
import { viewAsAgent } from '@/services/session';
import { AgentCreators } from './AgentCreators';
import { FormerAgentActions } from './FormerAgentActions';
import { HandOverNotice, HandOverSheet } from './HandOver';
import { MemberTags } from './MemberTags';
import { personName } from '@/components/members/names';
import { RemoveAgentsDialog } from './RemoveAgentsDialog';

export default function AgentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canEdit } = useAgency();
  const { picker, query, otherMonth } = useMonth();
  const team = useCall('listAgents', { query });
  const roster = useCall('listCreators', { query });
  const [removing, setRemoving] = useState<Agent | null>(null);
  const [released, setReleased] = useState<string[]>([]);
  const active = team.data?.agents.find((agent) => agent.id === id);
  const former = team.data?.former.find((agent) => agent.id === id);
  const agent = active ?? former;

  if (!agent) {
    return (
      <Screen title={t('common.agent')} back="/team">
        {team.data ? (
          <EmptyState
            icon="person-outline"
            title={t('team.notFound')}
            action={{ label: t('nav.team'), onPress: () => router.navigate('/team') }}
          />
        ) : (
          <QueryState query={team} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      eyebrow={active ? t('common.agent') : t('creators.formerAgent')}
      title={personName(t, agent)}
      subtitle={agent.email ?? undefined}
      back="/team"
      actions={<MonthPicker {...picker} />}
    >
      {former && <FormerAgentActions agent={former} />}
      {former && <HandOverNotice agent={former} />}
      <Columns
        main={<Loaded query={roster}>{(data) => <AgentCreators agentId={id} roster={data} />}</Loaded>}
        side={
          <AgentBonus agentId={id} query={query} editable={active !== undefined && !otherMonth}>
            {active && <Membership agent={active} onRemove={() => setRemoving(active)} />}
          </AgentBonus>
        }
      />
      {removing && (
        <RemoveAgentsDialog agents={[removing]} onRemoved={setReleased} onClose={() => setRemoving(null)} />
      )}
      {released.length > 0 && canEdit && (
        <HandOverSheet creatorIds={released} onClose={() => setReleased([])} />
      )}
    </Screen>
  );
}

function Membership({ agent, onRemove }: { agent: Agent; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function viewAs(): void {
    viewAsAgent({ id: agent.id, name: agent.displayName });
    router.replace('/today');
  }

  return (
    <Card title={t('team.access')} icon="key-outline">
      <Text muted>{t('pace.joinedOn', { date: format.date(agent.joinedAt) })}</Text>
      <Row wrap>
        <MemberTags member={agent} full />
      </Row>
      <ListRow
        icon="swap-horizontal-outline"
        title={t('assign.title')}
        onPress={() => router.push({ pathname: '/assign', params: { to: agent.id } })}
      />
      <ListRow icon="eye-outline" title={t('team.viewAs')} subtitle={t('team.viewAsHelp')} onPress={viewAs} />
      <Button variant="outlined" icon="person-remove-outline" label={t('team.remove')} onPress={onRemove} />
    </Card>
  );
}
