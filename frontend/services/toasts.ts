import Toast from 'react-native-toast-message';
import type { Tone } from '@/constants/theme';

export type ToastOptions = { tone?: Tone; action?: { label: string; onPress: () => unknown } };

/** "Saved" is said just as a sheet closes. A toast this young moves to the host that takes over. */
const HAND_OVER_MS = 3_000;

let latest: { message: string; options: ToastOptions; at: number } | undefined;

export function showLatestToast(): void {
  if (!latest || performance.now() - latest.at > HAND_OVER_MS) return;
  const { message, options } = latest;
  const visibilityTime = options.action || options.tone === 'red' ? 8_000 : 3_500;
  Toast.show({ type: 'notice', text1: message, props: options, visibilityTime });
}

export function toast(message: string, options: ToastOptions = {}): void {
  latest = { message, options, at: performance.now() };
  showLatestToast();
}

export function dismissToast(): void {
  latest = undefined;
  Toast.hide();
}
