import type { Month } from '@agency/core/calendar/dates';
import { goalsApi } from '@agency/core/goals/api';
import { readFormNumber } from '@agency/core/targets/measures';
import { growthOf, sumOf, type TargetRow } from '@agency/core/targets/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setGoal } from '@/components/goals/endpoints';
import { NumberField, Properties, PropertyRow, SaveButton, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import { useTargetWording } from './wording';

const goalField = goalsApi.setGoal.body.pick({ diamondsGoal: true });

type Props = {
  title: string;
  month: Month;
  agentId: string | null;
  goal: number | undefined;
  /** The creators who count towards it. */
  rows: TargetRow[];
  onClose: () => void;
};

export function GoalSheet({ title, month, agentId, goal, rows, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const write = useWrite(setGoal, { quiet: true });
  const stored = wording.typed(goal);
  const numberIn = (text: string): number | null => readFormNumber(text, format.locale, stored);
  const form = useSavingForm({
    schema: goalField,
    values: { diamondsGoal: stored },
    toInput: (typed) => ({ diamondsGoal: numberIn(typed.diamondsGoal) }),
    save: ({ body, edits }) => write.run({ body: { month, agentId, ...body, was: edits.was } }),
    onSaved: onClose,
  });
  const lastResult = sumOf(rows, 'lastResult');
  const growth = growthOf({ target: numberIn(form.values.diamondsGoal) || null, lastResult });
  const estimated = rows.some((row) => row.estimated);
  return (
    <Sheet title={title} onClose={onClose} dirty={form.dirty} footer={<SaveButton form={form} />}>
      <NumberField
        {...form.text('diamondsGoal')}
        label={t('goals.goalIn', { month: format.month(month) })}
        help={goal === undefined ? undefined : t('goals.emptyRemoves')}
        onSubmitEditing={form.submit}
        autoFocus
        selectTextOnFocus
      />
      <Properties>
        <PropertyRow label={wording.lastResult(month, estimated)} value={format.number(lastResult)} />
        <PropertyRow label={t('targets.versusLast')} value={wording.growth(growth)} />
        <PropertyRow label={t('goals.targetsTotal')} value={format.number(sumOf(rows, 'target'))} />
      </Properties>
    </Sheet>
  );
}
