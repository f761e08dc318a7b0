import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { RecruitForm } from './RecruitForm';

export default function EditRecruitScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall('getRecruit', { params: { id } });
  return (
    <Screen title={t('recruits.edit')} back={`/recruit/${id}`} narrow>
      <Loaded query={query}>{(recruit) => <RecruitForm recruit={recruit} />}</Loaded>
    </Screen>
  );
}
