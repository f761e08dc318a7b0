import { api } from '@agency/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useEditForm } from '@/hooks/use-edit-form';
import { useSession } from '@/hooks/use-session';
import { storeAccount } from '@/services/session';
import { SettingsForm } from './SettingsForm';

export default function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm(api.updateProfile.body, { displayName: useSession().user?.displayName ?? '' });
  const update = useAction('updateProfile', { quiet: true });
  const save = form.submit(async (body) => {
    const saved = await update.run({ body });
    if (!saved.ok) return;
    storeAccount(saved.data);
    form.reset({ displayName: saved.data.user.displayName });
    toast(t('common.saved'));
  });

  return (
    <SettingsForm
      title={t('nav.profile')}
      dirty={form.dirty}
      pending={update.pending}
      error={update.error}
      onSave={save}
    >
      <TextField
        label={t('auth.name')}
        autoComplete="name"
        onSubmitEditing={save}
        {...form.text('displayName')}
      />
    </SettingsForm>
  );
}
