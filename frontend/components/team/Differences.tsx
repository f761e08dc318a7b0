import { handoutsOf, type Handout } from '@agency/core/team/assignment';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelection } from '@/components/creators/use-selection';
import { useAgentNames } from '@/components/members/use-agent-names';
import {
  Button,
  Checkbox,
  Column,
  EmptyState,
  ListScreen,
  QueryState,
  Row,
  Text,
  toast,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { isolate } from '@/utils/bidi';
import { declineDifferences, listDifferences } from './endpoints';
import { MoveSheet } from './MoveSheet';
import { TickRow } from './TickRow';

/** The creators whom the portal puts with another agent. The owner moves the ticked ones, or keeps them. */
export function Differences(): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const nameOf = useAgentNames();
  const reading = useRead(listDifferences);
  const decline = useWrite(declineDifferences);
  // Everyone starts ticked.
  const unticked = useSelection();
  const [moving, setMoving] = useState<Handout[] | null>(null);

  const rows = (reading.data?.differences ?? []).map((row) => ({ ...row, id: row.creatorId }));
  const ticked = rows.filter(({ id }) => !unticked.ids.has(id));
  const handouts = handoutsOf(ticked.map(({ id, portalAgentId }) => ({ id, agentId: portalAgentId })));
  const disabled = !canEdit || ticked.length === 0;
  const named = (id: string | null): string => isolate(nameOf(id) ?? '');

  async function keep(): Promise<void> {
    if ((await decline.run({ body: { handouts } })).ok) toast(t('differences.kept'));
  }

  return (
    <>
      <ListScreen
        narrow
        title={t('differences.title')}
        back="/team"
        header={
          rows.length > 0 && (
            <Column>
              <Text muted>{t('differences.help')}</Text>
              <Row spread wrap>
                <Checkbox
                  label={t('assign.selectAll')}
                  value={ticked.length === rows.length}
                  onChange={(on) => unticked.setAll(rows, !on)}
                />
                <Text muted>{t('overview.creatorCount', { count: ticked.length })}</Text>
              </Row>
            </Column>
          )
        }
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TickRow
            creator={item}
            ticked={!unticked.ids.has(item.id)}
            onToggle={() => unticked.toggle(item.id)}
          >
            <Text>{t('assign.fromTo', { from: named(item.agentId), to: named(item.portalAgentId) })}</Text>
            <Text variant="caption" muted numberOfLines={1}>
              {t('differences.inPortal', { name: isolate(item.portalName) })}
            </Text>
          </TickRow>
        )}
        ListEmptyComponent={
          reading.data ? (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('differences.none')}
              action={{ label: t('nav.team'), onPress: () => router.navigate('/team') }}
            />
          ) : (
            <QueryState query={reading} />
          )
        }
        footer={
          rows.length > 0 && (
            <Row wrap>
              <Button
                variant="outlined"
                label={t('differences.keep')}
                disabled={disabled}
                loading={decline.pending}
                onPress={keep}
                style={styles.choice}
              />
              <Button
                label={t('differences.follow')}
                disabled={disabled}
                onPress={() => setMoving(handouts)}
                style={styles.choice}
              />
            </Row>
          )
        }
      />
      {moving && (
        <MoveSheet title={t('differences.title')} handouts={moving} onClose={() => setMoving(null)}>
          <Text muted>
            {t('overview.creatorCount', { count: moving.flatMap(({ creatorIds }) => creatorIds).length })}
          </Text>
        </MoveSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
