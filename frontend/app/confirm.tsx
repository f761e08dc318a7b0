import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { ResendButton } from '@/components/auth/ResendButton';
import { useLinkToken } from '@/components/auth/use-link-token';
import { Button, FailureNotice, Notice } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useSession } from '@/hooks/use-session';
import { storeAccount } from '@/services/session';
import { leftToRight } from '@/utils/bidi';

export default function ConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const token = useLinkToken();
  const confirm = useAction('confirmEmail', { quiet: true, refetch: false });

  async function submit(): Promise<void> {
    const outcome = await confirm.run({ body: { token: token ?? '' } });
    if (outcome.ok) storeAccount(outcome.data);
  }

  return (
    <EntryCard title={t('auth.confirmTitle')} subtitle={leftToRight(user?.email ?? '')}>
      {user?.emailConfirmed ? (
        <Notice tone="green" message={t('auth.confirmed')} />
      ) : (
        <>
          <FailureNotice error={confirm.error} />
          {token === null || confirm.error?.code === 'invalid_link' ? (
            <ResendButton />
          ) : (
            <Button label={t('common.confirm')} loading={confirm.pending} onPress={submit} />
          )}
        </>
      )}
      <Button
        variant={user?.emailConfirmed ? 'filled' : 'text'}
        label={t('common.continue')}
        onPress={() => router.replace('/')}
      />
    </EntryCard>
  );
}
