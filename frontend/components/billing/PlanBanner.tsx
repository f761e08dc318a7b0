import { READ_ONLY_DAYS } from '@agency/core/agency/subscription';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useOptionalAgency } from '@/hooks/use-agency';

export function PlanBanner(): ReactElement | null {
  const { t } = useTranslation();
  const place = useOptionalAgency();
  const onPlan = usePathname() === '/plan';
  if (!place) return null;
  const { agency, isOwner } = place;
  const action =
    isOwner && !onPlan ? { label: t('plan.open'), onPress: () => router.push('/plan') } : undefined;

  if (agency.readOnlyDaysLeft !== null) {
    const message = t('plan.banner.readOnly', { count: agency.readOnlyDaysLeft, days: READ_ONLY_DAYS });
    return <Banner tone="amber" icon="lock-closed-outline" message={message} action={action} />;
  }
  if (!action) return null;
  if (agency.mustChooseAgents) {
    return <Banner tone="amber" icon="people-outline" message={t('plan.banner.tooMany')} action={action} />;
  }
  if (agency.subscriptionState === 'grace') {
    return <Banner tone="amber" icon="card-outline" message={t('plan.banner.grace')} action={action} />;
  }
  return null;
}
