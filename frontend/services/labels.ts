import type { Language } from '@agency/core/languages';
import ar from '@/locales/ar.json';
import de from '@/locales/de.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import id from '@/locales/id.json';
import pt from '@/locales/pt.json';
import ru from '@/locales/ru.json';
import tr from '@/locales/tr.json';
import zh from '@/locales/zh.json';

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
