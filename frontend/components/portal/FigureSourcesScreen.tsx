import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Loaded, Screen } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { PortalCard } from './PortalCard';
import { SampleNotice } from './SampleNotice';
import { UploadKeyCard } from './UploadKeyCard';
import { getFigureSources } from './endpoints';

export default function FigureSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const sources = useRead(getFigureSources);
  return (
    <Screen title={t('portal.title')} back="/settings" narrow>
      <Loaded query={sources}>
        {(data) => (
          <>
            <SampleNotice />
            <PortalCard sources={data} />
            <UploadKeyCard uploadKey={data.uploadKey} />
            <ListRow
              icon="cloud-upload-outline"
              title={t('nav.import')}
              onPress={() => router.navigate('/import')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
