import { monthOf } from '@agency/core/calendar/dates';
import type { FormerAgent } from '@agency/core/team/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, ListRow } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { leftToRight } from '@/utils/bidi';
import { FormerAgentActions } from './FormerAgentActions';

/** Each opens on the month in which they went, where their statement is. */
export function FormerAgents({ agents }: { agents: readonly FormerAgent[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card collapsible title={t('team.former')} icon="archive-outline">
      {agents.map((agent) => {
        const { id, displayName, email, endedOn } = agent;
        const facts = [
          email && leftToRight(email),
          endedOn && t('team.until', { date: format.fullDay(endedOn) }),
        ];
        return (
          <Column key={id} gap={space.xs}>
            <ListRow
              title={displayName ?? t('creators.formerAgent')}
              subtitle={facts.filter(Boolean).join('\n')}
              onPress={() =>
                router.push({
                  pathname: '/agent/[id]',
                  params: { id, ...(endedOn && { month: monthOf(endedOn) }) },
                })
              }
            />
            <FormerAgentActions agent={agent} />
          </Column>
        );
      })}
    </Card>
  );
}
