import type { Creator } from '@agency/core/roster/api';
import type { Member } from '@agency/core/team/api';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listMembers } from '@/components/members/endpoints';
import { agentNamer, memberNamer } from '@/components/members/names';
import { Avatar, Button, Card, Column, Loaded, Row, Text } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { isolate } from '@/utils/bidi';
import { AssignSheet } from './AssignSheet';
import { listAssignmentChanges } from './endpoints';
import { ScheduledMoves } from './ScheduledMoves';

type Props = { creator: Creator };

/** The creator's agent this month, for the owner. Those before are read when asked for. */
export function AssignmentCard({ creator }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const { id, agentId } = creator;
  const members = useRead(listMembers).data?.members;
  const [assigning, setAssigning] = useState(false);
  const [showsHistory, setShowsHistory] = useState(false);
  const name = members ? agentNamer(t, members)(agentId) : '';

  return (
    <Card
      title={t('common.agent')}
      icon="person-outline"
      action={
        <Button
          compact
          variant="text"
          label={agentId ? t('assign.reassign') : t('assign.confirm')}
          disabled={!canEdit}
          onPress={() => setAssigning(true)}
        />
      }
    >
      <Row wrap>
        {agentId && members && <Avatar name={name} size={36} />}
        <Text variant="rowTitle" muted={!agentId} style={styles.name}>
          {name}
        </Text>
        {!showsHistory && (
          <Button
            compact
            variant="text"
            label={t('assign.showHistory')}
            onPress={() => setShowsHistory(true)}
          />
        )}
      </Row>
      <ScheduledMoves creatorId={id} />
      {showsHistory && members && <History creatorId={id} members={members} />}
      {assigning && <AssignSheet creators={[creator]} onClose={() => setAssigning(false)} />}
    </Card>
  );
}

function History({ creatorId, members }: { creatorId: string; members: Member[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const history = useRead(listAssignmentChanges, { params: { id: creatorId } });
  const nameOf = memberNamer(t, members);
  if (history.data?.changes.length === 0) return <Text muted>{t('activity.emptyTitle')}</Text>;
  return (
    <Loaded query={history}>
      {({ changes }) =>
        changes.map(({ at, from, to, cause }, index) => {
          const byOwner = from && to ? 'moved' : to ? 'assigned' : 'unassigned';
          const names = { from: isolate(nameOf(from?.id ?? null)), to: isolate(nameOf(to?.id ?? null)) };
          return (
            <Column key={changes.length - index} gap={0} style={styles.change}>
              <Text>
                {t(`assign.history.${cause === 'owner' || cause === 'scheduled' ? byOwner : cause}`, names)}
              </Text>
              <Text variant="caption" muted>
                {format.instant(at)}
              </Text>
            </Column>
          );
        })
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  change: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
});
