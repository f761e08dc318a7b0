import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAgency } from '@/hooks/use-agency';
import { ManagerMatches } from './ManagerMatches';
import { UnassignedQueue } from './UnassignedQueue';

export default function AssignScreen(): ReactElement {
  const { tab, to } = useLocalSearchParams<{ tab?: string; to?: string }>();
  if (!useAgency().isOwner) return <Redirect href="/creators" />;
  return tab === 'managers' ? <ManagerMatches /> : <UnassignedQueue to={to} />;
}
