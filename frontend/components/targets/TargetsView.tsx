import type { Month } from '@agency/core/calendar/dates';
import { isAhead, isPast } from '@agency/core/pace/display';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterFilters } from '@/components/creators/RosterFilters';
import { useSelection } from '@/components/creators/use-selection';
import { EmptyState, ListScreen, Screen } from '@/components/ui';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { useAgency } from '@/hooks/use-agency';
import { useLayout } from '@/hooks/use-layout';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useRosterQuery, type RosterQuery } from '@/components/creators/use-roster-query';
import { BulkTargetsSheet } from './BulkTargetsSheet';
import { PasteSheet } from './PasteSheet';
import { PhoneRow } from './PhoneRow';
import { TargetsFooter } from './TargetsFooter';
import { TargetsStatus } from './TargetsStatus';
import { TargetSheet } from './TargetSheet';
import { TargetTable } from './TargetTable';
import { useCellEdits } from './use-cell-edits';
import { useHeading } from './use-heading';
import type { Plan } from './use-target-table';
import { useShownRows } from './use-shown-rows';
import type { Batch } from './use-undo';

/** A month ahead has no diamonds to sort by, so the month before stands in. */
function sortedFor(plan: Plan, query: RosterQuery): RosterQuery {
  return isAhead(plan) && query.sort.key === 'diamonds'
    ? { ...query, sort: { ...query.sort, key: 'lastMonth' } }
    : query;
}

type Props = { plan: Plan; onMonthChange: (month: Month) => void };

/** One month's targets: a table when there is room, and otherwise rows that open a sheet. */
export function TargetsView({ plan, onMonthChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { twoColumns } = useLayout();
  const editable = useAgency().canEdit && !isPast(plan);
  const query = sortedFor(plan, useRosterQuery());
  const selection = useSelection();
  const [lastBatch, setLastBatch] = useState<Batch>();
  const [sheet, setSheet] = useState<'rule' | { pasted: string }>();
  const [wantedMonth, setWantedMonth] = useState<Month>();
  const [editingId, setEditingId] = useState<string>();
  const edits = useCellEdits(plan, setLastBatch);
  const dirty = edits.unsaved.size > 0;
  const guard = useLeaveGuard(dirty);
  const { heading, toolbar } = useHeading(plan.month, (wanted) =>
    dirty && wanted !== plan.month ? setWantedMonth(wanted) : onMonthChange(wanted),
  );
  const rows = useShownRows(edits.rows, query, plan);
  const edited = useMemo(() => ({ ...plan, creators: edits.rows }), [plan, edits.rows]);
  const selected = edits.rows.filter(({ id }) => selection.ids.has(id));
  const editing = plan.creators.find(({ id }) => id === editingId);
  const { month } = plan;

  function applied(batch: Batch): void {
    setLastBatch(batch);
    setSheet(undefined);
    selection.clear();
    rows.release();
  }

  const actions = editable
    ? { onRule: () => setSheet('rule'), onPaste: () => setSheet({ pasted: '' }) }
    : undefined;
  const status = (
    <TargetsStatus
      plan={plan}
      editable={editable}
      edits={edits}
      selection={selection}
      lastBatch={lastBatch}
      onUndone={() => setLastBatch(undefined)}
    />
  );
  const footer = <TargetsFooter rows={edits.rows} month={month} status={status} actions={actions} />;
  const filters = <RosterFilters roster={edited} query={query} />;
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
            period={plan}
            editable={editable}
            query={query}
            selection={selection}
            edits={edits}
            onPaste={(pasted) => setSheet({ pasted })}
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
          creators={selected.length > 0 ? selected : rows.matching}
          month={month}
          onApplied={applied}
          onClose={() => setSheet(undefined)}
        />
      )}
      {typeof sheet === 'object' && (
        <PasteSheet
          plan={plan}
          pasted={sheet.pasted}
          onApplied={applied}
          onClose={() => setSheet(undefined)}
        />
      )}
      {editing && (
        <TargetSheet
          creator={{ ...editing, target: editing.storedTarget }}
          month={month}
          onApplied={setLastBatch}
          onClose={() => setEditingId(undefined)}
        />
      )}
      {wantedMonth && (
        <DiscardDialog
          onDiscard={() => onMonthChange(wantedMonth)}
          onClose={() => setWantedMonth(undefined)}
        />
      )}
      {guard.dialog}
    </>
  );
}
