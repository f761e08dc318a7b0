import { previewShares, totalAfter } from '@agency/core/targets/proposals';
import { naturalSort, sortRoster } from '@agency/core/roster/sort';
import { USUAL_STEP } from '@agency/core/targets/rules';
import type { TargetRow } from '@agency/core/targets/table';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalGap } from '@/components/goals/GoalGap';
import { Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { ApplyChanges } from './ApplyChanges';
import { ChangeList, SkippedNotes } from './ChangeList';
import { StepSelect } from './RuleForm';
import type { MonthTable } from './use-target-table';
import { useUndo } from './use-undo';

type Props = { table: MonthTable; rows: TargetRow[]; goal: number; onClose: () => void };

/** Turns a goal into targets for `rows`, in proportion to what each earned last month. */
export function ShareGoalSheet({ table, rows, goal, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { announce } = useUndo();
  const [step, setStep] = useState(USUAL_STEP);
  const { changes, skipped } = previewShares(sortRoster(rows, naturalSort('lastMonth')), goal, step);
  return (
    <Sheet
      fill
      title={t('goals.share')}
      onClose={onClose}
      footer={<ApplyChanges table={table} changes={changes} onApplied={announce} onClose={onClose} />}
    >
      <ChangeList changes={changes}>
        <Text muted>{t('goals.shareHelp', { goal: format.number(goal) })}</Text>
        <StepSelect value={step} onChange={setStep} />
        {rows.some((row) => row.estimated) && <Text variant="caption">{t('targets.rule.estimated')}</Text>}
        <SkippedNotes skipped={skipped} />
        <GoalGap goal={goal} targets={totalAfter(rows, changes)} />
      </ChangeList>
    </Sheet>
  );
}
