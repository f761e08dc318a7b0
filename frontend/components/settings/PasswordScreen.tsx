import { authApi } from '@agency/core/accounts/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPassword } from '@/components/auth/endpoints';
import { NewPasswordField, PasswordField } from '@/components/auth/fields';
import { toast } from '@/components/ui';
import { useSavingForm, type SavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { SettingsForm } from './SettingsForm';

const EMPTY = { currentPassword: '', password: '' };

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const change = useWrite(setPassword, { quiet: true });
  const form: SavingForm<typeof EMPTY> = useSavingForm({
    schema: authApi.setPassword.body,
    values: EMPTY,
    async save({ body }) {
      const outcome = await change.run({ body });
      if (!outcome.ok && outcome.error.code === 'wrong_password')
        form.setError('currentPassword', t('errors.wrong_password'));
      return outcome;
    },
    onSaved() {
      form.revert();
      toast(t('settings.passwordChanged'));
    },
  });
  const failure = form.failure?.code === 'wrong_password' ? undefined : form.failure;

  return (
    <SettingsForm title={t('settings.changePassword')} form={{ ...form, failure }}>
      <PasswordField label={t('settings.currentPassword')} {...form.text('currentPassword')} />
      <NewPasswordField
        label={t('settings.newPassword')}
        onSubmitEditing={form.submit}
        {...form.text('password')}
      />
    </SettingsForm>
  );
}
