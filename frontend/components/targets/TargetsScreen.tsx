import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useMonth } from '@/hooks/use-month';
import { TargetsView } from './TargetsView';
import { useHeading } from './use-heading';
import { useTargetTable } from './use-target-table';

function OwnersTargets(): ReactElement {
  const { t } = useTranslation();
  const { month, setMonth } = useMonth();
  const plan = useTargetTable(month);
  const { heading, toolbar } = useHeading(month, setMonth);
  if (plan.data && plan.data.creators.length > 0) {
    return <TargetsView key={plan.data.month} plan={plan.data} onMonthChange={setMonth} />;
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
