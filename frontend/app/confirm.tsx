import type { MailedLink } from '@agency/core/accounts/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmEmail } from '@/components/auth/endpoints';
import { EntryCard } from '@/components/auth/EntryCard';
import { ResendButton } from '@/components/auth/ResendButton';
import { useMailedLink } from '@/components/auth/use-mailed-link';
import { Button, FailureNotice, Loaded, Notice } from '@/components/ui';
import { useSession } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { signOut } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { linkRemembered } from '@/store/session';
import { leftToRight } from '@/utils/bidi';

export default function ConfirmScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { token, link } = useMailedLink();
  const confirm = useWrite(confirmEmail, { quiet: true });
  const [confirmed, setConfirmed] = useState(false);
  const own = leftToRight(user?.email ?? '');

  function switchAccount(): void {
    void signOut();
    dispatch(linkRemembered(`/confirm#token=${token}`));
  }

  function offer(found: MailedLink | null): ReactElement {
    if (found === null || confirm.error?.code === 'invalid_link') {
      return (
        <>
          <Notice tone="red" message={t('errors.invalid_link')} />
          {!user?.emailConfirmed && <ResendButton />}
        </>
      );
    }
    if (found.email !== user?.email) {
      return (
        <>
          <Notice tone="amber" message={t('auth.othersLink', { email: leftToRight(found.email), own })} />
          <Button label={t('auth.switchAccount')} onPress={switchAccount} />
        </>
      );
    }
    return (
      <>
        <FailureNotice error={confirm.error} />
        <Button
          label={t('common.confirm')}
          loading={confirm.pending}
          onPress={async () => (await confirm.run({ body: { token } })).ok && setConfirmed(true)}
        />
      </>
    );
  }

  return (
    <EntryCard title={t('auth.confirmTitle')} subtitle={link.data?.email === user?.email ? own : undefined}>
      {confirmed ? (
        <Notice tone="green" message={t('auth.confirmed')} />
      ) : (
        <Loaded query={link}>{offer}</Loaded>
      )}
      <Button
        variant={confirmed ? 'filled' : 'text'}
        label={t(confirmed ? 'common.continue' : 'states.goHome')}
        onPress={() => router.replace('/')}
      />
    </EntryCard>
  );
}
