import type { Language } from '@agency/core/languages';
import { createInstance } from 'i18next';
import ar from '../../frontend/locales/ar.json';
import de from '../../frontend/locales/de.json';
import en from '../../frontend/locales/en.json';
import es from '../../frontend/locales/es.json';
import fr from '../../frontend/locales/fr.json';
import id from '../../frontend/locales/id.json';
import pt from '../../frontend/locales/pt.json';
import ru from '../../frontend/locales/ru.json';
import tr from '../../frontend/locales/tr.json';
import zh from '../../frontend/locales/zh.json';

type Paths<T> = { [K in keyof T & string]: T[K] extends string ? K : `${K}.${Paths<T[K]>}` }[keyof T &
  string];

export type LabelKey = Paths<typeof en>;
export type Translate = (key: LabelKey, values?: Record<string, unknown>) => string;

const files: Record<Language, object> = { ar, de, en, es, fr, id, pt, ru, tr, zh };

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(Object.entries(files).map(([code, translation]) => [code, { translation }])),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** E-mails and reports use the app's own labels. The result is plain text, not HTML. */
export function translatorFor(language: Language): Translate {
  return (key, values) => i18n.t(key, { lng: language, replace: values });
}
