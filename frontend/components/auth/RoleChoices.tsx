import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useSession } from '@/hooks/use-session';

export function RoleChoices(): ReactElement {
  const { t } = useTranslation();
  const { membership } = useSession();
  return (
    <>
      <ListRow
        icon="business-outline"
        title={t('role.create')}
        subtitle={t('role.createHelp')}
        onPress={() => router.push(membership ? '/setup?new=1' : '/setup')}
      />
      <ListRow
        icon="key-outline"
        title={t('role.join')}
        subtitle={t('role.joinHelp')}
        onPress={() => router.push('/join')}
      />
    </>
  );
}
