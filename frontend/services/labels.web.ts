import type { Language } from '@agency/core/text/languages';

/** Each is a download of its own, so the first load holds English alone. */
export const LABELS: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  ar: () => import('@/locales/ar'),
  de: () => import('@/locales/de'),
  es: () => import('@/locales/es'),
  fr: () => import('@/locales/fr'),
  id: () => import('@/locales/id'),
  pt: () => import('@/locales/pt'),
  ru: () => import('@/locales/ru'),
  tr: () => import('@/locales/tr'),
  zh: () => import('@/locales/zh'),
};
