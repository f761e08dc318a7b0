import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import { ManagerMatches } from './ManagerMatches';
import { UnassignedQueue } from './UnassignedQueue';

export default function AssignScreen(): ReactElement {
  const { t } = useTranslation();
  const { tab, to } = useLocalSearchParams<{ tab?: string; to?: string }>();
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
  return shown === 'managers' ? <ManagerMatches tabs={tabs} /> : <UnassignedQueue tabs={tabs} to={to} />;
}
