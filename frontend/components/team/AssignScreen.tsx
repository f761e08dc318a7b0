import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { ManagerMatches } from './ManagerMatches';
import { UnassignedQueue } from './UnassignedQueue';

export default function AssignScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab, to } = useLocalSearchParams<{ tab?: string; to?: string }>();
  if (!useAgency().isOwner) return <Redirect href="/creators" />;
  const shown = tab === 'managers' ? tab : 'queue';
  const tabs = (
    <Segmented
      label={t('assign.title')}
      value={shown}
      onChange={(next) => router.setParams({ tab: next })}
      options={[
        { value: 'queue', label: t('figures.unassigned') },
        { value: 'managers', label: t('managers.title') },
      ]}
    />
  );
  const frame = { title: t('assign.title'), back: '/team', narrow: true } as const;
  return shown === 'managers' ? (
    <ManagerMatches frame={frame} tabs={tabs} />
  ) : (
    <UnassignedQueue frame={frame} tabs={tabs} to={to} />
  );
}
