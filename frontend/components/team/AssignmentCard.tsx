import type { Creator } from '@agency/core/roster/api';
import type { AssignmentChange } from '@agency/core/team/assignments-api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, Column, Loaded, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { isolate } from '@/utils/bidi';
import { AssignSheet } from './AssignSheet';
import { agentNamer, personName } from '@/components/members/names';

type Props = { creator: Creator };

const AT_FIRST = 3;

/** The creator's agent this month and those before, for the owner. */
export function AssignmentCard({ creator }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { id, agentId } = creator;
  const team = useCall('listAgents');
  const history = useCall('listAssignmentChanges', { params: { id } });
  const [assigning, setAssigning] = useState(false);
  const [showAll, setShowAll] = useState(false);
  const name = team.data ? agentNamer(t, team.data)(agentId) : null;

  return (
    <Card
      title={t('common.agent')}
      icon="person-outline"
      action={
        <Button
          compact
          variant="text"
          label={agentId ? t('assign.reassign') : t('creators.assign')}
          disabled={!canEdit}
          onPress={() => setAssigning(true)}
        />
      }
    >
      {name !== null && (
        <Row>
          {agentId && <Avatar name={name} size={36} />}
          <Text variant="rowTitle" muted={!agentId} style={styles.name}>
            {name}
          </Text>
        </Row>
      )}
      <Loaded query={history}>
        {({ changes }) => (
          <>
            {changes.slice(0, showAll ? undefined : AT_FIRST).map((change, index) => (
              <Change key={changes.length - index} change={change} />
            ))}
            {!showAll && changes.length > AT_FIRST && (
              <Button compact variant="text" label={t('common.showMore')} onPress={() => setShowAll(true)} />
            )}
          </>
        )}
      </Loaded>
      {assigning && <AssignSheet creators={[creator]} onClose={() => setAssigning(false)} />}
    </Card>
  );
}

function Change({ change: { at, from, to, cause } }: { change: AssignmentChange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const byOwner = from && to ? 'moved' : to ? 'assigned' : 'unassigned';
  const names = { from: isolate(personName(t, from)), to: isolate(personName(t, to)) };
  return (
    <Column gap={0} style={styles.change}>
      <Text>{t(`assign.history.${cause === 'owner' ? byOwner : cause}`, names)}</Text>
      <Text variant="caption" muted>
        {format.instant(at)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  change: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
});
