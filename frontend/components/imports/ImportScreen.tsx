import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Columns, ListRow, Loaded, Notice, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { ImportHistory } from './ImportHistory';
import { ImportPanel } from './ImportPanel';

export default function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { agency } = useAgency();
  const history = useCall('listImports');
  const [applied, setApplied] = useState(false);
  const seeCreators = { label: t('imports.seeCreators'), onPress: () => router.navigate('/creators') };
  const seePlans = { label: t('nav.plan'), onPress: () => router.push('/plan') };

  return (
    <Screen title={t('nav.import')} back="/creators">
      <Loaded query={history}>
        {({ imports, needsPlan }) => (
          <Columns
            main={
              <>
                {applied && imports[0]?.canUndo && (
                  <Notice tone="green" message={t('imports.applied')} action={seeCreators} />
                )}
                {needsPlan && agency.subscriptionState === 'none' ? (
                  <Notice tone="violet" message={t('imports.needsPlan')} action={seePlans} />
                ) : (
                  <Card>
                    <ImportPanel onApplied={() => setApplied(true)} />
                  </Card>
                )}
                <ListRow
                  icon="sync-outline"
                  title={t('portal.title')}
                  subtitle={t('portal.subtitle')}
                  onPress={() => router.push('/settings/figures')}
                />
              </>
            }
            side={<ImportHistory imports={imports} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
