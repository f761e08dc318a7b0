import { LANGUAGES, type Language } from '@agency/core/text/languages';
import { getLocales } from 'expo-localization';

export const LANGUAGE_KEY = 'language';

/** Each in its own words, so that people find theirs whatever the app is showing. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  id: 'Bahasa Indonesia',
  pt: 'Português',
  ru: 'Русский',
  tr: 'Türkçe',
  zh: '中文',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The chosen language, else the first of the device's that the app speaks. */
export function languageOrDevice(chosen: string | null): Language {
  return [chosen, ...getLocales().map((locale) => locale.languageCode)].find(isLanguage) ?? 'en';
}

export function readsRightToLeft(language: Language): boolean {
  return language === 'ar';
}
