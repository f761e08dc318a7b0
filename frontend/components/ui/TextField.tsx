import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space } from '@/constants/theme';
import { isRtl } from '@/utils/bidi';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { ClearButton } from './IconButton';

type Props = FieldProps &
  TextInputProps & {
    icon?: IconName;
    trailing?: ReactNode;
    /** For addresses, codes and numbers, which read from the left in every language. */
    ltr?: boolean;
    ref?: Ref<TextInput>;
  };

// An input's sides are physical ones on phones too.
const START = isRtl ? 'right' : 'left';

export function TextField({
  label,
  hideLabel,
  help,
  error,
  icon,
  trailing,
  ltr,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} help={help} error={error}>
      <View
        style={[
          inputStyles.box,
          focused && inputStyles.focused,
          !!error && inputStyles.invalid,
          input.editable === false && inputStyles.readOnly,
          !!trailing && styles.withTrailing,
        ]}
      >
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.value,
            styles.input,
            input.multiline && styles.multiline,
            ltr && styles.ltr,
            style,
          ]}
        />
        {trailing}
      </View>
    </Field>
  );
}

export function NumberField({ decimal, ...rest }: Props & { decimal?: boolean }): ReactElement {
  return <TextField ltr inputMode={decimal ? 'decimal' : 'numeric'} autoComplete="off" {...rest} />;
}

export function SearchField(props: Props): ReactElement {
  const clear = props.value ? <ClearButton onPress={() => props.onChangeText?.('')} /> : null;
  return (
    <TextField
      hideLabel
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={clear}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    textAlign: START,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  ltr: { writingDirection: 'ltr' },
  withTrailing: { paddingEnd: 2 },
});
