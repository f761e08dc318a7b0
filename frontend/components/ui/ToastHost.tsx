import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, space, tones, TOUCH_TARGET, widths, type Tone } from '@/constants/theme';
import type { Offer } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Options = { tone?: Tone; action?: Offer };

let showing: { message: string; options: Options } | undefined;

export function toast(message: string, options: Options = {}): void {
  const shown = { message, options };
  showing = shown;
  Toast.show({
    type: 'notice',
    text1: message,
    props: options,
    visibilityTime: options.action || options.tone === 'red' ? 8_000 : 3_500,
    onHide: () => {
      if (showing === shown) showing = undefined;
    },
  });
}

function ToastCard({ message, tone, action }: Options & { message?: string }): ReactElement {
  return (
    <View role="alert" style={[styles.card, tone === 'red' && styles.failure]}>
      <Icon name={tone === 'red' ? 'alert-circle' : 'checkmark-circle'} color={colors.card} />
      <Text color={colors.card} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="strong" color={colors.tintMid}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ isVisible, text1, props }) => (isVisible ? <ToastCard message={text1} {...props} /> : null),
};

/** The newest host shows the toasts. A modal has its own, because it covers everything else. */
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  // "Saved" is said just before a sheet closes, so the host below takes it over.
  useEffect(
    () => () => {
      const last = showing;
      showing = undefined;
      if (last && last.options.tone !== 'red') setTimeout(() => toast(last.message, last.options));
    },
    [],
  );
  return (
    <Toast
      config={config}
      position={position}
      topOffset={insets.top + space.md}
      bottomOffset={insets.bottom + 140}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: widths.dialog,
    marginHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: radii.row,
    backgroundColor: colors.deepest,
    boxShadow: shadows.raised,
  },
  failure: { backgroundColor: tones.red.text },
  message: { paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
