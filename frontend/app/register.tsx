import { api } from '@agency/core/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryCard } from '@/components/auth/EntryCard';
import { EmailField, NewPasswordField } from '@/components/auth/fields';
import { Button, FailureNotice, TextField } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { signIn } from '@/services/session';

export default function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const register = useAction('register', { quiet: true, refetch: false });
  const form = useForm(api.register.body, { displayName: '', email: '', password: '' });
  const submit = form.submit(async (body) => {
    const outcome = await register.run({ body: { ...body, locale: language } });
    if (outcome.ok) await signIn(outcome.data);
  });
  return (
    <EntryCard title={t('auth.register')}>
      <TextField label={t('auth.name')} autoComplete="name" {...form.text('displayName')} />
      <EmailField {...form.text('email')} />
      <NewPasswordField {...form.text('password')} returnKeyType="go" onSubmitEditing={submit} />
      <FailureNotice error={register.error} />
      <Button label={t('auth.register')} loading={register.pending} onPress={submit} />
      <Button variant="text" label={t('auth.haveAccount')} onPress={() => router.dismissTo('/welcome')} />
    </EntryCard>
  );
}
