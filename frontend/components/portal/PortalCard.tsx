import type { FigureSources } from '@agency/core/portal/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useWrite } from '@/hooks/use-write';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { ConnectPortalPanel } from './ConnectPortalPanel';
import { disconnectPortal, refreshPortal } from './endpoints';

type Props = { sources: FigureSources };

export function PortalCard({ sources: { portal, status, problem, paused, refreshAt } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const refresh = useWrite(refreshPortal);
  const disconnect = useWrite(disconnectPortal);

  return (
    <Card title={t('portal.card')} icon="sync-outline">
      <ConnectPortalPanel />
      {portal !== 'none' && status !== 'not_connected' && (
        <Row wrap gap={space.sm}>
          {status !== 'error' && (
            <Button
              label={t('portal.refresh')}
              icon="refresh"
              variant="outlined"
              loading={refresh.pending || (status === 'syncing' && !problem && !paused)}
              disabled={!canEdit || paused || refreshAt !== null}
              onPress={() => refresh.run()}
            />
          )}
          <ConfirmButton
            label={t('portal.disconnect')}
            variant="text"
            message={t('portal.disconnectHelp')}
            onConfirm={() => disconnect.run()}
          />
        </Row>
      )}
      {refreshAt !== null && status !== 'error' && (
        <Text variant="caption">{t('portal.refreshAt', { time: format.instant(refreshAt) })}</Text>
      )}
    </Card>
  );
}
