import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, EmptyState, QueryState, Row, Select, Tag, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { isolate } from '@/utils/bidi';
import { AssignList } from './AssignList';
import { MatchReview, type Draft } from './MatchReview';
import { assigneesOf } from '@/components/members/names';

const NO_MATCH = 'none';

export function ManagerMatches(): ReactElement {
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
      <AssignList
        tab="managers"
        header={<Text muted>{t('managers.help')}</Text>}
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
        <MatchReview team={team.data} drafts={reviewing} onClose={() => setReviewing(null)} />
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

const styles = StyleSheet.create({
  manager: { marginBottom: space.md },
});
