import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Paper's ripple takes a single child, so it cannot lay out a row, and it ignores the space bar on a checkbox or a tab. */
export function Touchable({ style, role, accessibilityRole, ...rest }: Props): ReactElement {
  const kind = role ?? accessibilityRole ?? 'button';
  // react-native-web presses with the space bar only what has the role of a button.
  const spaceBar = Platform.OS === 'web' &&
    ['checkbox', 'radio', 'switch', 'tab'].includes(kind) && {
      onKeyDown(event: Parameters<NonNullable<Props['onPress']>>[0] & { key: string }): void {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={kind as Props['role']}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
