import { authApi, type MailedLink, type SignedIn } from '@agency/core/accounts/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, Notice, SaveButton, Text } from '@/components/ui';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useSession } from '@/hooks/use-session';
import { useWrite } from '@/hooks/use-write';
import { signIn } from '@/store/account';
import { leftToRight } from '@/utils/bidi';
import { startOver } from '@/utils/start-over';
import { exchangeMagicLink } from './endpoints';
import { EntryCard } from './EntryCard';
import { NewPasswordField } from './fields';

async function enter(reply: SignedIn): Promise<void> {
  await signIn(reply);
  startOver('/');
}

function ResetForm({ token }: { token: string }): ReactElement {
  const exchange = useWrite(exchangeMagicLink, { quiet: true });
  const form = useSavingForm({
    schema: authApi.setPassword.body,
    values: { password: '' },
    save: ({ body: { password } }) => exchange.run({ body: { token, password } }),
    onSaved: enter,
  });
  return (
    <>
      <NewPasswordField {...form.text('password')} returnKeyType="go" onSubmitEditing={form.submit} />
      <SaveButton form={form} guard={false} />
    </>
  );
}

type Props = { token: string; link: MailedLink };

/** It waits for a press, so that a mail scanner that opens the link does not use it up. */
export function LinkSignIn({ token, link }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const exchange = useWrite(exchangeMagicLink, { quiet: true });
  const [resetting, setResetting] = useState(link.purpose === 'reset');
  const [agreed, setAgreed] = useState(false);
  const email = leftToRight(link.email);
  const leave = (): void => router.replace('/');

  async function signInWithLink(): Promise<void> {
    const outcome = await exchange.run({ body: { token } });
    if (outcome.ok) await enter(outcome.data);
  }

  if (user && user.email !== link.email && !agreed) {
    return (
      <EntryCard title={t('auth.switchTitle')}>
        <Notice tone="amber" message={t('auth.othersLink', { email, own: leftToRight(user.email) })} />
        <FailureNotice error={exchange.error} />
        <Button
          label={t('auth.switchAccount')}
          loading={exchange.pending}
          onPress={resetting || !link.hasAccount ? () => setAgreed(true) : signInWithLink}
        />
        <Button variant="outlined" label={t('auth.stay')} onPress={leave} />
      </EntryCard>
    );
  }
  if (resetting) {
    return (
      <EntryCard title={t('auth.choosePassword')} subtitle={email}>
        <ResetForm token={token} />
        <Button variant="text" label={t('common.cancel')} onPress={leave} />
      </EntryCard>
    );
  }
  return (
    <EntryCard title={t(link.hasAccount ? 'auth.signIn' : 'auth.register')} subtitle={email}>
      {!link.hasAccount && <Text align="center">{t('auth.noAccountYet')}</Text>}
      <FailureNotice error={exchange.error} />
      <Button
        label={t(link.hasAccount ? 'common.continue' : 'auth.register')}
        loading={exchange.pending}
        onPress={signInWithLink}
      />
      <Button
        variant="outlined"
        label={t(link.hasAccount ? 'auth.choosePassword' : 'common.cancel')}
        disabled={exchange.pending}
        onPress={link.hasAccount ? () => setResetting(true) : leave}
      />
    </EntryCard>
  );
}
