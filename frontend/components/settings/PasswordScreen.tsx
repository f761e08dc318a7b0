import { api } from '@agency/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, PasswordField } from '@/components/auth/fields';
import { toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { storeAccount } from '@/services/session';
import { SettingsForm } from './SettingsForm';

const EMPTY = { currentPassword: '', password: '' };

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm(api.setPassword.body, EMPTY);
  const change = useAction('setPassword', { quiet: true });
  const save = form.submit(async (body) => {
    const saved = await change.run({ body });
    if (saved.ok) {
      storeAccount(saved.data);
      form.reset(EMPTY);
      toast(t('settings.passwordChanged'));
    } else if (saved.error.code === 'wrong_password') {
      form.setError('currentPassword', t('errors.wrong_password'));
      change.reset();
    }
  });

  return (
    <SettingsForm
      title={t('settings.changePassword')}
      dirty={form.dirty}
      pending={change.pending}
      error={change.error}
      onSave={save}
    >
      <PasswordField label={t('settings.currentPassword')} {...form.text('currentPassword')} />
      <NewPasswordField label={t('settings.newPassword')} onSubmitEditing={save} {...form.text('password')} />
    </SettingsForm>
  );
}
