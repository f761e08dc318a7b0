import type { Month } from '@agency/core/calendar/dates';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Screen, useLeaveGuard } from '@/components/ui';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { useAgency } from '@/hooks/use-agency';
import { useMonth } from '@/hooks/use-month';
import { TargetsView } from './TargetsView';
import { useCellEdits } from './use-cell-edits';
import { useHeading } from './use-heading';
import { useTargetTable } from './use-target-table';
import { useUndoHistory } from './use-undo';

/** Pressing a link saves the cell that was being typed in, and that is no reason to ask. */
const USUAL_SAVE_MS = 500;

function useLasting(condition: boolean, milliseconds: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? milliseconds : 0);
    return () => clearTimeout(timer);
  }, [condition, milliseconds]);
  return condition && lasted;
}

function OwnersTargets(): ReactElement {
  const { t } = useTranslation();
  const { month: wanted, setMonth } = useMonth();
  const [picked, setPicked] = useState<Month>();
  const history = useUndoHistory();
  const edits = useCellEdits(history);
  const hasRefused = edits.refused.length > 0;
  const isSlow = useLasting(edits.saving.length > 0, USUAL_SAVE_MS);
  const guard = useLeaveGuard(hasRefused || isSlow);
  // A month stays on show while it has cells that are not saved, even if it has ended meanwhile.
  const month = (edits.refused[0] ?? edits.saving[0])?.month ?? wanted;
  const table = useTargetTable(month);

  function pick(other: Month): void {
    setPicked(other);
    setMonth(other);
  }

  const { heading, toolbar } = useHeading(month, pick);
  const upload = { label: t('nav.import'), onPress: () => router.push('/import') };
  return (
    <>
      {table.data && table.data.creators.length > 0 ? (
        <TargetsView key={month} table={table.data} edits={edits} history={history} onMonthChange={pick} />
      ) : (
        <Screen {...heading}>
          {toolbar}
          {table.data ? (
            <EmptyState
              icon="flag-outline"
              title={t('targets.empty')}
              help={t('targets.emptyHelp')}
              action={upload}
            />
          ) : (
            <QueryState query={table} />
          )}
        </Screen>
      )}
      {hasRefused && picked === wanted && wanted !== month && (
        <DiscardDialog onDiscard={() => edits.discard()} onClose={() => pick(month)} />
      )}
      {guard.dialog}
    </>
  );
}

export default function TargetsScreen(): ReactElement {
  return useAgency().isOwner ? <OwnersTargets /> : <Redirect href="/creators" />;
}
