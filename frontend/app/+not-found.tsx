import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, EmptyState } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen narrow title={t('states.notFound')} back="/">
      <EmptyState
        icon="compass-outline"
        title={t('states.noSuchPage')}
        action={{ label: t('states.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
