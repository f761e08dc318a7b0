import type { FigureSources } from '@agency/core/api/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmDialog, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { ConnectPortalPanel } from './ConnectPortalPanel';

type Props = { sources: FigureSources };

export function PortalCard({ sources: { status, problem, paused, refreshAt } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const refresh = useAction('refreshPortal');
  const disconnect = useAction('disconnectPortal');
  const [confirming, setConfirming] = useState(false);

  async function confirmDisconnect(): Promise<void> {
    await disconnect.run({});
    setConfirming(false);
  }

  return (
    <Card title={t('portal.card')} icon="sync-outline">
      <ConnectPortalPanel />
      {status !== 'not_connected' && (
        <Row wrap gap={space.sm}>
          {status !== 'error' && (
            <Button
              label={t('portal.refresh')}
              icon="refresh"
              variant="outlined"
              loading={refresh.pending || (status === 'syncing' && !problem && !paused)}
              disabled={!canEdit || paused || refreshAt !== null}
              onPress={() => refresh.run({})}
            />
          )}
          <Button label={t('portal.disconnect')} variant="text" onPress={() => setConfirming(true)} />
        </Row>
      )}
      {refreshAt !== null && status !== 'error' && (
        <Text variant="caption" muted>
          {t('portal.refreshAt', { time: format.time(refreshAt) })}
        </Text>
      )}
      {confirming && (
        <ConfirmDialog
          title={t('portal.disconnect')}
          message={t('portal.disconnectHelp')}
          confirmLabel={t('portal.disconnect')}
          danger
          loading={disconnect.pending}
          onConfirm={confirmDisconnect}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
