import type { Month } from '@agency/core/calendar/dates';
import { isPast } from '@agency/core/pace/display';
import type { Creator } from '@agency/core/roster/api';
import { filterRoster } from '@agency/core/roster/filter';
import { sortRoster } from '@agency/core/roster/sort';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAgentNames } from '@/components/members/use-agent-names';
import { useCoverLabel } from '@/components/members/use-cover-label';
import { Column, ListScreen, QueryState } from '@/components/ui';
import { space, widths } from '@/constants/theme';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useMonth } from '@/hooks/use-month';
import { CreatorRow, useRowHeight } from './CreatorRow';
import { ListCaption } from './ListCaption';
import { RosterActions } from './RosterActions';
import { RosterEmpty } from './RosterEmpty';
import { RosterFilters } from './RosterFilters';
import { RosterTableHead, RosterTableRow, useTableRowHeight } from './RosterTable';
import { RosterTotals } from './RosterTotals';
import { SelectionBar, type BulkSheets } from './SelectionBar';
import { tableColumns } from './table-columns';
import { useRoster } from './use-roster';
import { useRosterCues } from './use-roster-cues';
import { useRosterQuery } from './use-roster-query';
import { useSelection } from './use-selection';

const NOBODY: Creator[] = [];
/** The table's head is the list's first row, so that it can stay in view. The screen's heading is child 0. */
const HEAD = 'head';
const STICKY_HEAD = [1];
/** The least height that the heading, totals and filters take. */
const ABOVE_THE_ROWS = 280;

/** The parts that other features add. */
type Props = { ReportButton: ComponentType<{ month: Month }>; sheets: BulkSheets };

export function CreatorsScreen({ ReportButton, sheets }: Props): ReactElement {
  const { t } = useTranslation();
  const { agency, isOwner, canEdit } = useAgency();
  const { width, wide, gutter } = useLayout();
  const { height } = useWindowDimensions();
  const monthParam = useMonth();
  const query = useRosterQuery();
  const { filter } = query;
  const { key, descending } = query.sort;
  const call = useRoster(monthParam.month);
  const roster = call.data;
  const creators = roster?.creators ?? NOBODY;
  const { followUps, detailOf } = useRosterCues(
    filter.view,
    !!monthParam.otherMonth || creators.length === 0,
  );
  const agentName = useAgentNames();
  const coverLabel = useCoverLabel();
  const cardHeight = useRowHeight(detailOf('') !== undefined);
  const tableRowHeight = useTableRowHeight();
  const selection = useSelection();
  const [wantsSelection, setWantsSelection] = useState(false);

  // Kept apart from the roster, so that a change to one creator redraws one row.
  const [month, today] = [roster?.month ?? monthParam.month, roster?.today ?? agency.today];
  const period = useMemo(() => ({ month, today }), [month, today]);
  const hasTargets = creators.some(({ target }) => target !== null);
  const room = Math.min(widths.content, width - 2 * gutter);
  const columns = useMemo(() => tableColumns(room, hasTargets, !isPast(period)), [room, hasTargets, period]);
  // Sorted apart from the filter, so that a keystroke only has to sift.
  const sorted = useMemo(() => sortRoster(creators, { key, descending }), [creators, key, descending]);
  const shown = filterRoster(sorted, filter, { ...period, followUps });
  const rowHeight = wide ? tableRowHeight : cardHeight;
  // While keys come in, only a screenful is drawn.
  const drawn = query.typing ? shown.slice(0, Math.ceil((height - ABOVE_THE_ROWS) / rowHeight)) : shown;
  const hasHead = wide && shown.length > 0;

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

  function row(creator: Creator): ReactElement {
    const props = {
      creator,
      period,
      linkMonth: monthParam.otherMonth,
      agentLabel:
        isOwner || creator.agentId !== null ? agentName(creator.agentId) : t('creators.notCredited'),
      coverLabel: coverLabel(creator.agentId),
      sortKey: key,
      detail: detailOf(creator.id),
      selected: selecting ? selection.ids.has(creator.id) : undefined,
      onToggle: canSelect ? startOrToggle : undefined,
    };
    return wide ? <RosterTableRow {...props} columns={columns} /> : <CreatorRow {...props} />;
  }

  return (
    <ListScreen<Creator | typeof HEAD>
      title={t('nav.creators')}
      contentContainerStyle={wide && styles.content}
      actions={
        !isBlank && (
          <RosterActions
            monthParam={monthParam}
            filter={filter}
            report={<ReportButton month={monthParam.month} />}
          />
        )
      }
      header={
        <Column gap={space.xs} style={styles.header}>
          {!isBlank && <RosterTotals roster={roster} monthParam={monthParam} agent={filter.agent} />}
          {roster && creators.length > 0 && (
            <Column gap={0}>
              <RosterFilters
                roster={roster}
                query={query}
                followUps={followUps}
                onSelect={canSelect && !selecting ? () => setWantsSelection(true) : undefined}
              />
              <ListCaption shown={shown.length} total={creators.length} query={query} />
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
            sheets={sheets}
            onDone={endSelecting}
          />
        )
      }
      data={hasHead ? [HEAD, ...drawn] : drawn}
      stickyHeaderIndices={wide ? STICKY_HEAD : undefined}
      rowHeight={rowHeight}
      initialNumToRender={wide ? 12 : 6}
      maxToRenderPerBatch={wide ? 10 : 4}
      windowSize={wide ? 2 : 3}
      // By place, so that a search fills the rows that are there and does not build new ones.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) =>
        item === HEAD ? (
          <RosterTableHead columns={columns} sort={query.sort} setSort={query.setSort} />
        ) : (
          row(item)
        )
      }
      ListEmptyComponent={
        roster ? (
          <RosterEmpty onClear={creators.length > 0 ? query.clear : undefined} isPast={isPast(roster)} />
        ) : (
          <QueryState query={call} />
        )
      }
    />
  );
}

// Tighter than other screens, so that ten creators show on a laptop and five on a phone.
const styles = StyleSheet.create({
  content: { paddingTop: space.xs },
  header: { marginTop: -space.xs, marginBottom: -space.sm },
});
