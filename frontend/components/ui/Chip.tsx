import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void; selected?: boolean; icon?: IconName; disabled?: boolean };

/** Paper's chip is 34 points high to the touch, and puts `aria-pressed` on its wrapper, which axe refuses, not on its button. */
export function Chip({ label, onPress, selected, icon, disabled }: Props): ReactElement {
  const ink = selected ? colors.card : colors.text;
  const state = Platform.OS === 'web' ? { 'aria-pressed': selected } : { 'aria-selected': selected };
  return (
    <Touchable {...state} disabled={disabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({ scroll, children }: { scroll?: boolean; children: ReactNode }): ReactElement {
  const { wide } = useLayout();
  // A mouse cannot drag a row sideways.
  if (!scroll || wide) return <View style={[styles.row, styles.wrap]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.deepest, borderColor: colors.deepest },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
