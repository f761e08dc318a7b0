import type { Language } from '@agency/core/text/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGE_KEY, languageOrDevice, readsRightToLeft } from '@/constants/languages';
import * as en from '@/locales/en';
import { isRtl } from '@/utils/bidi';
import { announceLanguage, restart } from './direction';
import { LABELS } from './labels';

type AllOf<Files> = { [Name in keyof Files]: (file: Files[Name]) => void }[keyof Files] extends (
  all: infer All,
) => void
  ? All
  : never;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: AllOf<typeof en> };
  }
}

const RESTARTED_KEY = 'restarted-for-direction';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

/** A language has a file for each feature. */
function addLabels(language: Language, files: object): void {
  for (const file of Object.values(files)) i18n.addResourceBundle(language, 'translation', file, true);
}

addLabels('en', en);

/** Rejects when the web app cannot download the language. */
export async function loadTranslator(language: Language): Promise<TFunction> {
  if (language !== 'en' && !i18n.hasResourceBundle(language, 'translation')) {
    addLabels(language, await LABELS[language]());
  }
  return i18n.getFixedT(language);
}

export async function changeLanguage(language: Language): Promise<void> {
  await loadTranslator(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
  announceLanguage(language);
  await (readsRightToLeft(language) === isRtl ? i18n.changeLanguage(language) : restart());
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
