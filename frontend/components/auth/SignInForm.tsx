import { api } from '@agency/core/api';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { Button, Row, FailureNotice, Notice, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useForm } from '@/hooks/use-form';
import { useFormat } from '@/hooks/use-format';
import { signIn } from '@/services/session';
import { leftToRight } from '@/utils/bidi';
import { OrRule } from './EntryCard';
import { EmailField, PasswordField } from './fields';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const login = useAction('login', { quiet: true, refetch: false });
  const magic = useAction('sendMagicLink', { quiet: true, refetch: false });
  const [mode, setMode] = useState<'password' | 'link' | 'forgot'>('password');
  const [sentTo, setSentTo] = useState<string>();
  const password = useRef<TextInput>(null);
  const form = useForm(mode === 'password' ? api.login.body : api.sendMagicLink.body, {
    email: '',
    password: '',
  });

  const submit = form.submit(async (body) => {
    if ('password' in body) {
      const outcome = await login.run({ body });
      if (outcome.ok) await signIn(outcome.data);
    } else {
      const outcome = await magic.run({ body: { email: body.email, locale: language } });
      setSentTo(outcome.ok ? body.email : undefined);
    }
  });

  if (mode !== 'password') {
    return (
      <>
        <Text>{t(mode === 'forgot' ? 'auth.forgotHelp' : 'auth.linkHelp')}</Text>
        <EmailField autoFocus {...form.text('email')} returnKeyType="send" onSubmitEditing={submit} />
        <FailureNotice error={magic.error} />
        {sentTo && (
          <Notice
            tone="green"
            icon="mail-outline"
            message={t('auth.linkSent', { email: leftToRight(sentTo) })}
          />
        )}
        <Button label={t('auth.sendLink')} loading={magic.pending} onPress={submit} />
        <Button variant="text" label={t('auth.usePassword')} onPress={() => setMode('password')} />
      </>
    );
  }

  return (
    <>
      <EmailField
        {...form.text('email')}
        returnKeyType="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField ref={password} {...form.text('password')} returnKeyType="go" onSubmitEditing={submit} />
      <FailureNotice error={login.error} />
      <Button label={t('auth.signIn')} loading={login.pending} onPress={submit} />
      <Row wrap gap={0} style={styles.links}>
        <Button variant="text" label={t('auth.useLink')} onPress={() => setMode('link')} />
        <Button variant="text" label={t('auth.forgot')} onPress={() => setMode('forgot')} />
      </Row>
      <OrRule />
      <Button variant="outlined" label={t('auth.register')} onPress={() => router.push('/register')} />
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', marginVertical: -space.xs } });
