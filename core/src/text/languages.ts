export const LANGUAGES = ['en', 'ar', 'de', 'es', 'fr', 'id', 'pt', 'ru', 'tr', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];
