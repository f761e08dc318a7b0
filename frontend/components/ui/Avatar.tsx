import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colors } from '@/constants/theme';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const [initial = ''] = name.replace(/^[\s@_.]+/, '');
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={colors.dark}
      maxFontSizeMultiplier={1}
      style={styles.circle}
      labelStyle={[styles.initial, { fontSize: size * 0.4 }]}
    />
  );
}

const styles = StyleSheet.create({
  circle: { backgroundColor: colors.tintMid },
  initial: { fontFamily: 'System', fontWeight: '800' },
});
