import { authApi } from '@agency/core/accounts/api';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPassword } from '@/components/auth/endpoints';
import { EntryCard } from '@/components/auth/EntryCard';
import { NewPasswordField } from '@/components/auth/fields';
import { Button, Notice, SaveButton, toast } from '@/components/ui';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useSession } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { signOut } from '@/store/account';
import { leftToRight } from '@/utils/bidi';

/** Follows a magic link that left the account without a password. */
export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const change = useWrite(setPassword, { quiet: true });
  const form = useSavingForm({
    schema: authApi.setPassword.body,
    values: { password: '' },
    save: ({ body }) => change.run({ body }),
    onSaved() {
      toast(t('common.saved'));
      router.replace('/');
    },
  });
  // Without a link's session, the current password is needed.
  if (form.failure?.code === 'wrong_password') return <Redirect href="/settings/password" />;
  return (
    <EntryCard title={t('auth.choosePassword')} subtitle={leftToRight(user?.email ?? '')}>
      {user?.passwordDropped && (
        <Notice icon="shield-checkmark-outline" message={t('auth.passwordDropped')} />
      )}
      <NewPasswordField {...form.text('password')} returnKeyType="go" onSubmitEditing={form.submit} />
      <SaveButton form={form} guard={false} />
      <Button variant="text" label={t('common.signOut')} onPress={signOut} />
    </EntryCard>
  );
}
