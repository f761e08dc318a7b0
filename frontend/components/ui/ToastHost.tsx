import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radii, shadows, space, tones, TOUCH_TARGET, widths } from '@/constants/theme';
import { dismissToast, showLatestToast, type ToastOptions } from '@/services/toasts';
import { Icon } from './Icon';
import { StillSaving } from './StillSaving';
import { Text } from './Text';
import { Touchable } from './Touchable';

let hosts: string[] = [];
const watchers = new Set<() => void>();

function setHosts(next: string[]): void {
  hosts = next;
  watchers.forEach((watcher) => watcher());
}

function addHost(id: string): () => void {
  setHosts([...hosts, id]);
  return () => setHosts(hosts.filter((host) => host !== id));
}

function watchHosts(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function newestHost(): string | undefined {
  return hosts.at(-1);
}

function ToastCard({ message, tone, action }: ToastOptions & { message?: string }): ReactElement {
  return (
    <View role="alert" style={[styles.card, tone === 'red' && styles.failure]}>
      <Icon name={tone === 'red' ? 'alert-circle' : 'checkmark-circle'} color={colors.card} />
      <Text color={colors.card} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            dismissToast();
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
export function ToastHost({ position = 'bottom' }: { position?: 'top' | 'bottom' }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const id = useId();
  const newest = useSyncExternalStore(watchHosts, newestHost) === id;
  useEffect(() => addHost(id), [id]);
  useEffect(() => (newest ? showLatestToast() : undefined), [newest]);
  if (!newest) return null;
  return (
    <View style={styles.layer}>
      <StillSaving top={insets.top + space.md} />
      {/* Without our type, the library's own empty toast waits below the window, where Tab would find it. */}
      <Toast
        type="notice"
        config={config}
        position={position}
        topOffset={insets.top + space.md}
        bottomOffset={insets.bottom + 140}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-none' },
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
