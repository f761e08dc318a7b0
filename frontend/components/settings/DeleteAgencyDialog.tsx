import { confirmsName } from '@agency/core/deletion/confirmation';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSubscription } from '@/components/billing/endpoints';
import { LinkButton } from '@/components/billing/LinkButton';
import { ConfirmDialog, FailureNotice, Notice, TextField } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { STORE_PAGES } from '@/components/billing/open-billing';
import { refreshAccount } from '@/store/account';
import { isolate } from '@/utils/bidi';
import { deleteAgency } from './endpoints';

type DeleteAgencyDialogProps = { name: string; onClose: () => void };

export function DeleteAgencyDialog({ name, onClose }: DeleteAgencyDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const source = useRead(getSubscription).data?.source;
  const seller = source && STORE_PAGES[source];
  const deletion = useWrite(deleteAgency, { quiet: true });
  const confirmed = confirmsName(typed, name);

  async function remove(): Promise<void> {
    setTried(true);
    if (!confirmed || !(await deletion.run({ body: { name } })).ok) return;
    onClose();
    await refreshAccount();
    router.replace('/');
  }

  return (
    <ConfirmDialog
      danger
      title={t('deletion.agency')}
      message={t('deletion.agencyHelp')}
      confirmLabel={t('common.delete')}
      loading={deletion.pending}
      onConfirm={remove}
      onClose={onClose}
    >
      <Notice tone="amber" message={t('deletion.billingContinues')} />
      {seller && <LinkButton label={t('plan.manage', { store: seller.name })} url={seller.manageUrl} />}
      <TextField
        label={t('deletion.typeName', { name: isolate(name) })}
        value={typed}
        onChangeText={setTyped}
        error={tried && !confirmed ? t('errors.name_mismatch') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FailureNotice error={deletion.error} />
    </ConfirmDialog>
  );
}
