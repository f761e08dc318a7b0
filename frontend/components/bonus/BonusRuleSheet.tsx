import { BONUS_LIMITS, bonusRule, type Bonus } from '@agency/core/bonus/api';
import {
  BONUS_TYPES,
  decimalsAllowed,
  fitsDecimals,
  projectBonus,
  type BonusRule,
} from '@agency/core/bonus/projection';
import { asTyped, readDecimal, readWhole } from '@agency/core/text/typed-numbers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, NumberField, Row, Segmented, Sheet, Text, toast } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { BonusArithmetic } from './BonusArithmetic';

type Props = { agentId: string; bonus: Bonus; onClose: () => void };

/** Without figures, the rule is tried on one creator on target with this many diamonds over the threshold. */
const EXAMPLE_DIAMONDS = 1_000_000;

export function BonusRuleSheet({ agentId, bonus, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { language } = format;
  const save = useAction('setBonusRule', { quiet: true });
  const { currency, minorDigits, rule: stored } = bonus;
  const [initial] = useState({
    type: stored?.type ?? BONUS_TYPES[0],
    value: stored ? asTyped(stored.value, language) : '',
    threshold: stored?.threshold ? asTyped(stored.threshold, language) : '',
  });
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);

  const { type } = typed;
  const isPercent = type === 'percent_of_diamonds';
  const decimals = decimalsAllowed(type, minorDigits);
  const value = bonusRule.shape.value.safeParse(readDecimal(typed.value, language)).data;
  const valueFits = value !== undefined && fitsDecimals(value, decimals);
  const hasThreshold = isPercent && typed.threshold.trim() !== '';
  const threshold = hasThreshold ? readWhole(typed.threshold, language) : null;
  const thresholdFits = !hasThreshold || (threshold !== null && threshold <= BONUS_LIMITS.threshold);
  const rule = valueFits && thresholdFits ? { type, value, threshold } : null;

  const isExample = bonus.projected === null;
  const earners = isExample ? [{ projected: (threshold ?? 0) + EXAMPLE_DIAMONDS, target: 1 }] : bonus.rows;
  const result = rule && projectBonus(rule, earners, minorDigits);

  async function store(next: BonusRule | null): Promise<void> {
    if (!(await save.run({ params: { id: agentId }, body: { rule: next } })).ok) return;
    toast(t('common.saved'));
    onClose();
  }

  function submit(): void {
    setTried(true);
    if (rule) void store(rule);
  }

  return (
    <Sheet
      title={t('bonus.rule')}
      dirty={JSON.stringify(typed) !== JSON.stringify(initial)}
      onClose={onClose}
      footer={
        <>
          {/* The footer stays in view while a keyboard covers the arithmetic. */}
          {result && !isExample && (
            <Row spread wrap>
              <Text muted>{t('bonus.projected')}</Text>
              <Text variant="strong">{format.currency(result.amount, currency)}</Text>
            </Row>
          )}
          <Button label={t('common.save')} loading={save.pending} onPress={submit} />
        </>
      }
    >
      <Segmented
        label={t('bonus.rule')}
        value={type}
        options={BONUS_TYPES.map((each) => ({ value: each, label: t(`bonus.type.${each}`) }))}
        onChange={(next) => setTyped({ ...typed, type: next })}
      />
      <NumberField
        decimal
        label={t(`bonus.value.${type}`)}
        help={t(`bonus.help.${type}`, { currency })}
        error={tried && !valueFits ? t('bonus.badValue', { most: BONUS_LIMITS.value, decimals }) : undefined}
        value={typed.value}
        onChangeText={(text) => setTyped({ ...typed, value: text })}
        onSubmitEditing={submit}
      />
      {isPercent && (
        <NumberField
          label={t('bonus.threshold')}
          help={t('bonus.thresholdHelp')}
          error={
            tried && !thresholdFits ? t('bonus.badThreshold', { most: BONUS_LIMITS.threshold }) : undefined
          }
          value={typed.threshold}
          onChangeText={(text) => setTyped({ ...typed, threshold: text })}
          onSubmitEditing={submit}
        />
      )}
      {rule && result && (
        <>
          <Text variant="eyebrow">{isExample ? t('bonus.example') : format.month(bonus.month)}</Text>
          <BonusArithmetic rule={rule} result={{ ...result, currency }} />
        </>
      )}
      <Text variant="caption" muted>
        {t('bonus.applies', { month: format.month(bonus.month) })}
      </Text>
      <FailureNotice error={save.error} />
      {stored && (
        <Button variant="text" label={t('bonus.clear')} disabled={save.pending} onPress={() => store(null)} />
      )}
    </Sheet>
  );
}
