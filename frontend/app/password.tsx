import { api } from '@agency/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { NewPasswordField } from '@/components/auth/fields';
import { Button, FailureNotice, Notice, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useSession } from '@/hooks/use-session';
import { signOut, storeAccount } from '@/services/session';
import { leftToRight } from '@/utils/bidi';

/** Follows a magic link, which stands in for the current password. */
export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const save = useAction('setPassword', { quiet: true, refetch: false });
  const form = useForm(api.setPassword.body, { password: '' });
  const submit = form.submit(async (body) => {
    const outcome = await save.run({ body });
    if (!outcome.ok) return;
    storeAccount(outcome.data);
    toast(t('common.saved'));
    router.replace('/');
  });
  return (
    <EntryCard title={t('auth.choosePassword')} subtitle={leftToRight(user?.email ?? '')}>
      <NewPasswordField {...form.text('password')} returnKeyType="go" onSubmitEditing={submit} />
      {save.error?.code === 'wrong_password' ? (
        <Notice tone="red" message={t('errors.invalid_link')} />
      ) : (
        <FailureNotice error={save.error} />
      )}
      <Button label={t('common.save')} loading={save.pending} onPress={submit} />
      <Button variant="text" label={t('common.signOut')} onPress={signOut} />
    </EntryCard>
  );
}
