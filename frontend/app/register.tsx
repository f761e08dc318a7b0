import { authApi } from '@agency/core/accounts/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { register } from '@/components/auth/endpoints';
import { EntryCard } from '@/components/auth/EntryCard';
import { EmailField, NewPasswordField } from '@/components/auth/fields';
import { Button, SaveButton, TextField, toast } from '@/components/ui';
import { useWrite } from '@/hooks/use-write';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useFormat } from '@/hooks/use-format';
import { signIn } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

export default function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const create = useWrite(register, { quiet: true });
  const hasLink = useAppSelector((state) => state.session.pendingLink !== null);
  const form = useSavingForm({
    schema: authApi.register.body,
    values: { displayName: '', email: '', password: '' },
    save: ({ body }) => create.run({ body: { ...body, locale: language } }),
    async onSaved(reply) {
      await signIn(reply);
      // The choice of role tells of it too, but a waiting link leads past that screen.
      if (reply.user.mailFailed && hasLink) {
        const action = { label: t('nav.profile'), onPress: () => router.push('/profile') };
        toast(t('auth.mailFailed'), { tone: 'red', action });
      }
    },
  });
  return (
    <EntryCard title={t('auth.register')}>
      <TextField label={t('auth.name')} autoComplete="name" {...form.text('displayName')} />
      <EmailField {...form.text('email')} />
      <NewPasswordField {...form.text('password')} returnKeyType="go" onSubmitEditing={form.submit} />
      <SaveButton form={form} label={t('auth.register')} guard={false} />
      <Button variant="text" label={t('auth.haveAccount')} onPress={() => router.dismissTo('/welcome')} />
    </EntryCard>
  );
}
