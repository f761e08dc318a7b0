import type { Language } from '@agency/core/text/languages';
import * as ar from '@/locales/ar';
import * as de from '@/locales/de';
import * as es from '@/locales/es';
import * as fr from '@/locales/fr';
import * as id from '@/locales/id';
import * as pt from '@/locales/pt';
import * as ru from '@/locales/ru';
import * as tr from '@/locales/tr';
import * as zh from '@/locales/zh';

/** A phone carries every language. */
export const LABELS: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  ar: async () => ar,
  de: async () => de,
  es: async () => es,
  fr: async () => fr,
  id: async () => id,
  pt: async () => pt,
  ru: async () => ru,
  tr: async () => tr,
  zh: async () => zh,
};
