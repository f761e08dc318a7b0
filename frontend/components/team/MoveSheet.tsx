import { addMonths, firstDayOf, monthOf } from '@agency/core/calendar/dates';
import { previewHandouts, type Handout } from '@agency/core/team/assignment';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@/components/creators/use-roster';
import { Button, FailureNotice, Segmented, Sheet, Text, toast } from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { failureText } from '@/services/failure';
import { write } from '@/store/endpoints';
import { assignHandouts, undoAssignments } from './endpoints';
import { MovePreview } from './MovePreview';

type Props = {
  title: string;
  handouts: Handout[];
  onClose: () => void;
  onMoved?: () => void;
  /** Says who moves, and where to. */
  children: ReactNode;
};

/** Asks when a move starts, shows what it changes, and makes it with an offer to undo. */
export function MoveSheet({ title, handouts, onClose, onMoved, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, canEdit } = useAgency();
  const creators = useRoster().data?.creators ?? [];
  const assign = useWrite(assignHandouts, { quiet: true });
  const thisMonth = monthOf(agency.today);
  const nextMonth = addMonths(thisMonth, 1);
  // A month and not a flag, so that a sheet left open over midnight on the 1st does not wait a further month.
  const [chosenMonth, setChosenMonth] = useState(thisMonth);
  const later = chosenMonth === nextMonth;
  const date = format.day(firstDayOf(nextMonth));

  async function undo(batchId: string): Promise<void> {
    const outcome = await write(undoAssignments, { body: { batchId } });
    if (!outcome.ok) toast(failureText(t, outcome.error), { tone: 'red' });
    else toast(t(outcome.data.moved > 0 ? 'assign.undone' : 'assign.notUndone'));
  }

  async function confirm(): Promise<void> {
    const outcome = await assign.run({ body: { handouts, fromMonth: later ? nextMonth : undefined } });
    if (!outcome.ok) return;
    const { moved: count, batchId } = outcome.data;
    toast(later ? t('assign.willMove', { count, date }) : t('assign.moved', { count }), {
      action: { label: t('common.undo'), onPress: () => undo(batchId) },
    });
    onMoved?.();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={assign.error} />
          <Button
            label={handouts[0]?.agentId === null ? t('assign.unassign') : t('assign.confirm')}
            disabled={!canEdit || previewHandouts(creators, handouts).length === 0}
            loading={assign.pending}
            onPress={confirm}
          />
        </>
      }
    >
      {children}
      {agency.seatsUsed > 0 && (
        <>
          <Segmented
            label={t('assign.when')}
            value={later ? nextMonth : thisMonth}
            onChange={setChosenMonth}
            options={[
              { value: thisMonth, label: t('assign.now') },
              { value: nextMonth, label: t('assign.nextMonth') },
            ]}
          />
          <Text variant="caption" muted>
            {later ? t('assign.nextMonthHelp', { date }) : t('assign.nowHelp')}
          </Text>
        </>
      )}
      <MovePreview handouts={handouts} later={later} />
    </Sheet>
  );
}
