import { fitsPasswordLimit } from '@agency/core/accounts/api';
import { LIMITS } from '@agency/core/contract/limits';
import { useState, type ReactElement, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '@/components/ui';
import { colors } from '@/constants/theme';

type Props = Partial<ComponentProps<typeof TextField>>;

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      ltr
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      color={colors.muted}
      label={t(shown ? 'auth.hide' : 'auth.show')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      ltr
      label={t('auth.password')}
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

export function NewPasswordField({ error, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const tooLong = fitsPasswordLimit(props.value ?? '')
    ? undefined
    : t('auth.passwordTooLong', { limit: LIMITS.passwordBytes });
  return (
    <PasswordField
      autoComplete="new-password"
      help={t('auth.passwordHelp', { limit: LIMITS.passwordMinCharacters })}
      error={tooLong ?? error}
      {...props}
    />
  );
}
