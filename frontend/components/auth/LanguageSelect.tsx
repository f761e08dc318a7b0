import { LANGUAGES } from '@agency/core/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select, toast } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { useFormat } from '@/hooks/use-format';
import { changeLanguage } from '@/services/i18n';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSelect({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Select
      label={t('common.language')}
      hideLabel={compact}
      icon={compact ? 'language-outline' : undefined}
      value={language}
      options={OPTIONS}
      onChange={(code) => changeLanguage(code).catch(() => toast(t('errors.offline'), { tone: 'red' }))}
    />
  );
}
