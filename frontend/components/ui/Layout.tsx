import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = { gap?: number; style?: StyleProp<ViewStyle>; children?: ReactNode };

export function Row({
  gap = space.sm,
  wrap,
  spread,
  style,
  children,
}: Props & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]}>{children}</View>
  );
}

export function Column({ gap = space.md, style, children }: Props): ReactElement {
  return <View style={[{ gap }, style]}>{children}</View>;
}

export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  const { twoColumns } = useLayout();
  return (
    <View style={[styles.stack, twoColumns && styles.sideBySide]}>
      <View style={[styles.stack, twoColumns && styles.main]}>{main}</View>
      <View style={[styles.stack, twoColumns && styles.side]}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  stack: { gap: space.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 2 },
  side: { flex: 1 },
});
