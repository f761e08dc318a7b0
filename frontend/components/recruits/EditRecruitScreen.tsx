import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { RecruitForm } from './RecruitForm';
import { useRecruit } from './use-recruit';

export default function EditRecruitScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecruit(id);
  return (
    <Screen title={t('recruits.edit')} back={`/recruit/${id}`} narrow>
      <Loaded query={query}>{(recruit) => <RecruitForm recruit={recruit} />}</Loaded>
    </Screen>
  );
}
