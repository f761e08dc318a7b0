import type { Manager, Team } from '@agency/core/api/team';
import { previewHandouts } from '@agency/core/assignment';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FailureNotice,
  ListScreen,
  Loaded,
  Properties,
  PropertyRow,
  QueryState,
  Row,
  Select,
  Sheet,
  Tag,
  Text,
  toast,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { isolate } from '@/utils/bidi';
import { assigneeName, assigneesOf } from './names';
import { WorkloadPreview } from './WorkloadPreview';

type Props = { tabs: ReactElement };

/** A manager with the agent that the screen shows for them, confirmed or not. */
type Draft = Manager & { chosenId: string | null };

const NO_MATCH = 'none';

export function ManagerMatches({ tabs }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const managers = useCall('listManagers');
  const team = useCall('listAgents');
  const [choices, setChoices] = useState<ReadonlyMap<string, string | null>>(new Map());
  const [reviewing, setReviewing] = useState<Draft[] | null>(null);

  const drafts = (managers.data?.managers ?? []).map((manager): Draft => {
    const choice = choices.get(manager.name);
    return {
      ...manager,
      chosenId: choice === undefined ? (manager.agentId ?? manager.suggestedAgentId) : choice,
    };
  });
  const changed = drafts.filter(isPending);
  const options = [
    ...(team.data ? assigneesOf(t, team.data) : []).map(({ id, label, email }) => ({
      value: id,
      label,
      help: email,
    })),
    { value: NO_MATCH, label: t('managers.noMatch') },
  ];

  return (
    <>
      <ListScreen
        narrow
        title={t('assign.title')}
        back="/team"
        header={
          <Column>
            {tabs}
            <Text muted>{t('managers.help')}</Text>
          </Column>
        }
        data={team.data ? drafts : []}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <Card style={styles.manager}>
            <ManagerHeading draft={item} />
            <Select
              hideLabel
              label={t('managers.agentFor', { manager: isolate(item.name) })}
              value={item.chosenId ?? NO_MATCH}
              options={options}
              disabled={!canEdit}
              onChange={(value) =>
                setChoices(new Map(choices).set(item.name, value === NO_MATCH ? null : value))
              }
            />
          </Card>
        )}
        ListEmptyComponent={
          managers.data && team.data ? (
            <EmptyState
              icon="document-text-outline"
              title={t('managers.emptyTitle')}
              help={t('managers.emptyHelp')}
              action={{ label: t('nav.import'), onPress: () => router.push('/import') }}
            />
          ) : (
            <QueryState query={team.data ? managers : team} />
          )
        }
        footer={
          changed.length > 0 && (
            <Button
              label={t('managers.review', { number: changed.length })}
              disabled={!canEdit}
              onPress={() => setReviewing(changed)}
            />
          )
        }
      />
      {reviewing && team.data && (
        <Review team={team.data} drafts={reviewing} onClose={() => setReviewing(null)} />
      )}
    </>
  );
}

/** Confirming would change the match, or place creators who still wait under it. */
function isPending({ chosenId, agentId, waitingIds }: Draft): boolean {
  return chosenId !== agentId || (agentId !== null && waitingIds.length > 0);
}

function ManagerHeading({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { name, creatorCount, waitingIds, chosenId, agentId, suggestedAgentId } = draft;
  return (
    <Column gap={space.xs}>
      <Row spread wrap>
        <Text variant="rowTitle">{name}</Text>
        {chosenId !== null && chosenId === agentId && (
          <Tag tone="green" icon="checkmark" label={t('managers.confirmed')} />
        )}
        {chosenId !== null && chosenId !== agentId && chosenId === suggestedAgentId && (
          <Tag tone="blue" label={t('managers.suggested')} />
        )}
      </Row>
      <Text muted>{t('managers.counts', { creators: creatorCount, waiting: waitingIds.length })}</Text>
    </Column>
  );
}

function Review({
  team,
  drafts,
  onClose,
}: {
  team: Team;
  drafts: Draft[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const roster = useCall('listCreators');
  const match = useAction('matchManagers', { quiet: true });
  const handouts = drafts.map(({ chosenId, waitingIds }) => ({ agentId: chosenId, creatorIds: waitingIds }));

  async function confirm(): Promise<void> {
    const matches = drafts.map(({ name, chosenId }) => ({ name, agentId: chosenId }));
    const outcome = await match.run({ body: { matches } });
    if (!outcome.ok) return;
    toast(outcome.data.moved > 0 ? t('assign.moved', outcome.data) : t('common.saved'));
    onClose();
  }

  return (
    <Sheet
      title={t('managers.title')}
      onClose={onClose}
      footer={<Button label={t('common.confirm')} loading={match.pending} onPress={confirm} />}
    >
      {match.error && <FailureNotice error={match.error} />}
      <Properties>
        {drafts.map(({ name, chosenId }) => (
          <PropertyRow
            key={name}
            label={name}
            value={chosenId ? assigneeName(t, team, chosenId) : t('managers.noMatch')}
          />
        ))}
      </Properties>
      <Loaded query={roster}>
        {({ creators }) => <WorkloadPreview team={team} changes={previewHandouts(creators, handouts)} />}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  manager: { marginBottom: space.md },
});
