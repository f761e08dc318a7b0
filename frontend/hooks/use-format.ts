import type { Language } from '@agency/core/text/languages';
import { useTranslation } from 'react-i18next';
import { formatFor, type Format } from '@/utils/format';

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language as Language);
}
