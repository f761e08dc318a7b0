import type { Language } from '@agency/core/text/languages';

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}

export async function restart(path?: string): Promise<void> {
  if (path) location.assign(path);
  else location.reload();
}
