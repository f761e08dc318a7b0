import type { Language } from '@agency/core/text/languages';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { readsRightToLeft } from '@/constants/languages';

/**
 * Tells the platform the language. The direction follows at the next start. expo-localization's `supportsRTL`
 * must stay out of app.json: with it, every start overwrites these two with the device's own direction.
 */
export function announceLanguage(language: Language): void {
  I18nManager.allowRTL(readsRightToLeft(language));
  I18nManager.forceRTL(readsRightToLeft(language));
}

/** A phone always starts again from the first screen; a browser from `path`, or where it is. */
export function restart(_path?: string): Promise<void> {
  return reloadAppAsync();
}
