import type { Creator } from '@agency/core/api/creators';
import { searchFor } from '@agency/core/search';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nameOf } from '@/components/creators/pace-look';
import {
  Button,
  Checkbox,
  Column,
  EmptyState,
  Handle,
  Icon,
  ListScreen,
  QueryState,
  Row,
  SearchField,
  Text,
  Touchable,
} from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useFormat } from '@/hooks/use-format';
import { AssignSheet } from './AssignSheet';

type Props = { tabs: ReactElement; to?: string };

export function UnassignedQueue({ tabs, to }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const roster = useCall('listCreators');
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [assigning, setAssigning] = useState<Creator[] | null>(null);

  const queue = (roster.data?.creators ?? [])
    .filter(({ agentId, status }) => agentId === null && status === 'active')
    .sort((a, b) => (b.diamonds ?? 0) - (a.diamonds ?? 0) || (a.handle < b.handle ? -1 : 1));
  const shown = queue.filter(searchFor(search));
  const selected = queue.filter(({ id }) => ticked.has(id));

  function tick(creators: readonly Creator[], on: boolean): void {
    const next = new Set(ticked);
    for (const { id } of creators) {
      if (on) next.add(id);
      else next.delete(id);
    }
    setTicked(next);
  }

  const empty = !roster.data ? (
    <QueryState query={roster} />
  ) : queue.length > 0 ? (
    <EmptyState icon="search-outline" title={t('creators.empty.noMatchTitle')} />
  ) : roster.data.creators.length === 0 ? (
    <EmptyState
      icon="people-outline"
      title={t('creators.empty.ownerTitle')}
      help={t('creators.empty.ownerHelp')}
      action={{ label: t('nav.import'), onPress: () => router.push('/import') }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('assign.emptyTitle')}
      help={t('assign.emptyHelp')}
      action={{ label: t('nav.creators'), onPress: () => router.navigate('/creators') }}
    />
  );

  return (
    <>
      <ListScreen
        narrow
        title={t('assign.title')}
        back="/team"
        header={
          <Column>
            {tabs}
            {queue.length > 0 && (
              <>
                <SearchField label={t('creators.search')} value={search} onChangeText={setSearch} />
                <Row spread>
                  <Checkbox
                    label={t('creators.selectAll')}
                    value={shown.length > 0 && shown.every(({ id }) => ticked.has(id))}
                    onChange={(on) => tick(shown, on)}
                  />
                  <Text muted>{t('overview.creatorCount', { number: shown.length })}</Text>
                </Row>
              </>
            )}
          </Column>
        }
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QueueRow creator={item} ticked={ticked.has(item.id)} onTick={(on) => tick([item], on)} />
        )}
        ListEmptyComponent={empty}
        footer={
          queue.length > 0 && (
            <Button
              label={t('assign.selected', { number: selected.length })}
              disabled={!canEdit || selected.length === 0}
              onPress={() => setAssigning(selected)}
            />
          )
        }
      />
      {assigning && (
        <AssignSheet
          creators={assigning}
          to={to}
          onAssigned={() => setTicked(new Set())}
          onClose={() => setAssigning(null)}
        />
      )}
    </>
  );
}

type RowProps = { creator: Creator; ticked: boolean; onTick: (on: boolean) => void };

function QueueRow({ creator, ticked, onTick }: RowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      onPress={() => onTick(!ticked)}
      style={[styles.row, ticked && styles.ticked]}
    >
      <Icon
        name={ticked ? 'checkbox' : 'square-outline'}
        size={24}
        color={ticked ? colors.primary : colors.outline}
      />
      <Column gap={0} style={styles.name}>
        <Text variant="rowTitle" numberOfLines={1}>
          {nameOf(creator)}
        </Text>
        <Handle handle={creator.handle} variant="caption" muted numberOfLines={1} />
      </Column>
      <Column gap={0}>
        <Text variant="strong" align="end">
          {format.number(creator.diamonds)}
        </Text>
        <Text variant="caption" muted align="end">
          {creator.target === null ? t('pace.no_target') : t('assign.target', { target: creator.target })}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.primary },
  name: { flex: 1 },
});
