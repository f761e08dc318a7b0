import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { UnconfirmedNotice } from '@/components/auth/ResendButton';
import { RoleChoices } from '@/components/auth/RoleChoices';
import { UnsentCard } from '@/components/outbox/UnsentCard';
import { StartOver } from '@/components/shell/StartOver';
import { Button } from '@/components/ui';
import { useSession } from '@/hooks/use-session';

export default function RoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, membership } = useSession();
  if (membership) return <StartOver href="/" />;
  return (
    <EntryCard title={t('role.title')} below={<UnsentCard />}>
      {user?.mailFailed && <UnconfirmedNotice />}
      <RoleChoices />
      <Button
        variant="text"
        icon="person-circle-outline"
        label={t('nav.profile')}
        onPress={() => router.push('/profile')}
      />
    </EntryCard>
  );
}
