import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Select, toast } from '@/components/ui';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useFormat } from '@/hooks/use-format';
import { changeLanguage } from '@/services/i18n';

export function LanguageSelect({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Select
      label={t('common.language')}
      hideLabel={compact}
      icon={compact ? 'language-outline' : undefined}
      value={language}
      options={LANGUAGE_OPTIONS}
      onChange={(code) => changeLanguage(code).catch(() => toast(t('errors.offline'), { tone: 'red' }))}
    />
  );
}
