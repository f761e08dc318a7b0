import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  disabled?: boolean;
};

/** Paper's segmented buttons cut each label to one line, and do not tell a browser which is selected. */
export function Segmented<Value extends string | number>({
  label,
  value,
  options,
  onChange,
  disabled,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.part, selected && styles.selected]}
          >
            <Text variant="strong" align="center" color={selected ? colors.card : colors.text}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radii.control - 1,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.deepest },
});
