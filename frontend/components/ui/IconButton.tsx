import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => unknown; disabled?: boolean; color?: string };

export function IconButton({ icon, label, onPress, disabled, color = colors.dark }: Props): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

export function ClearButton(props: Pick<Props, 'onPress' | 'disabled'>): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="close-circle" color={colors.muted} label={t('common.clear')} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
