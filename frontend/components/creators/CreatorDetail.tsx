import type { Creator } from '@agency/core/roster/api';
import type { CreatorCurves } from '@agency/core/overview/api';
import { monthOf, type Month } from '@agency/core/calendar/dates';
import { isProjecting, type Period } from '@agency/core/pace/display';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { DailyChart } from '@/components/charts/DailyChart';
import { DayTable } from '@/components/charts/DayTable';
import { CreatorThread } from '@/components/chat/CreatorThread';
import { NotesTab } from '@/components/coaching/NotesTab';
import { TargetHistory } from '@/components/targets/TargetHistory';
import { AssignmentCard } from '@/components/team/AssignmentCard';
import { MilestonesCard } from '@/components/milestones/MilestonesCard';
import { TierHistoryCard } from '@/components/tier-history/TierHistoryCard';
import { Card, Column, Columns, Loaded, Segmented, Spinner } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall, type Query } from '@/hooks/use-call';
import { ActivityCard } from './ActivityCard';
import { PaceCard } from './PaceCard';

const TABS = ['pace', 'chat', 'notes'] as const;
type Tab = (typeof TABS)[number];

function RecentDaysCard({ creator }: { creator: Creator }): ReactElement {
  const { t } = useTranslation();
  const stats = useCall('getCreatorStats', { params: { id: creator.id }, query: { days: 30 } });
  return (
    <Card title={t('charts.daily')} icon="bar-chart-outline">
      <Loaded query={stats}>{({ days }) => <DailyChart days={days} creator={creator} />}</Loaded>
    </Card>
  );
}

type Props = {
  creator: Creator;
  period: Period;
  curves: Query<CreatorCurves>;
  onMonthChange: (month: Month) => void;
};

function PaceTab({ creator, period, curves, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const isCurrent = period.month === monthOf(period.today);
  // The figures are drawn first, and the charts and histories a moment later.
  const settled = useDeferredValue(true, false);
  return (
    <Columns
      main={
        <Column gap={space.lg}>
          <PaceCard
            creator={creator}
            period={period}
            curve={curves.data?.curve}
            onMonthChange={onMonthChange}
          />
          {!settled && <Spinner />}
          {settled && (
            <Card title={t('charts.cumulative')} icon="trending-up">
              <Loaded query={curves}>
                {(data) => (
                  <CumulativeChart
                    {...data}
                    target={creator.target}
                    projected={isProjecting(creator, period) ? creator.projected : null}
                  />
                )}
              </Loaded>
            </Card>
          )}
          {settled && isCurrent && <RecentDaysCard creator={creator} />}
          {settled && curves.data && <DayTable curves={curves.data} creator={creator} />}
        </Column>
      }
      side={
        <Column gap={space.lg}>
          <ActivityCard creator={creator} period={period} />
          {settled && (
            <>
              {isOwner && isCurrent && <AssignmentCard creator={creator} />}
              <MilestonesCard creatorId={creator.id} />
              <TierHistoryCard creatorId={creator.id} />
              <TargetHistory creatorId={creator.id} />
            </>
          )}
        </Column>
      }
    />
  );
}

export function CreatorDetail(props: Props): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const tab = TABS.find((each) => each === params.tab) ?? 'pace';
  const creatorId = props.creator.id;
  return (
    <>
      <Segmented<Tab>
        label={t('creators.detail.title')}
        value={tab}
        options={TABS.map((value) => ({ value, label: t(`creators.detail.tabs.${value}`) }))}
        onChange={(value) => router.setParams({ tab: value === 'pace' ? undefined : value })}
      />
      {tab === 'pace' && <PaceTab {...props} />}
      {tab === 'chat' && <CreatorThread creatorId={creatorId} />}
      {tab === 'notes' && <NotesTab creatorId={creatorId} />}
    </>
  );
}
