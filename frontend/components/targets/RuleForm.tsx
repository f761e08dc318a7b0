import {
  LARGEST_TARGET,
  readTarget,
  TARGET_MEASURES,
  type TargetMeasure,
} from '@agency/core/targets/measures';
import { isTierRule, PERCENT_BELOW, ROUNDING_STEPS } from '@agency/core/targets/rules';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, NumberField, Segmented, Select, Switch, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { FieldRow } from './FieldRow';
import { LevelChips } from './LevelChips';
import { BLANK_RULE, percentOf, type RuleFields } from './rule-fields';
import { useTargetWording } from './wording';

const SUBJECTS = [...TARGET_MEASURES, 'level'] as const;
const KINDS = ['last_result', 'last_target', 'fixed', 'keep_tier', 'next_tier', 'clear'] as const;
const DIRECTIONS = ['raise', 'lower'] as const;

type NumberName = 'minimum' | 'amount' | 'days' | 'hours' | 'above' | 'joiners';

type Props = {
  fields: RuleFields;
  /** Only a rule for everyone can be repeated. */
  repeats: 'never' | 'optionally' | 'always';
  onChange: (fields: RuleFields) => void;
};

export function RuleForm({ fields, repeats, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { subject, direction, repeat, above } = fields;
  const measure = subject === 'level' ? undefined : subject;
  const kind = measure && fields.kind;
  const kinds = KINDS.filter((each) =>
    each === 'clear' ? !repeat : measure === 'diamonds' || !isTierRule(each),
  );
  const set = (change: Partial<RuleFields>): void => onChange({ ...fields, ...change });
  const percentRange = t('targets.rule.percentRange', { limit: format.number(PERCENT_BELOW[direction]) });

  function number(
    name: NumberName,
    of: TargetMeasure = 'diamonds',
  ): Omit<ComponentProps<typeof NumberField>, 'label'> {
    const typed = readTarget(fields[name], format.locale, LARGEST_TARGET[of]);
    return {
      value: fields[name],
      onChangeText: (text) => set({ [name]: text }),
      error: 'problem' in typed ? wording.problem(typed.problem, of) : undefined,
    };
  }

  return (
    <Column>
      <Segmented
        label={t('targets.title')}
        value={subject}
        options={SUBJECTS.map((value) => ({ value, label: t(`targets.unit.${value}`) }))}
        onChange={(value) => onChange({ ...BLANK_RULE, subject: value, repeat, above })}
      />
      {measure ? (
        <ChipRow>
          {kinds.map((each) => (
            <Chip
              key={each}
              label={t(`targets.rule.${each}`)}
              selected={each === kind}
              onPress={() => set({ kind: each })}
            />
          ))}
        </ChipRow>
      ) : (
        <>
          <LevelChips typed={fields} onChoose={set} />
          <FieldRow>
            <NumberField label={t('targets.measure.days')} {...number('days', 'days')} />
            <NumberField label={t('targets.measure.hours')} {...number('hours', 'hours')} />
          </FieldRow>
        </>
      )}
      {measure && kind === 'fixed' && (
        <NumberField label={t(`targets.measure.${measure}`)} {...number('amount', measure)} autoFocus />
      )}
      {kind && isTierRule(kind) && <Text muted>{t(`targets.rule.help.${kind}`)}</Text>}
      {(kind === 'last_result' || kind === 'last_target') && (
        <>
          <FieldRow>
            <Select
              label={t('targets.rule.direction')}
              value={direction}
              options={DIRECTIONS.map((value) => ({ value, label: t(`targets.rule.${value}`) }))}
              onChange={(value) => set({ direction: value })}
            />
            <NumberField
              decimal
              label={t('targets.rule.percent')}
              placeholder={format.number(0)}
              value={fields.percent}
              onChangeText={(percent) => set({ percent })}
              error={percentOf(fields, format.locale) === null ? percentRange : undefined}
            />
          </FieldRow>
          <FieldRow>
            {measure === 'diamonds' && <StepSelect value={fields.step} onChange={(step) => set({ step })} />}
            <NumberField label={t('targets.rule.minimum')} {...number('minimum', measure)} />
          </FieldRow>
        </>
      )}
      <NumberField
        label={t('targets.rule.above')}
        placeholder={t('targets.rule.everyone')}
        {...number('above')}
      />
      {repeats === 'optionally' && kind !== 'clear' && (
        <Switch
          label={t('targets.standing.repeat')}
          help={repeat ? t('targets.standing.help') : undefined}
          value={repeat}
          onChange={(value) => set({ repeat: value })}
        />
      )}
      {repeat && measure && (
        <NumberField
          label={t('targets.standing.joiners')}
          placeholder={t('pace.no_target')}
          {...number('joiners', measure)}
        />
      )}
    </Column>
  );
}

export function StepSelect(props: { value: number; onChange: (step: number) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const options = ROUNDING_STEPS.map((value) => ({ value, label: format.number(value) }));
  return <Select<number> label={t('targets.rule.rounding')} options={options} {...props} />;
}
