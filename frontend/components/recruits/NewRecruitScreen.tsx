import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { RecruitForm } from './RecruitForm';

export default function NewRecruitScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('recruits.add')} back="/pipeline" narrow>
      <RecruitForm />
    </Screen>
  );
}
