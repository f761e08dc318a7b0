import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { PlanSummary } from './PlanSummary';
import { SubscribePanel } from './SubscribePanel';

type Props = { above: ReactNode; whileLocked: ReactNode };

export function PlanScreen({ above, whileLocked }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner } = useAgency();
  const locked = agency.subscriptionState === 'locked';
  if (!isOwner && !locked) return <Redirect href="/" />;

  return (
    <Screen narrow title={t('nav.plan')} subtitle={agency.name} back="/profile">
      {above}
      <PlanSummary />
      {isOwner && (
        <Card title={t('plan.offer')} icon="people-outline">
          <SubscribePanel />
        </Card>
      )}
      {locked && whileLocked}
    </Screen>
  );
}
