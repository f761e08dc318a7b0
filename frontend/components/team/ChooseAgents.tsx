import { router, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listAgents } from '@/components/members/endpoints';
import { useAgentNames } from '@/components/members/use-agent-names';
import { Button, Card, Checkbox, Loaded, Notice, Row } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { RemoveAgentsDialog } from './RemoveAgentsDialog';

/** Shown to the owner while the plan has fewer seats than there are agents. */
export function ChooseAgents(): ReactElement | null {
  const { agency, isOwner } = useAgency();
  return isOwner && agency.mustChooseAgents ? <Choice /> : null;
}

function Choice(): ReactElement {
  const { t } = useTranslation();
  const nameOf = useAgentNames();
  const { seatsPaid, seatsUsed } = useAgency().agency;
  const team = useRead(listAgents, { query: {} });
  const [ticked, setTicked] = useState<string[]>([]);
  const [asking, setAsking] = useState(false);
  const going = team.data?.agents.flatMap(({ id }) => (ticked.includes(id) ? id : [])) ?? [];
  const onPlan = usePathname() === '/plan';
  const excess = seatsUsed - seatsPaid;

  return (
    <Card title={t('team.chooseTitle')} icon="alert-circle-outline">
      <Notice tone="amber" message={t('team.chooseHelp', { count: excess })} />
      <Loaded query={team}>
        {({ agents }) =>
          agents.map(({ id, displayName, creatorCount }) => (
            <Checkbox
              key={id}
              label={nameOf(id) ?? displayName}
              help={t('overview.creatorCount', { count: creatorCount })}
              value={ticked.includes(id)}
              onChange={(on) => setTicked(on ? [...ticked, id] : ticked.filter((other) => other !== id))}
            />
          ))
        }
      </Loaded>
      <Row wrap>
        <Button
          variant="danger"
          label={t('team.chooseConfirm', { count: going.length })}
          disabled={going.length < excess}
          onPress={() => setAsking(true)}
        />
        {!onPlan && (
          <Button variant="outlined" label={t('invite.addSeats')} onPress={() => router.navigate('/plan')} />
        )}
      </Row>
      {asking && (
        <RemoveAgentsDialog
          agentIds={going}
          onRemoved={() => router.navigate('/team')}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
