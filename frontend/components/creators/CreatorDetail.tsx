import { monthOf, type Month } from '@agency/core/calendar/dates';
import type { CreatorPage } from '@agency/core/overview/api';
import { isProjecting, type Period } from '@agency/core/pace/display';
import type { Creator } from '@agency/core/roster/api';
import { tierAimsOf } from '@agency/core/roster/tier-aim';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CumulativeChart } from '@/components/charts/CumulativeChart';
import { DailyChart } from '@/components/charts/DailyChart';
import { DayTable } from '@/components/charts/DayTable';
import { Card, Column, Columns, Notice, QueryState, Segmented } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Reading } from '@/hooks/use-read';
import { ActivityCard } from './ActivityCard';
import { PaceCard, type TargetSheetPart } from './PaceCard';

const TABS = ['pace', 'chat', 'notes'] as const;
type Tab = (typeof TABS)[number];

export type PageCardsProps = { creator: Creator; page: CreatorPage; isCurrent: boolean };

/** What other features add to a creator's page. */
export interface CreatorParts {
  TargetSheet: TargetSheetPart;
  SideCards: ComponentType<PageCardsProps>;
  Chat: ComponentType<{ creatorId: string }>;
  Notes: ComponentType<{ creatorId: string }>;
}

function ChartCards({ creator, page, isCurrent }: PageCardsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card title={t('charts.cumulative')} icon="trending-up">
        <CumulativeChart
          month={page.month}
          curve={page.curve}
          lastMonthCurve={page.lastMonthCurve}
          newSince={creator.newSince}
          target={creator.target}
          projected={isProjecting(creator, page) ? creator.projected : null}
          aim={tierAimsOf(creator, page)[0]}
        />
      </Card>
      {isCurrent && (
        <Card title={t('charts.daily')} icon="bar-chart-outline">
          <DailyChart days={page.days} creator={creator} />
          {page.dayEndsAt && (
            <Notice
              tone="blue"
              icon="time-outline"
              message={t('imports.dayEnds', { time: format.timeOfDay(page.dayEndsAt) })}
            />
          )}
        </Card>
      )}
      <DayTable curves={page} creator={creator} />
    </>
  );
}

type Props = {
  creator: Creator;
  period: Period;
  page: Reading<CreatorPage>;
  parts: CreatorParts;
  onMonthChange: (month: Month) => void;
};

function PaceTab({ creator, period, page, parts, onMonthChange }: Props): ReactElement {
  // The figures are drawn first, and the charts and histories a moment later.
  const settled = useDeferredValue(true, false);
  const cards = settled &&
    page.data && { creator, page: page.data, isCurrent: period.month === monthOf(period.today) };
  return (
    <Columns
      main={
        <Column gap={space.lg}>
          <PaceCard
            creator={creator}
            period={period}
            curve={page.data?.curve}
            TargetSheet={parts.TargetSheet}
            onMonthChange={onMonthChange}
          />
          {cards && <ChartCards {...cards} />}
          {!page.data && <QueryState query={page} />}
        </Column>
      }
      side={
        <Column gap={space.lg}>
          <ActivityCard creator={creator} period={period} />
          {cards && <parts.SideCards {...cards} />}
        </Column>
      }
    />
  );
}

export function CreatorDetail(props: Props): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const tab = TABS.find((each) => each === params.tab) ?? 'pace';
  const { Chat, Notes } = props.parts;
  return (
    <>
      <Segmented<Tab>
        label={t('creators.detail.title')}
        value={tab}
        options={TABS.map((value) => ({ value, label: t(`creators.detail.tabs.${value}`) }))}
        onChange={(value) => router.setParams({ tab: value === 'pace' ? undefined : value })}
      />
      {tab === 'pace' && <PaceTab {...props} />}
      {tab === 'chat' && <Chat creatorId={props.creator.id} />}
      {tab === 'notes' && <Notes creatorId={props.creator.id} />}
    </>
  );
}
