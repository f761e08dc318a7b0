import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radii, space, TOUCH_TARGET } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** What a notice or an empty state offers to do. */
export interface Offer {
  label: string;
  onPress: () => unknown;
}

type Props = Offer & {
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LOOKS = {
  filled: { ink: colors.card, backgroundColor: colors.primary, borderColor: colors.primary },
  outlined: { ink: colors.primary, backgroundColor: colors.card, borderColor: colors.primary },
  text: { ink: colors.dark, backgroundColor: 'transparent', borderColor: 'transparent' },
  danger: { ink: colors.card, backgroundColor: colors.error, borderColor: colors.error },
};

/** Paper's button cuts a long German label at 360 points, and in an Arabic browser clips its icon, whose margins do not mirror. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  loading = false,
  disabled,
  compact,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { ink, ...surface } = LOOKS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, surface, (compact || variant === 'text') && styles.compact, style]}
    >
      {loading ? (
        <ActivityIndicator size={16} color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
});
