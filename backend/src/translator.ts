import type { Language } from '@agency/core/text/languages';
import { createInstance } from 'i18next';

type Stem<Key> = Key extends `${infer Before}_${'one' | 'other'}` ? Before : Key;

export type KeyOf<T> = {
  [K in keyof T & string]: T[K] extends string ? Stem<K> : `${K}.${KeyOf<T[K]>}`;
}[keyof T & string];

/** The result is plain text, not HTML. */
export type Translator<Labels> = (key: KeyOf<Labels>, values?: Record<string, unknown>) => string;

/** For a feature that writes to people from the server, such as mail and reports. */
export function translators<Labels extends object>(
  files: Record<Language, object> & { en: Labels },
): (language: Language) => Translator<Labels> {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      Object.entries(files).map(([code, translation]) => [code, { translation }]),
    ),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (language) => (key, values) => i18n.t(key, { lng: language, replace: values });
}
