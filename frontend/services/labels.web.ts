import type { Language } from '@agency/core/languages';

/** Each is a download of its own, so the first load holds English alone. */
export const LABELS: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  ar: async () => (await import('@/locales/ar.json')).default,
  de: async () => (await import('@/locales/de.json')).default,
  es: async () => (await import('@/locales/es.json')).default,
  fr: async () => (await import('@/locales/fr.json')).default,
  id: async () => (await import('@/locales/id.json')).default,
  pt: async () => (await import('@/locales/pt.json')).default,
  ru: async () => (await import('@/locales/ru.json')).default,
  tr: async () => (await import('@/locales/tr.json')).default,
  zh: async () => (await import('@/locales/zh.json')).default,
};
