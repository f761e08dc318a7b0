import { authApi } from '@agency/core/accounts/api';
import { router } from 'expo-router';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import type { z } from 'zod';
import { Button, FailureNotice, Notice, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { checkFields } from '@/hooks/field-errors';
import { useFormat } from '@/hooks/use-format';
import { signIn } from '@/store/account';
import { leftToRight } from '@/utils/bidi';
import { login, sendMagicLink } from './endpoints';
import { OrRule } from './EntryCard';
import { EmailField, PasswordField } from './fields';

/** In the first download, and with nothing stored to edit, so it does without `useSavingForm` and its library. */
export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const entry = useWrite(login, { quiet: true });
  const link = useWrite(sendMagicLink, { quiet: true });
  const [purpose, setPurpose] = useState<'magic' | 'reset'>();
  const [values, setValues] = useState({ email: '', password: '' });
  const [errors, setErrors] = useState<Partial<Record<string, { message: string }>>>({});
  const [sentTo, setSentTo] = useState<string>();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);

  function text(name: keyof typeof values): ComponentProps<typeof EmailField> {
    return {
      value: values[name],
      error: errors[name]?.message,
      onChangeText(typed) {
        setValues((others) => ({ ...others, [name]: typed }));
        setErrors((others) => ({ ...others, [name]: undefined }));
      },
    };
  }

  function checked<Schema extends z.ZodType>(schema: Schema): z.output<Schema> | undefined {
    const found = checkFields(t, schema, values, values);
    setErrors(found.errors);
    if (!found.body) (found.errors.email ? email : password).current?.focus();
    return found.body;
  }

  async function enter(): Promise<void> {
    const body = checked(authApi.login.body);
    if (!body || entry.pending) return;
    const outcome = await entry.run({ body });
    if (outcome.ok) await signIn(outcome.data);
  }

  async function sendLink(): Promise<void> {
    const body = checked(authApi.sendMagicLink.body);
    if (!body || link.pending) return;
    const outcome = await link.run({ body: { ...body, locale: language, purpose } });
    setSentTo(outcome.ok ? body.email : undefined);
  }

  if (purpose) {
    return (
      <>
        <Text>{t(purpose === 'reset' ? 'auth.forgotHelp' : 'auth.linkHelp')}</Text>
        <EmailField
          autoFocus
          {...text('email')}
          ref={email}
          returnKeyType="send"
          onSubmitEditing={sendLink}
        />
        <FailureNotice error={link.error} />
        {sentTo && (
          <Notice
            tone="green"
            icon="mail-outline"
            message={t('auth.linkSent', { email: leftToRight(sentTo) })}
          />
        )}
        <Button label={t('auth.sendLink')} loading={link.pending} onPress={sendLink} />
        <Button variant="text" label={t('auth.usePassword')} onPress={() => setPurpose(undefined)} />
      </>
    );
  }

  return (
    <>
      <EmailField
        {...text('email')}
        ref={email}
        returnKeyType="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField {...text('password')} ref={password} returnKeyType="go" onSubmitEditing={enter} />
      <FailureNotice error={entry.error} />
      <Button label={t('auth.signIn')} loading={entry.pending} onPress={enter} />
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
