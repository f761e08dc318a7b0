import { UNASSIGNED } from '@agency/core/roster/filter';
import type { Team } from '@agency/core/team/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bonusAmountText } from '@/components/bonus/bonus-text';
import { GoalLine } from '@/components/goals/GoalLine';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Button, Card, EmptyState, ListRow, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useMonth } from '@/hooks/use-month';
import { AgentRow } from './AgentRow';
import { AgentTags } from './AgentTags';
import { ReviewLines } from './Review';

/** A row for everyone who has a part in the month. */
export function MemberRows({ team: { agents, owner, unassigned, former } }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const nameOf = useAgentNames();
  const { month, query, otherMonth } = useMonth();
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
    <>
      {agents.length === 0 && !(otherMonth && former.length > 0) && (
        <Card>
          <EmptyState
            icon="people-outline"
            title={t('team.emptyTitle')}
            help={otherMonth ? undefined : t('team.emptyHelp')}
          />
        </Card>
      )}
      {ordered.map((agent) => (
        <AgentRow
          key={agent.id}
          name={agent.displayName}
          email={agent.email}
          group={agent}
          goal={<GoalLine month={month} agentId={agent.id} />}
          tags={!otherMonth && <AgentTags agent={agent} />}
          action={agent.creatorCount === 0 && assignButton(agent.id)}
          onPress={() => openAgent(agent.id)}
        >
          {agent.totals.creators > 0 && <ReviewLines agentId={agent.id} />}
        </AgentRow>
      ))}
      {former
        .filter(({ totals }) => totals.creators > 0)
        .map((agent) => (
          <AgentRow
            key={agent.id}
            name={agent.displayName ?? t('creators.formerAgent')}
            email={agent.email}
            group={agent}
            goal={<GoalLine month={month} agentId={agent.id} />}
            onPress={() => openAgent(agent.id)}
          >
            <ReviewLines agentId={agent.id} />
          </AgentRow>
        ))}
      {[...agents, ...former].flatMap(({ id, statements }) =>
        statements.map(({ day, bonus }, index) => (
          <ListRow
            key={`${id} ${index}`}
            icon="document-text-outline"
            title={nameOf(id) ?? ''}
            subtitle={t('bonus.statement', { date: format.day(day) })}
            onPress={() => openAgent(id)}
          >
            <Text>{`${t('bonus.projected')} · ${bonusAmountText(t, format, bonus)}`}</Text>
          </ListRow>
        )),
      )}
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
    </>
  );
}
