import type { Language } from '@agency/core/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGE_KEY, languageOrDevice, readsRightToLeft } from '@/constants/languages';
import en from '@/locales/en.json';
import { persistor } from '@/store';
import { isRtl } from '@/utils/bidi';
import { announceLanguage, restart } from './direction';
import { LABELS } from './labels';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESTARTED_KEY = 'restarted-for-direction';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

/** Rejects when the web app cannot download the language. */
export async function loadTranslator(language: Language): Promise<TFunction> {
  if (language !== 'en' && !i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', await LABELS[language]());
  }
  return i18n.getFixedT(language);
}

export async function changeLanguage(language: Language): Promise<void> {
  await loadTranslator(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
  announceLanguage(language);
  if (readsRightToLeft(language) === isRtl) {
    await i18n.changeLanguage(language);
  } else {
    await persistor.flush();
    await restart();
  }
}

export async function restoreLanguage(): Promise<void> {
  const language = languageOrDevice(await AsyncStorage.getItem(LANGUAGE_KEY));
  await loadTranslator(language);
  await i18n.changeLanguage(language);
  announceLanguage(language);
  if (readsRightToLeft(language) === isRtl) return AsyncStorage.removeItem(RESTARTED_KEY);
  // The device changed its language. One restart only: Expo Go never changes direction.
  if (await AsyncStorage.getItem(RESTARTED_KEY)) return;
  await AsyncStorage.setItem(RESTARTED_KEY, language);
  await restart();
}
