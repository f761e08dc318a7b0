import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { AccountActions } from '@/components/settings/AccountActions';
import { ChooseAgents } from '@/components/team/ChooseAgents';
import { Card, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { PlanSummary } from './PlanSummary';
import { SubscribePanel } from './SubscribePanel';

export default function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner } = useAgency();
  const locked = agency.subscriptionState === 'locked';
  if (!isOwner && !locked) return <Redirect href="/" />;

  return (
    <Screen narrow title={t('nav.plan')} subtitle={agency.name} back="/profile">
      <ChooseAgents />
      <PlanSummary />
      {isOwner && (
        <Card title={t('plan.offer')} icon="people-outline">
          <SubscribePanel />
        </Card>
      )}
      {locked && <UnsentCard />}
      {locked && <AccountActions />}
    </Screen>
  );
}
