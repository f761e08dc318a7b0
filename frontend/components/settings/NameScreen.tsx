import { authApi } from '@agency/core/accounts/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '@/components/auth/endpoints';
import { TextField, toast } from '@/components/ui';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useSession } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { SettingsForm } from './SettingsForm';

export default function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const update = useWrite(updateProfile, { quiet: true });
  const form = useSavingForm({
    schema: authApi.updateProfile.body,
    values: { displayName: user?.displayName ?? '' },
    save: ({ edits }) => update.run({ body: edits }),
    onSaved: () => toast(t('common.saved')),
  });

  return (
    <SettingsForm title={t('nav.profile')} form={form}>
      <TextField
        label={t('auth.name')}
        autoComplete="name"
        onSubmitEditing={form.submit}
        {...form.text('displayName')}
      />
    </SettingsForm>
  );
}
