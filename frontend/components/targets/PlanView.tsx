import { isPast } from '@agency/core/pace-display';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RosterFilters } from '@/components/creators/RosterFilters';
import { EmptyState, ListScreen, Screen, Text } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useLayout } from '@/hooks/use-layout';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useRosterQuery } from '@/hooks/use-roster-query';
import { BulkTargetsSheet } from './BulkTargetsSheet';
import { PasteSheet } from './PasteSheet';
import { PhoneRow } from './PhoneRow';
import { FooterStatus, PlanFooter } from './PlanFooter';
import { TargetSheet } from './TargetSheet';
import { TargetTable } from './TargetTable';
import { useCellEdits } from './use-cell-edits';
import type { Plan } from './use-plan';
import { useSelection } from './use-selection';
import { useShownRows } from './use-shown-rows';
import { useUndo, type Batch } from './use-undo';

type Props = {
  plan: Plan;
  heading: Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'actions'>;
  toolbar: ReactNode;
};

/** One month's targets: a table when there is room, and otherwise rows that open a sheet. */
export function PlanView({ plan, heading, toolbar }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { twoColumns } = useLayout();
  const editable = useAgency().canEdit && !isPast(plan);
  const query = useRosterQuery();
  const selection = useSelection();
  const undoing = useUndo();
  const [lastBatch, setLastBatch] = useState<Batch>();
  const [sheet, setSheet] = useState<'rule' | 'paste'>();
  const [editingId, setEditingId] = useState<string>();
  const edits = useCellEdits(plan, setLastBatch);
  const guard = useLeaveGuard(edits.unsaved.size > 0);
  const { shown, matching, hold, release } = useShownRows(edits.rows, query, plan);
  const selected = edits.rows.filter(({ id }) => selection.ids.has(id));
  const editing = plan.creators.find(({ id }) => id === editingId);
  const { month } = plan;

  function applied(batch: Batch): void {
    setLastBatch(batch);
    setSheet(undefined);
    selection.clear();
    release();
  }

  async function undo(batchId: string): Promise<void> {
    if (await undoing.undo(batchId)) setLastBatch(undefined);
  }

  function status(): ReactElement | null {
    const counted = (number: number): { number: string } => ({ number: format.number(number) });
    if (isPast(plan)) return <Text variant="caption">{t('targets.closed')}</Text>;
    if (edits.unsaved.size > 0) {
      const discard = (): void => edits.discard(...edits.unsaved.keys());
      return (
        <FooterStatus
          problem
          text={t('targets.unsaved', counted(edits.unsaved.size))}
          action={t('common.clear')}
          onPress={discard}
        />
      );
    }
    if (selected.length > 0) {
      return (
        <FooterStatus
          text={t('targets.selected', counted(selected.length))}
          action={t('common.clear')}
          onPress={selection.clear}
        />
      );
    }
    if (lastBatch?.batchId) {
      const { batchId, changed } = lastBatch;
      return (
        <FooterStatus
          text={t('targets.changed', counted(changed))}
          action={t('common.undo')}
          loading={undoing.pending}
          onPress={() => undo(batchId)}
        />
      );
    }
    return twoColumns && editable ? <Text variant="caption">{t('targets.keys')}</Text> : null;
  }

  const actions = editable ? { onRule: () => setSheet('rule'), onPaste: () => setSheet('paste') } : undefined;
  const footer = <PlanFooter rows={edits.rows} month={month} status={status()} actions={actions} />;
  const filters = <RosterFilters roster={{ ...plan, creators: edits.rows }} query={query} />;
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
            rows={shown}
            period={plan}
            editable={editable}
            query={query}
            selection={selection}
            edits={edits}
            onEditing={hold}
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
          data={shown}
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
          creators={selected.length > 0 ? selected : matching}
          month={month}
          onApplied={applied}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'paste' && (
        <PasteSheet plan={plan} onApplied={applied} onClose={() => setSheet(undefined)} />
      )}
      {editing && (
        <TargetSheet
          creator={{ ...editing, target: editing.storedTarget }}
          month={month}
          onApplied={setLastBatch}
          onClose={() => setEditingId(undefined)}
        />
      )}
      {guard.dialog}
    </>
  );
}
