import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listAgents } from '@/components/members/endpoints';
import { Notice } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';

/** Offers the owner the moves that were made in the portal, if there are any. */
export function DifferencesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isOwner } = useAgency();
  const count = useRead(listAgents, { query: {} }, { skip: !isOwner }).data?.differing;
  if (!count) return null;
  return (
    <Notice
      icon="git-compare-outline"
      message={t('differences.notice', { count })}
      action={{ label: t('team.review'), onPress: () => router.push('/assign?tab=differences') }}
    />
  );
}
