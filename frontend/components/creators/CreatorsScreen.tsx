import type { Creator } from '@agency/core/roster/api';
import { isPast } from '@agency/core/pace/display';
import { filterRoster } from '@agency/core/roster/filter';
import { sortRoster } from '@agency/core/roster/sort';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListScreen, QueryState } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useCall } from '@/hooks/use-call';
import { useMonth } from '@/hooks/use-month';
import { useRosterQuery } from './use-roster-query';
import { CreatorRow, useRowHeight } from './CreatorRow';
import { ListCaption } from './ListCaption';
import { RosterActions } from './RosterActions';
import { RosterEmpty } from './RosterEmpty';
import { RosterFilters } from './RosterFilters';
import { RosterTotals } from './RosterTotals';
import { SelectionBar } from './SelectionBar';
import { useAgentNames } from '@/components/members/use-agent-names';
import { useSelection } from './use-selection';

const NOBODY: Creator[] = [];

export default function CreatorsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOwner, canEdit } = useAgency();
  const monthParam = useMonth();
  const query = useRosterQuery();
  const call = useCall('listCreators', { query: monthParam.query });
  const agentName = useAgentNames();
  const rowHeight = useRowHeight();
  const selection = useSelection();
  const [wantsSelection, setWantsSelection] = useState(false);

  const roster = call.data;
  const creators = roster?.creators ?? NOBODY;
  const { key, descending } = query.sort;
  // Sorted apart from the filter, so that a keystroke only has to sift.
  const sorted = useMemo(() => sortRoster(creators, { key, descending }), [creators, key, descending]);
  const shown = roster ? filterRoster(sorted, query.filter, roster) : NOBODY;

  const canSelect = isOwner && canEdit && !!roster && !isPast(roster);
  const selecting = canSelect && wantsSelection;
  const { toggle } = selection;
  const startOrToggle = (id: string): void => {
    setWantsSelection(true);
    toggle(id);
  };
  const endSelecting = (): void => {
    setWantsSelection(false);
    selection.clear();
  };
  const isBlank = !!roster && creators.length === 0 && !roster.movedAway && !monthParam.otherMonth;

  return (
    <ListScreen
      title={t('nav.creators')}
      actions={!isBlank && <RosterActions monthParam={monthParam} filter={query.filter} />}
      header={
        <Column gap={space.md}>
          {!isBlank && <RosterTotals roster={roster} monthParam={monthParam} agent={query.filter.agent} />}
          {roster && creators.length > 0 && (
            <Column gap={0}>
              <RosterFilters roster={roster} query={query} />
              <ListCaption
                shown={shown.length}
                total={creators.length}
                query={query}
                onSelect={canSelect && !selecting ? () => setWantsSelection(true) : undefined}
              />
            </Column>
          )}
        </Column>
      }
      footer={
        selecting && (
          <SelectionBar
            month={monthParam.month}
            selected={sorted.filter(({ id }) => selection.ids.has(id))}
            shown={shown}
            selection={selection}
            onDone={endSelecting}
          />
        )
      }
      data={shown}
      rowHeight={rowHeight}
      windowSize={3}
      keyExtractor={(creator) => creator.id}
      renderItem={({ item }) =>
        roster ? (
          <CreatorRow
            creator={item}
            period={roster}
            linkMonth={monthParam.otherMonth}
            agentLabel={
              isOwner || item.agentId !== null ? agentName(item.agentId) : t('creators.notCredited')
            }
            selected={selecting ? selection.ids.has(item.id) : undefined}
            onToggle={canSelect ? startOrToggle : undefined}
          />
        ) : null
      }
      ListEmptyComponent={
        roster ? (
          <RosterEmpty onClear={creators.length > 0 ? query.clear : undefined} />
        ) : (
          <QueryState query={call} />
        )
      }
    />
  );
}
