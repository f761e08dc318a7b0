import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, FailureNotice, Notice, Sheet, Text, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { useSession } from '@/hooks/use-session';
import { forgetUser, signOut } from '@/store/account';
import { deleteAccount } from './endpoints';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { user, memberships } = useSession();
  const ownsAgency = memberships.some(({ role }) => role === 'owner');
  const deletion = useWrite(deleteAccount, { quiet: true });
  const close = (): void => setAsking(false);

  async function remove(): Promise<void> {
    if (!user || !(await deletion.run()).ok) return;
    close();
    await forgetUser(user.id);
    await signOut();
    toast(t('deletion.accountDone'));
  }

  return (
    <>
      <Button
        variant="text"
        icon="person-remove-outline"
        label={t('deletion.account')}
        onPress={() => setAsking(true)}
      />
      {asking && ownsAgency && (
        <Sheet title={t('deletion.account')} onClose={close}>
          <Text>{t('errors.owns_agency')}</Text>
          <Notice tone="amber" message={t('deletion.billingContinues')} />
        </Sheet>
      )}
      {asking && !ownsAgency && (
        <ConfirmDialog
          danger
          title={t('deletion.account')}
          message={t('deletion.accountHelp')}
          confirmLabel={t('common.delete')}
          loading={deletion.pending}
          onConfirm={remove}
          onClose={close}
        >
          <FailureNotice error={deletion.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
