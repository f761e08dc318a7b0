import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';
import { colors, space, TOUCH_TARGET } from '@/constants/theme';
import { FieldNote } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  help?: string;
  error?: string;
  disabled?: boolean;
};

function Words({ label, help, error }: Pick<Props, 'label' | 'help' | 'error'>): ReactElement {
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      <FieldNote help={help} error={error} />
    </View>
  );
}

/** Paper's checkbox is drawn from a second icon font, and does not tell a browser whether it is checked. */
export function Checkbox({
  value,
  onChange,
  disabled,
  hideLabel,
  ...words
}: Props & { hideLabel?: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={words.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, hideLabel && styles.alone]}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? colors.primary : colors.outline}
      />
      {!hideLabel && <Words {...words} />}
    </Touchable>
  );
}

export function Switch({ value, onChange, disabled, ...words }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Words {...words} />
      <PaperSwitch
        aria-label={words.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={Platform.OS === 'web' && styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  alone: { width: TOUCH_TARGET, justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
  switch: { height: 26 },
});
