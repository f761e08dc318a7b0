import type { Language } from '@agency/core/text/languages';
import {
  readTarget,
  ROUNDING_STEPS,
  RULE_KINDS,
  type RuleKind,
  type TargetRule,
} from '@agency/core/targets/rules';
import { readDecimal } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Column, NumberField, Row, Select, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTargetWording } from './wording';

const DIRECTIONS = ['raise', 'lower'] as const;
const PERCENT_BELOW = { raise: 10_000, lower: 100 };

export interface RuleFields {
  kind: RuleKind;
  direction: (typeof DIRECTIONS)[number];
  percent: string;
  step: string;
  minimum: string;
  amount: string;
}

export const BLANK_RULE: RuleFields = {
  kind: 'last_result',
  direction: 'raise',
  percent: '',
  step: '1',
  minimum: '',
  amount: '',
};

function percentOf({ percent, direction }: RuleFields, language: Language): string | null {
  const size = readDecimal(percent.replace(/[%٪]/, '').trim() || '0', language);
  if (size === null || Number(size) >= PERCENT_BELOW[direction]) return null;
  return direction === 'lower' ? `-${size}` : size;
}

/** `null` while a field that the rule needs is empty or unreadable. */
export function ruleOf(fields: RuleFields, language: Language): TargetRule | null {
  const { kind } = fields;
  if (kind === 'next_tier' || kind === 'clear') return { kind };
  const typed = readTarget(kind === 'fixed' ? fields.amount : fields.minimum, language);
  if ('problem' in typed) return null;
  if (kind === 'fixed') return typed.target === null ? null : { kind, amount: typed.target };
  const percent = percentOf(fields, language);
  return percent === null ? null : { kind, percent, step: Number(fields.step), minimum: typed.target };
}

type Props = { fields: RuleFields; onChange: (fields: RuleFields) => void };

export function RuleForm({ fields, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useTargetWording();
  const { kind, direction } = fields;
  const set = (change: Partial<RuleFields>): void => onChange({ ...fields, ...change });
  const errorIn = (text: string): string | undefined => {
    const typed = readTarget(text, format.language);
    return 'problem' in typed ? wording.problem(typed.problem) : undefined;
  };
  const percentRange = t('targets.rule.percentRange', { limit: format.number(PERCENT_BELOW[direction]) });
  return (
    <Column>
      <ChipRow>
        {RULE_KINDS.map((each) => (
          <Chip
            key={each}
            label={t(`targets.rule.${each}`)}
            selected={each === kind}
            onPress={() => set({ kind: each })}
          />
        ))}
      </ChipRow>
      {kind === 'fixed' && (
        <NumberField
          label={t('figures.target')}
          value={fields.amount}
          onChangeText={(amount) => set({ amount })}
          error={errorIn(fields.amount)}
          autoFocus
        />
      )}
      {kind === 'next_tier' && <Text muted>{t('targets.rule.nextTierHelp')}</Text>}
      {(kind === 'last_result' || kind === 'last_target') && (
        <>
          <Row gap={space.md} style={styles.pair}>
            <View style={styles.half}>
              <Select
                label={t('targets.rule.direction')}
                value={direction}
                options={DIRECTIONS.map((value) => ({ value, label: t(`targets.rule.${value}`) }))}
                onChange={(value) => set({ direction: value })}
              />
            </View>
            <View style={styles.half}>
              <NumberField
                decimal
                label={t('targets.rule.percent')}
                placeholder={format.number(0)}
                value={fields.percent}
                onChangeText={(percent) => set({ percent })}
                error={percentOf(fields, format.language) === null ? percentRange : undefined}
              />
            </View>
          </Row>
          <Row gap={space.md} style={styles.pair}>
            <View style={styles.half}>
              <Select
                label={t('targets.rule.rounding')}
                value={fields.step}
                options={ROUNDING_STEPS.map((step) => ({ value: String(step), label: format.number(step) }))}
                onChange={(step) => set({ step })}
              />
            </View>
            <View style={styles.half}>
              <NumberField
                label={t('targets.rule.minimum')}
                value={fields.minimum}
                onChangeText={(minimum) => set({ minimum })}
                error={errorIn(fields.minimum)}
              />
            </View>
          </Row>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
