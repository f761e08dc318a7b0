import { needsReconnecting, type FigureSources } from '@agency/core/portal/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Loaded, Notice, Properties, PropertyRow, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { getFigureSources } from './endpoints';
import { usePortalConnection } from './use-portal-connection';

const STATUS_LOOKS = {
  syncing: { tone: 'blue', icon: 'sync-outline' },
  ok: { tone: 'green', icon: 'checkmark-circle-outline' },
  error: { tone: 'red', icon: 'alert-circle-outline' },
} as const;

/** Connects the portal, and then shows how its sync stands. */
export function ConnectPortalPanel(): ReactElement {
  const sources = useRead(getFigureSources);
  return <Loaded query={sources}>{(data) => <PortalState sources={data} />}</Loaded>;
}

function PortalState({ sources }: { sources: FigureSources }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { canEdit } = useAgency();
  const { portal, status, lastSyncAt, problem, paused } = sources;
  const needsConsent = status === 'not_connected' || status === 'error';
  const { connect, connecting } = usePortalConnection();
  const [failure, setFailure] = useState<string | null>(null);

  if (portal === 'none') return <Text muted>{t('errors.portal_not_configured')}</Text>;
  return (
    <Column gap={space.md}>
      {status === 'not_connected' ? (
        <Text>{t('portal.help')}</Text>
      ) : (
        <Properties>
          <PropertyRow
            label={t('portal.state')}
            value={<Tag label={t(`portal.status.${status}`)} {...STATUS_LOOKS[status]} />}
          />
          <PropertyRow
            label={t('portal.lastUpdated')}
            value={lastSyncAt ? format.instant(lastSyncAt) : t('portal.never')}
          />
        </Properties>
      )}
      {portal === 'stand_in' && <Notice tone="blue" icon="flask-outline" message={t('portal.test')} />}
      {problem && (
        <Notice
          tone={needsReconnecting(problem) ? 'red' : 'amber'}
          message={t(`portal.problem.${problem}`)}
        />
      )}
      {paused && status !== 'not_connected' && <Text muted>{t('portal.paused')}</Text>}
      {failure && needsConsent && !connecting && <Notice tone="red" message={failure} />}
      {needsConsent && (
        <Button
          label={t(status === 'error' ? 'portal.reconnect' : 'portal.connect')}
          icon="link-outline"
          loading={connecting}
          disabled={!canEdit}
          onPress={() => connect().then(setFailure)}
        />
      )}
    </Column>
  );
}
