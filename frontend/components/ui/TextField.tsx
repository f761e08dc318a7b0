import { useDeferredValue, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { isRtl } from '@/utils/bidi';
import { Field, inputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { ClearButton } from './IconButton';

type Props = FieldProps &
  Omit<TextInputProps, 'selectionColor' | 'cursorColor'> & {
    icon?: IconName;
    trailing?: ReactNode;
    /** For addresses, codes and numbers, which read from the left in every language. */
    ltr?: boolean;
    ref?: Ref<TextInput>;
  };

// An input's sides are physical ones on phones too.
const START = isRtl ? 'right' : 'left';
const SIDE = 14;
/** Our label stands above the field. Paper would animate its own, unseen, after every key. */
const STILL = { animation: { scale: 0 } };

export function TextField({
  label,
  hideLabel,
  help,
  error,
  icon,
  trailing,
  ltr,
  style,
  ...input
}: Props): ReactElement {
  return (
    <Field label={label} hideLabel={hideLabel} help={help} error={error}>
      <View style={styles.box}>
        <PaperTextInput
          dense
          theme={STILL}
          mode="outlined"
          error={!!error}
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={0}
          {...input}
          outlineStyle={[styles.outline, input.editable === false && styles.readOnly]}
          // Paper gives its input a fixed height, which large text would outgrow.
          render={(props) => (
            <TextInput
              {...props}
              style={[
                inputStyles.text,
                styles.input,
                input.multiline && styles.multiline,
                ltr && styles.ltr,
                style,
              ]}
            />
          )}
          style={{ paddingStart: icon ? 28 : 0, paddingEnd: trailing ? TOUCH_TARGET - SIDE : 0 }}
        />
        {/* Paper's own icons are placed by left and right, which a browser does not mirror. */}
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.muted} />
          </View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

export function NumberField({ decimal, ...rest }: Props & { decimal?: boolean }): ReactElement {
  return <TextField ltr inputMode={decimal ? 'decimal' : 'numeric'} autoComplete="off" {...rest} />;
}

export function SearchField(props: Props): ReactElement {
  // The first key shows before its button does.
  const hasText = useDeferredValue(!!props.value);
  const clear = hasText ? <ClearButton onPress={() => props.onChangeText?.('')} /> : null;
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
  box: { justifyContent: 'center' },
  outline: { borderRadius: radii.control, backgroundColor: colors.card },
  readOnly: { backgroundColor: colors.rule },
  input: {
    minHeight: 50,
    paddingHorizontal: SIDE,
    paddingVertical: space.md,
    textAlign: START,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  ltr: { writingDirection: 'ltr' },
  icon: { position: 'absolute', start: SIDE, pointerEvents: 'none' },
  trailing: { position: 'absolute', end: 2 },
});
