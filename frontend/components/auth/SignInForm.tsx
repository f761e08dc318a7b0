import { authApi } from '@agency/core/accounts/api';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Button, Row, Notice, SaveButton, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useFormat } from '@/hooks/use-format';
import { signIn } from '@/store/account';
import { leftToRight } from '@/utils/bidi';
import { login, sendMagicLink } from './endpoints';
import { OrRule } from './EntryCard';
import { EmailField, PasswordField } from './fields';

type Purpose = 'magic' | 'reset';

type LinkFormProps = { purpose: Purpose; email: string; onBack: (email: string) => void };

function LinkForm({ purpose, email, onBack }: LinkFormProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const send = useWrite(sendMagicLink, { quiet: true });
  const [sentTo, setSentTo] = useState<string>();
  const form = useSavingForm({
    schema: authApi.sendMagicLink.body,
    values: { email },
    async save({ body }) {
      const outcome = await send.run({ body: { ...body, locale: language, purpose } });
      setSentTo(outcome.ok ? body.email : undefined);
      return outcome;
    },
  });
  return (
    <>
      <Text>{t(purpose === 'reset' ? 'auth.forgotHelp' : 'auth.linkHelp')}</Text>
      <EmailField autoFocus {...form.text('email')} returnKeyType="send" onSubmitEditing={form.submit} />
      {sentTo && (
        <Notice
          tone="green"
          icon="mail-outline"
          message={t('auth.linkSent', { email: leftToRight(sentTo) })}
        />
      )}
      <SaveButton form={form} label={t('auth.sendLink')} guard={false} />
      <Button variant="text" label={t('auth.usePassword')} onPress={() => onBack(form.values.email)} />
    </>
  );
}

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const send = useWrite(login, { quiet: true });
  const [purpose, setPurpose] = useState<Purpose>();
  const password = useRef<TextInput>(null);
  const form = useSavingForm({
    schema: authApi.login.body,
    values: { email: '', password: '' },
    save: ({ body }) => send.run({ body }),
    onSaved: signIn,
  });

  function backToPassword(email: string): void {
    form.set('email', email);
    setPurpose(undefined);
  }

  if (purpose) return <LinkForm purpose={purpose} email={form.values.email} onBack={backToPassword} />;
  return (
    <>
      <EmailField
        {...form.text('email')}
        returnKeyType="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.text('password')}
        ref={(input) => form.text('password').ref((password.current = input))}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label={t('auth.signIn')} guard={false} />
      <Row wrap gap={0} style={styles.links}>
        <Button variant="text" label={t('auth.useLink')} onPress={() => setPurpose('magic')} />
        <Button variant="text" label={t('auth.forgot')} onPress={() => setPurpose('reset')} />
      </Row>
      <OrRule />
      <Button variant="outlined" label={t('auth.register')} onPress={() => router.push('/register')} />
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', marginVertical: -space.xs } });
