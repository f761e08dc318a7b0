import { I18nManager } from 'react-native';

/** Fixed while the app runs: a change of direction reloads it. */
export const isRtl = I18nManager.isRTL;

/** Keeps a name of either direction from reordering the right-to-left sentence around it. */
export function isolate(text: string): string {
  return isRtl ? `\u2068${text}\u2069` : text;
}

/** Keeps a handle, a code or a signed number in its own order. */
export function leftToRight(text: string): string {
  return isRtl ? `\u2066${text}\u2069` : text;
}

/** Arabic ends an amount with "US$" or "UK£", whose sign would otherwise move to the other side. */
export function amountInOrder(amount: string): string {
  return isRtl ? amount.replace(/[A-Z][$£¥]$/, '$&\u200e') : amount;
}

/** react-native-web resolves start and end from the nearest view with these props. Phones ignore them. */
export const directionProps: object = { dir: isRtl ? 'rtl' : 'ltr' };
