import { addMonths, dayOfMonth, monthOf } from '@agency/core/calendar/dates';
import { awaitsFinalFigures, reachedShare } from '@agency/core/pace/display';
import { attainmentOf, GROUP_DECIMALS } from '@agency/core/pace/totals';
import type { MonthResult } from '@agency/core/reports/api';
import { TARGET_MEASURES } from '@agency/core/targets/measures';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalHeadline } from '@/components/goals/GoalHeadline';
import { GroupHeadline } from '@/components/pace/GroupHeadline';
import { Button, ListRow, Properties, PropertyRow, Sheet, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { getMonthResult } from './endpoints';
import { ReportButton } from './ReportButton';

const SHOWN_THROUGH_DAY = 5;

function ResultSheet({
  result,
  title,
  onClose,
}: {
  result: MonthResult;
  title: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOwner } = useAgency();
  const { month, goal, tally } = result;

  function open(pathname: '/overview' | '/team' | '/bonus'): void {
    onClose();
    router.navigate({ pathname, params: { month } });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('reports.ended.see')} onPress={() => open('/overview')} />}
    >
      {goal === null ? (
        <GroupHeadline summary={result} period={result} />
      ) : (
        <GoalHeadline goal={goal} summary={result} period={result} />
      )}
      {awaitsFinalFigures(result, result) && <Text variant="caption">{t('reports.ended.awaitingHelp')}</Text>}
      <Properties>
        {TARGET_MEASURES.filter((measure) => tally[measure].of > 0).map((measure) => (
          <PropertyRow
            key={measure}
            label={t(`reports.ended.reached.${measure}`)}
            value={t('reports.ended.share', {
              part: format.number(tally[measure].reached),
              all: format.number(tally[measure].of),
            })}
          />
        ))}
        <PropertyRow label={t('reports.ended.rankUps')} value={format.number(tally.rankUps)} />
      </Properties>
      <ReportButton month={month} />
      <Button
        compact
        variant="outlined"
        label={t(isOwner ? 'reports.ended.bonuses' : 'nav.bonus')}
        onPress={() => open(isOwner ? '/team' : '/bonus')}
      />
    </Sheet>
  );
}

/** How last month ended, during the first days of this one. */
export function LastMonthCard(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useAgency().agency;
  const [open, setOpen] = useState(false);
  const month = addMonths(monthOf(today), -1);
  const result = useRead(
    getMonthResult,
    { query: { month } },
    { skip: dayOfMonth(today) > SHOWN_THROUGH_DAY },
  ).data;
  if (!result || result.totals.diamonds === null) return null;

  const { totals, goal } = result;
  const share =
    goal === null
      ? attainmentOf(totals)
      : reachedShare({ diamonds: totals.diamonds, target: goal }, GROUP_DECIMALS);
  const title = t('reports.ended.title', { month: format.month(month) });
  const facts = [
    t('reports.ended.diamonds', { count: result.totals.diamonds }),
    share !== null &&
      t(goal === null ? 'reports.ended.ofTarget' : 'reports.ended.ofGoal', {
        percent: format.percent(share, GROUP_DECIMALS),
      }),
    awaitsFinalFigures(result, result) && t('pace.awaiting'),
  ];
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={title}
        subtitle={facts.filter(Boolean).join(' · ')}
        onPress={() => setOpen(true)}
      />
      {open && <ResultSheet result={result} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}
