import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, toast } from '@/components/ui';
import { useSession } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { refreshAccount } from '@/store/account';
import { resendConfirmation } from './endpoints';

export function ResendButton(): ReactElement {
  const { t } = useTranslation();
  const resend = useWrite(resendConfirmation);

  async function send(): Promise<void> {
    if ((await resend.run()).ok) toast(t('auth.resent'));
    await refreshAccount();
  }

  return (
    <Button
      variant="outlined"
      icon="mail-outline"
      label={t('auth.resend')}
      loading={resend.pending}
      onPress={send}
    />
  );
}

export function UnconfirmedNotice(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <>
      <Notice tone="amber" message={t(user?.mailFailed ? 'auth.mailFailed' : 'auth.unconfirmed')} />
      <ResendButton />
    </>
  );
}
