import type { Month } from '@agency/core/calendar/dates';
import { isAhead, isPast } from '@agency/core/pace/display';
import type { Batch } from '@agency/core/targets/api';
import { TARGET_MEASURES, type TargetMeasure } from '@agency/core/targets/measures';
import { withSaved } from '@agency/core/targets/table';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterFilters } from '@/components/creators/RosterFilters';
import { useRosterQuery, type RosterQuery } from '@/components/creators/use-roster-query';
import { useSelection } from '@/components/creators/use-selection';
import { EmptyState, ListScreen, Screen } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { BulkTargetsSheet } from './BulkTargetsSheet';
import { PasteSheet } from './PasteSheet';
import { PhoneRow } from './PhoneRow';
import { TargetsFooter } from './TargetsFooter';
import { RowSheet } from './TargetSheet';
import { TargetsStatus } from './TargetsStatus';
import { TargetTable } from './TargetTable';
import type { CellEdit, CellEdits } from './use-cell-edits';
import { useHeading } from './use-heading';
import { useShownRows } from './use-shown-rows';
import type { MonthTable } from './use-target-table';
import type { UndoHistory } from './use-undo';

const DIAMONDS_ALONE = ['diamonds'] as const;

/** A month ahead has no diamonds to sort by, so the month before stands in. */
function sortedFor(table: MonthTable, query: RosterQuery): RosterQuery {
  return isAhead(table) && query.sort.key === 'diamonds'
    ? { ...query, sort: { ...query.sort, key: 'lastMonth' } }
    : query;
}

/** The table as it will be once the cells on their way are saved. */
function withEdits(table: MonthTable, saving: readonly CellEdit[]): MonthTable {
  if (saving.length === 0) return table;
  const creators = table.creators.map((stored) =>
    saving.reduce(
      (row, edit) => (edit.row.id === row.id ? withSaved(row, { [edit.measure]: edit.target }, table) : row),
      stored,
    ),
  );
  return { ...table, creators };
}

type Props = {
  table: MonthTable;
  edits: CellEdits;
  history: UndoHistory;
  onMonthChange: (month: Month) => void;
};

/** One month's targets: a table when there is room, and otherwise rows that open a sheet. */
export function TargetsView({ table: stored, edits, history, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const table = useMemo(() => withEdits(stored, edits.saving), [stored, edits.saving]);
  const { month, creators } = table;
  const editable = useAgency().canEdit && !isPast(table);
  const query = sortedFor(table, useRosterQuery());
  const selection = useSelection();
  const [sheet, setSheet] = useState<'rule' | { pasted?: string; untitled?: TargetMeasure }>();
  const [editingId, setEditingId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  if (!showsAll && creators.some((row) => row.daysTarget ?? row.hoursTarget)) setShowsAll(true);
  const { heading, toolbar } = useHeading(month, onMonthChange);
  const rows = useShownRows(creators, query, table);
  const selected = creators.filter(({ id }) => selection.ids.has(id));
  const editing = creators.find(({ id }) => id === editingId);
  const close = (): void => setSheet(undefined);

  function applied(batch: Batch): void {
    history.add(month, batch);
    selection.clear();
    rows.release();
  }

  const actions = {
    onRule: () => setSheet('rule'),
    onPaste: () => setSheet({}),
    onMoreColumns: twoColumns && !showsAll ? () => setShowsAll(true) : undefined,
  };
  const footer = (
    <TargetsFooter
      rows={creators}
      month={month}
      status={<TargetsStatus period={table} {...{ editable, edits, history, selection }} />}
      actions={editable ? actions : undefined}
    />
  );
  const filters = <RosterFilters roster={table} query={query} />;
  const empty = (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      action={{ label: t('common.clear'), onPress: query.clear }}
    />
  );
  return (
    <>
      {twoColumns ? (
        <Screen {...heading} fill footer={footer}>
          {filters}
          <TargetTable
            rows={rows}
            measures={showsAll ? TARGET_MEASURES : DIAMONDS_ALONE}
            period={table}
            editable={editable}
            query={query}
            selection={selection}
            edits={edits}
            onPaste={(pasted, untitled) => setSheet({ pasted, untitled })}
            empty={empty}
          />
        </Screen>
      ) : (
        <ListScreen
          {...heading}
          footer={footer}
          header={
            <>
              {toolbar}
              {filters}
            </>
          }
          data={rows.shown}
          keyExtractor={(row) => row.id}
          ListEmptyComponent={empty}
          renderItem={({ item }) => (
            <PhoneRow
              row={item}
              editable={editable}
              selected={selection.ids.has(item.id)}
              onToggle={() => selection.toggle(item.id)}
              onEdit={() => setEditingId(item.id)}
            />
          )}
        />
      )}
      {sheet === 'rule' && (
        <BulkTargetsSheet
          creators={selected.length > 0 ? selected : rows.shown}
          month={month}
          onApplied={applied}
          onClose={close}
        />
      )}
      {typeof sheet === 'object' && (
        <PasteSheet {...sheet} table={table} onApplied={applied} onClose={close} />
      )}
      {editing && (
        <RowSheet
          row={editing}
          month={month}
          onApplied={(batch) => history.add(month, batch)}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </>
  );
}
