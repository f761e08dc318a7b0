import { startsWithPortal } from '@agency/core/team/portal-matches';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { Differences } from './Differences';
import { listManagers } from './endpoints';
import { PortalMatches } from './PortalMatches';
import { UnassignedQueue } from './UnassignedQueue';

export default function AssignScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string; to?: string }>();
  const { isOwner } = useAgency();
  const names = useRead(listManagers, undefined, { skip: !isOwner || params.tab !== undefined });
  // Decided once, so that the tab does not change under the owner when they confirm their matches.
  const [opening, setOpening] = useState<string>();
  if (opening === undefined && !names.loading && !names.fetching) {
    setOpening(names.data && startsWithPortal(names.data) ? 'managers' : 'queue');
  }
  const tab = params.tab ?? opening;

  if (!isOwner) return <Redirect href="/creators" />;
  if (tab === 'differences') return <Differences />;
  if (tab === 'managers') return <PortalMatches />;
  if (tab !== undefined) return <UnassignedQueue to={params.to} />;
  return (
    <Screen narrow title={t('assign.title')} back="/team">
      <Spinner />
    </Screen>
  );
}
