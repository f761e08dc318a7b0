import type { Overview } from '@agency/core/overview/api';
import { isProjecting } from '@agency/core/pace/display';
import type { RosterFilter } from '@agency/core/roster/filter';
import { groupProgress } from '@agency/core/roster/summary';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { GoalHeadline } from '@/components/goals/GoalHeadline';
import { MonthPicker } from '@/components/pace/MonthPicker';
import { RosterEmpty } from '@/components/creators/RosterEmpty';
import { ReportButton } from '@/components/reports/ReportButton';
import { Card, Column, Columns, Loaded, Row, Screen, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useRead } from '@/hooks/use-read';
import { useMonth } from '@/hooks/use-month';
import { AgentRows } from './AgentRows';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { GroupTiles } from '@/components/pace/GroupTiles';
import { MovedAwayRow } from '@/components/pace/MovedAwayRow';
import { getOverview } from './endpoints';
import { PaceCounts } from './PaceCounts';

type Props = { overview: Overview; onOpen: (filter: RosterFilter) => void };

function OverviewCards({ overview, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { totals, movedAway, goal } = overview;
  const progress = groupProgress(overview);
  // A chart of only those with a target would need a second projection, so it draws none.
  const chartsEveryone =
    goal !== null || totals.target === null || totals.targetedDiamonds === totals.diamonds;
  return (
    <Columns
      main={
        <Column gap={space.lg}>
          <Card>
            {goal === null ? (
              <GroupHeadline summary={overview} period={overview} />
            ) : (
              <GoalHeadline goal={goal} summary={overview} period={overview} />
            )}
            <GroupTiles summary={overview} period={overview} />
            {movedAway && <MovedAwayRow totals={movedAway} />}
          </Card>
          <Card title={t('charts.cumulative')} icon="trending-up">
            <CumulativeChart
              month={overview.month}
              curve={overview.curve}
              lastMonthCurve={overview.lastMonthCurve}
              target={goal ?? totals.target}
              projected={chartsEveryone && isProjecting(progress, overview) ? totals.projected : null}
            />
            {!chartsEveryone && (
              <Text variant="caption" muted>
                {t('overview.targetedOnly')}
              </Text>
            )}
          </Card>
        </Column>
      }
      side={
        <Column gap={space.lg}>
          <PaceCounts overview={overview} onOpen={onOpen} />
          {overview.agents.length > 0 && <AgentRows overview={overview} onOpen={onOpen} />}
        </Column>
      }
    />
  );
}

export default function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { month, otherMonth, query, picker } = useMonth();
  const call = useRead(getOverview, { query });
  const openList = (filter: RosterFilter): void =>
    router.push({ pathname: '/creators', params: { ...filter, ...query } });
  return (
    <Screen title={t('overview.title')} back="/creators">
      <Row gap={space.sm} wrap spread>
        <MonthPicker {...picker} />
        <ReportButton month={month} />
      </Row>
      <Loaded query={call}>
        {(overview) =>
          overview.totals.creators === 0 && !otherMonth ? (
            <RosterEmpty />
          ) : (
            <OverviewCards overview={overview} onOpen={openList} />
          )
        }
      </Loaded>
    </Screen>
  );
}
