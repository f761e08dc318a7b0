import type { FormerAgent, Team } from '@agency/core/team/api';
import { UNASSIGNED } from '@agency/core/roster/filter';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { Button, Card, Column, Columns, EmptyState, Loaded, Row, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useLayout } from '@/hooks/use-layout';
import { useMonth } from '@/hooks/use-month';
import { AgentRow } from './AgentRow';
import { ChooseAgents } from './ChooseAgents';
import { FormerAgentActions } from './FormerAgentActions';
import { HandOverNotice } from './HandOver';
import { InviteCard } from './InviteCard';
import { MemberTags } from './MemberTags';
import { personName } from '@/components/members/names';

/** Often enough for an owner to watch people come in while showing them the code. */
const REFRESH_MS = 15_000;

export default function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner } = useAgency();
  const { picker, query } = useMonth();
  const team = useCall('listAgents', { query }, { every: REFRESH_MS });
  const { twoColumns } = useLayout();
  // As on arriving, so that the card does not fold away while people are scanning it.
  const [hasAgents] = useState(agency.seatsUsed > 0);
  const tools = isOwner && (
    <>
      <InviteCard collapsible={hasAgents && !twoColumns} />
      <Row wrap>
        <Button
          compact
          variant="outlined"
          icon="swap-horizontal-outline"
          label={t('assign.title')}
          onPress={() => router.push('/assign')}
          style={styles.tool}
        />
        <Button
          compact
          variant="outlined"
          icon="time-outline"
          label={t('activity.title')}
          onPress={() => router.push('/activity')}
          style={styles.tool}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('nav.team')} actions={<MonthPicker {...picker} />}>
      <ChooseAgents />
      {/* In one column the tools come first, so that a long team does not bury them. */}
      {!twoColumns && tools}
      <Columns
        main={<Loaded query={team}>{(data) => <Members team={data} />}</Loaded>}
        side={
          <>
            {twoColumns && tools}
            {team.data && team.data.former.length > 0 && <FormerAgents agents={team.data.former} />}
          </>
        }
      />
    </Screen>
  );
}

function Members({ team: { agents, owner, unassigned, former } }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { query, otherMonth } = useMonth();
  const openAgent = (id: string): void => router.push({ pathname: '/agent/[id]', params: { id, ...query } });
  const openCreators = (agent: string): void =>
    router.navigate({ pathname: '/creators', params: { agent, ...query } });
  const assignButton = (to?: string): ReactElement | false =>
    !otherMonth &&
    canEdit && (
      <Button
        variant="text"
        icon="swap-horizontal-outline"
        label={t('assign.title')}
        onPress={() => router.push({ pathname: '/assign', params: { to } })}
      />
    );
  // Whoever is waiting for creators comes first, since that is the owner's next job.
  const ordered = [...agents].sort(
    (a, b) =>
      Number(a.creatorCount > 0) - Number(b.creatorCount > 0) || a.displayName.localeCompare(b.displayName),
  );

  return (
    <Column>
      {!otherMonth && former.map((agent) => <HandOverNotice key={agent.id} agent={agent} />)}
      {agents.length === 0 && (
        <Card>
          <EmptyState icon="people-outline" title={t('team.emptyTitle')} help={t('team.emptyHelp')} />
        </Card>
      )}
      {ordered.map((agent) => (
        <AgentRow
          key={agent.id}
          name={agent.displayName}
          email={agent.email}
          group={agent}
          tags={<MemberTags member={agent} />}
          action={agent.creatorCount === 0 && assignButton(agent.id)}
          onPress={() => openAgent(agent.id)}
        />
      ))}
      {former
        .filter(({ totals }) => totals.creators > 0)
        .map((agent) => (
          <AgentRow
            key={agent.id}
            name={personName(t, agent)}
            email={agent.email}
            group={agent}
            onPress={() => openAgent(agent.id)}
          />
        ))}
      {owner.totals.creators > 0 && (
        <AgentRow name={t('team.you')} group={owner} onPress={() => openCreators(owner.id)} />
      )}
      {unassigned.creatorCount > 0 && (
        <AgentRow
          name={t('figures.unassigned')}
          group={unassigned}
          action={assignButton()}
          onPress={() => openCreators(UNASSIGNED)}
        />
      )}
    </Column>
  );
}

function FormerAgents({ agents }: { agents: readonly FormerAgent[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card collapsible title={t('team.former')} icon="archive-outline">
      {agents.map((agent) => (
        <Column key={agent.id} gap={space.xs}>
          <Text variant="strong">{personName(t, agent)}</Text>
          {agent.email !== null && (
            <Text variant="caption" muted>
              {agent.email}
            </Text>
          )}
          <FormerAgentActions agent={agent} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
});
