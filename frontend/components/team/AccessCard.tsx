import type { Agent } from '@agency/core/team/api';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Row, Switch, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { viewAsAgent } from '@/store/account';
import { AgentTags } from './AgentTags';
import { CoverSheet } from './CoverSheet';
import { setDeputy } from './endpoints';

type Props = { agent: Agent; onRemove: () => void };

/** What an agent may see and do, and the owner's ways to change it. */
export function AccessCard({ agent, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, canEdit } = useAgency();
  const deputy = useWrite(setDeputy);
  const [covering, setCovering] = useState(false);

  function viewAs(): void {
    viewAsAgent({ id: agent.id, name: agent.displayName });
    router.replace('/today');
  }

  return (
    <Card title={t('team.access')} icon="key-outline">
      <Text muted>{t('pace.joinedOn', { date: format.date(agent.joinedAt) })}</Text>
      <Row wrap>
        <AgentTags agent={agent} full />
      </Row>
      <ListRow
        icon="swap-horizontal-outline"
        title={t('assign.title')}
        onPress={() => router.push({ pathname: '/assign', params: { to: agent.id } })}
      />
      {agency.seatsUsed > 1 && (
        <ListRow
          icon="umbrella-outline"
          title={agent.cover ? t('cover.change') : t('cover.arrange')}
          subtitle={t('cover.summary')}
          onPress={() => setCovering(true)}
        />
      )}
      <ListRow icon="eye-outline" title={t('team.viewAs')} subtitle={t('team.viewAsHelp')} onPress={viewAs} />
      <Switch
        label={t('team.deputy')}
        help={t('team.deputyHelp')}
        value={agent.deputy}
        disabled={!canEdit || deputy.pending}
        onChange={(on) => deputy.run({ params: { id: agent.id }, body: { deputy: on } })}
      />
      <Button variant="outlined" icon="person-remove-outline" label={t('team.remove')} onPress={onRemove} />
      {covering && <CoverSheet agent={agent} onClose={() => setCovering(false)} />}
    </Card>
  );
}
