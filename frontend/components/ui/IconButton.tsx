import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { colors, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; onPress: () => unknown; disabled?: boolean; color?: string };

export function IconButton({ icon, label, onPress, disabled, color = colors.dark }: Props): ReactElement {
  return (
    <PaperIconButton
      icon={() => <Icon name={icon} size={22} color={color} />}
      iconColor={color}
      accessibilityLabel={label}
      disabled={disabled}
      hitSlop={0}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
      contentStyle={styles.round}
    />
  );
}

export function ClearButton(props: Pick<Props, 'onPress' | 'disabled'>): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="close-circle" color={colors.muted} label={t('common.clear')} {...props} />;
}

const styles = StyleSheet.create({
  // Paper would clip the ring that shows the keyboard's focus.
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, overflow: 'visible' },
  round: { borderRadius: TOUCH_TARGET / 2 },
  disabled: { opacity: 0.5 },
});
