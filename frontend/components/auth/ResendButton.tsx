import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';

export function ResendButton(): ReactElement {
  const { t } = useTranslation();
  const resend = useAction('resendConfirmation', { refetch: false });

  async function send(): Promise<void> {
    if ((await resend.run()).ok) toast(t('auth.resent'));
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
