import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Loaded, Screen } from '@/components/ui';
import { useCall } from '@/hooks/use-call';
import { PortalCard } from './PortalCard';
import { UploadKeyCard } from './UploadKeyCard';

export default function FigureSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const sources = useCall('getFigureSources');
  return (
    <Screen title={t('portal.title')} back="/settings" narrow>
      <Loaded query={sources}>
        {(data) => (
          <>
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
