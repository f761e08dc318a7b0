import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { Creator } from '@agency/core/roster/api';
import type { Batch } from '@agency/core/targets/api';
import { editOf, targetsOf, withTargetsOf } from '@agency/core/targets/edits';
import {
  byMeasure,
  readFormNumber,
  someTargets,
  TARGET_MEASURES,
  targetValue,
} from '@agency/core/targets/measures';
import type { TargetMeasure, Targets } from '@agency/core/targets/measures';
import { outcomeOf, USUAL_STEP, type TargetRule } from '@agency/core/targets/rules';
import { growthOf, tableRows, type TargetRow } from '@agency/core/targets/table';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameOf } from '@/components/pace/pace-look';
import {
  Button,
  Chip,
  ChipRow,
  NumberField,
  Properties,
  PropertyRow,
  SaveButton,
  Sheet,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import type { Outcome } from '@/services/failure';
import { isolate } from '@/utils/bidi';
import { setTargets } from './endpoints';
import { FieldRow } from './FieldRow';
import { LevelChips } from './LevelChips';
import { useTargetTable } from './use-target-table';
import { useUndo } from './use-undo';
import { currentTargetsIn, useTargetWording } from './wording';

const SUGGESTED_RAISES = [0, 10, 25];

const targetFields = z.object(byMeasure((measure) => targetValue[measure].nullable()));

type SuggestionProps = { row: TargetRow; month: Month; onChoose: (text: string) => void };

function Suggestions({ row, month, onChoose }: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const wording = useTargetWording();
  const { tierFloors } = useAgency().agency;

  function chip(label: string, rule: TargetRule): ReactElement | false {
    const outcome = outcomeOf(rule, 'diamonds', row, { month, tierFloors });
    return (
      'target' in outcome && (
        <Chip key={label} label={label} onPress={() => onChoose(wording.typed(outcome.target))} />
      )
    );
  }

  return (
    <ChipRow>
      {SUGGESTED_RAISES.map((raise) =>
        chip(raise === 0 ? t('figures.lastMonth') : wording.growth(raise / 100), {
          kind: 'last_result',
          percent: String(raise),
          step: USUAL_STEP,
        }),
      )}
      {(['keep_tier', 'next_tier'] as const).map((kind) => chip(t(`targets.rule.${kind}`), { kind }))}
    </ChipRow>
  );
}

type Props = {
  month: Month;
  onClose: () => void;
  /** For a screen that offers the undo itself. */
  onApplied?: (batch: Batch) => void;
};

/** One creator's targets, beside last month's result and the daily pace that the typed value would need. */
export function RowSheet({ row, month, onClose, onApplied }: Props & { row: TargetRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { today } = useAgency().agency;
  const write = useWrite(setTargets, { quiet: true });
  const { announce } = useUndo();
  // What the owner saw, which a refresh behind the sheet must not replace.
  const [seen, setSeen] = useState(row.stored);
  const [opened] = useState(byMeasure((measure) => wording.typed(row.stored[measure])));
  const [showsAll, setShowsAll] = useState(false);
  const numbersIn = (typed: typeof opened): Targets =>
    byMeasure((measure) => readFormNumber(typed[measure], format.locale, opened[measure]));

  async function save({ body }: { body: Targets }): Promise<Outcome<Batch>> {
    const edited = someTargets((measure) =>
      form.values[measure] === opened[measure] ? undefined : body[measure],
    );
    const targets = Object.keys(edited).length > 0 ? [editOf(row.id, edited, seen)] : [];
    const outcome = await write.run({ body: { month, targets } });
    const current = outcome.ok ? undefined : currentTargetsIn(outcome.error);
    setSeen({ ...seen, ...current });
    for (const measure of TARGET_MEASURES) {
      const value = current?.[measure];
      if (measure in edited && value !== undefined && value !== seen[measure]) {
        form.setError(measure, t('targets.stale', { value: wording.target(value) }));
      }
    }
    return outcome;
  }

  function finish(batch: Batch): void {
    (onApplied ?? announce)(batch);
    onClose();
  }

  const form = useSavingForm({
    schema: targetFields,
    values: opened,
    toInput: numbersIn,
    save,
    onSaved: finish,
  });
  const removal = useWrite(setTargets);

  async function remove(): Promise<void> {
    const outcome = await removal.run({
      body: { month, targets: [editOf(row.id, { diamonds: null }, seen)] },
    });
    if (outcome.ok) finish(outcome.data);
    else setSeen({ ...seen, ...currentTargetsIn(outcome.error) });
  }

  const field = (measure: TargetMeasure): ComponentProps<typeof NumberField> => ({
    ...form.text(measure),
    label: t(`targets.measure.${measure}`),
    help: wording.coming(row, measure),
    placeholder: row.undecided[measure] && wording.typed(targetsOf(row)[measure]),
    onSubmitEditing: form.submit,
    selectTextOnFocus: true,
  });
  const outcome = withTargetsOf(row, { diamonds: numbersIn(form.values).diamonds || null }, { month, today });
  return (
    <Sheet
      title={wording.cellOf('diamonds', isolate(nameOf(row)))}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SaveButton form={form} />}
    >
      <NumberField
        {...field('diamonds')}
        label={t('targets.targetIn', { month: format.month(month) })}
        autoFocus
      />
      <Suggestions row={row} month={month} onChoose={(text) => form.set('diamonds', text)} />
      {showsAll || (row.daysTarget ?? row.hoursTarget) ? (
        <>
          <FieldRow>
            <NumberField {...field('days')} />
            <NumberField {...field('hours')} />
          </FieldRow>
          <LevelChips
            typed={form.values}
            onChoose={({ days, hours }) => {
              form.set('days', days);
              form.set('hours', hours);
            }}
          />
        </>
      ) : (
        <Button
          variant="text"
          icon="add"
          label={t('targets.daysAndHours')}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Properties>
        <PropertyRow total label={t('figures.requiredDaily')} value={format.number(outcome.requiredDaily)} />
        {row.diamonds !== null && (
          <PropertyRow label={t('targets.soFar')} value={format.number(row.diamonds)} />
        )}
        <PropertyRow label={wording.lastResult(month, row.estimated)} value={format.number(row.lastResult)} />
        <PropertyRow label={t('targets.versusLast')} value={wording.growth(growthOf(outcome))} />
        <PropertyRow
          label={t('targets.targetIn', { month: format.month(addMonths(month, -1)) })}
          value={wording.target(row.lastTarget)}
        />
      </Properties>
      {row.target !== null && (
        <Button variant="text" label={t('targets.remove')} loading={removal.pending} onPress={remove} />
      )}
    </Sheet>
  );
}

/** For a screen that has no table of targets. The sheet opens at once, and last month's figures follow. */
export function TargetSheet({ creator, ...sheet }: Props & { creator: Creator }): ReactElement | undefined {
  const { today } = useAgency().agency;
  const listed = useTargetTable(sheet.month).data?.creators.find(({ id }) => id === creator.id);
  const [own] = tableRows([creator], [], { month: sheet.month, today });
  return own && <RowSheet {...sheet} row={{ ...(listed ?? own), stored: own.stored }} />;
}
