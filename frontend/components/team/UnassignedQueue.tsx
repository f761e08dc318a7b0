import type { Creator } from '@agency/core/roster/api';
import { naturalSort, sortRoster } from '@agency/core/roster/sort';
import { searchFor } from '@agency/core/text/search';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterEmpty } from '@/components/creators/RosterEmpty';
import { useRoster } from '@/components/creators/use-roster';
import { useSelection } from '@/components/creators/use-selection';
import { Button, Checkbox, Column, EmptyState, QueryState, Row, SearchField, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { AssignList } from './AssignList';
import { AssignSheet } from './AssignSheet';
import { TickRow } from './TickRow';

type Props = { to?: string };

export function UnassignedQueue({ to }: Props): ReactElement {
  const { t } = useTranslation();
  const { canEdit } = useAgency();
  const roster = useRoster();
  const [search, setSearch] = useState('');
  const selection = useSelection();
  const [assigning, setAssigning] = useState<Creator[] | null>(null);

  const waiting = roster.data?.creators.filter(
    ({ agentId, status }) => agentId === null && status === 'active',
  );
  const queue = sortRoster(waiting ?? [], naturalSort('diamonds'));
  const shown = queue.filter(searchFor(search));
  const selected = queue.filter(({ id }) => selection.ids.has(id));

  const empty = !roster.data ? (
    <QueryState query={roster} />
  ) : queue.length > 0 ? (
    <RosterEmpty onClear={() => setSearch('')} />
  ) : roster.data.creators.length === 0 ? (
    <RosterEmpty />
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
      <AssignList
        tab="queue"
        header={
          queue.length > 0 && (
            <>
              <SearchField label={t('creators.search')} value={search} onChangeText={setSearch} />
              <Row spread>
                <Checkbox
                  label={t('assign.selectAll')}
                  value={selection.hasAll(shown)}
                  onChange={(on) => selection.setAll(shown, on)}
                />
                <Text muted>{t('overview.creatorCount', { count: shown.length })}</Text>
              </Row>
            </>
          )
        }
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QueueRow
            creator={item}
            ticked={selection.ids.has(item.id)}
            onToggle={() => selection.toggle(item.id)}
          />
        )}
        ListEmptyComponent={empty}
        footer={
          queue.length > 0 && (
            <Button
              label={
                selected.length > 0 ? t('assign.selected', { count: selected.length }) : t('assign.confirm')
              }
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
          onAssigned={selection.clear}
          onClose={() => setAssigning(null)}
        />
      )}
    </>
  );
}

type RowProps = { creator: Creator; ticked: boolean; onToggle: () => void };

function QueueRow({ creator, ticked, onToggle }: RowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = (
    <Column gap={0}>
      <Text variant="strong" align="end">
        {format.number(creator.diamonds)}
      </Text>
      <Text variant="caption" muted align="end">
        {creator.target === null ? t('pace.no_target') : t('assign.target', { target: creator.target })}
      </Text>
    </Column>
  );
  return <TickRow creator={creator} ticked={ticked} onToggle={onToggle} trailing={figures} />;
}
