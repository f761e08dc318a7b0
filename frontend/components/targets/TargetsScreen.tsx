import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthPicker } from '@/components/creators/MonthPicker';
import { ReportButton } from '@/components/reports/ReportButton';
import { EmptyState, IconButton, QueryState, Row, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useMonthParam } from '@/hooks/use-roster-query';
import { PlanView } from './PlanView';
import { usePlan } from './use-plan';

function OwnersTargets(): ReactElement {
  const { t } = useTranslation();
  const { today } = useAgency().agency;
  const { month, setMonth } = useMonthParam(today);
  const { twoColumns } = useLayout();
  const plan = usePlan(month);
  const monthTools = (
    <Row spread wrap>
      <MonthPicker ahead month={month} today={today} onChange={setMonth} />
      <ReportButton month={month} />
    </Row>
  );
  const toolbar = twoColumns ? null : monthTools;
  const heading = {
    title: t('targets.title'),
    back: '/creators',
    actions: (
      <>
        {twoColumns && monthTools}
        <IconButton
          icon="settings-outline"
          label={t('targets.settings')}
          onPress={() => router.push('/settings/tiers')}
        />
      </>
    ),
  } as const;
  if (plan.data && plan.data.creators.length > 0) {
    return <PlanView key={plan.data.month} plan={plan.data} heading={heading} toolbar={toolbar} />;
  }
  return (
    <Screen {...heading}>
      {toolbar}
      {plan.data ? (
        <EmptyState
          icon="flag-outline"
          title={t('targets.empty')}
          help={t('targets.emptyHelp')}
          action={{ label: t('nav.import'), onPress: () => router.push('/import') }}
        />
      ) : (
        <QueryState query={plan} />
      )}
    </Screen>
  );
}

export default function TargetsScreen(): ReactElement {
  return useAgency().isOwner ? <OwnersTargets /> : <Redirect href="/creators" />;
}
