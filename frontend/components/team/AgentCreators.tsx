import { needsHelp } from '@agency/core/pace/quiet';
import type { Roster } from '@agency/core/roster/api';
import { sortOfView, sortRoster } from '@agency/core/roster/sort';
import { summaryOf } from '@agency/core/roster/summary';
import { workloadOf } from '@agency/core/team/assignment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CreatorRow } from '@/components/creators/CreatorRow';
import { useGoal } from '@/components/goals/use-goal';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { GroupTiles } from '@/components/pace/GroupTiles';
import { Button, Card, Column, Text } from '@/components/ui';
import { useMonth } from '@/hooks/use-month';

const SHOWN = 4;

type Props = { agentId: string; roster: Roster };

/** An agent's totals, and those of their creators who most need attention. */
export function AgentCreators({ agentId, roster }: Props): ReactElement {
  const { t } = useTranslation();
  const { query } = useMonth();
  // A goal's card then heads the page with the same diamonds.
  const hasGoal = useGoal(roster.month, agentId) !== undefined;
  const theirs = roster.creators.filter((creator) => creator.agentId === agentId);
  const heading = { title: t('nav.creators'), icon: 'people-outline' } as const;

  if (theirs.length === 0) {
    return (
      <Card {...heading}>
        <Text muted>{t('creators.empty.agentTitle')}</Text>
      </Card>
    );
  }
  const summary = summaryOf({ ...roster, creators: theirs }, null);
  const neediest = sortRoster(theirs, sortOfView('at_risk'))
    .filter(({ status }) => status === 'active')
    .sort((a, b) => Number(needsHelp(b)) - Number(needsHelp(a)))
    .slice(0, SHOWN);
  return (
    <Column>
      <Card {...heading}>
        {!hasGoal && <GroupHeadline summary={summary} period={roster} />}
        <GroupTiles summary={summary} period={roster} />
      </Card>
      <Column gap={0}>
        {neediest.map((creator) => (
          <CreatorRow key={creator.id} creator={creator} period={roster} linkMonth={query.month} />
        ))}
        <Button
          variant="outlined"
          label={t('creators.showResults', { count: workloadOf(theirs).creators })}
          onPress={() => router.navigate({ pathname: '/creators', params: { agent: agentId, ...query } })}
        />
      </Column>
    </Column>
  );
}
