import { BONUS_LIMITS, bonusRule, type Bonus } from '@agency/core/bonus/api';
import {
  BONUS_TYPES,
  decimalsAllowed,
  fitsDecimals,
  percentOf,
  perThousandOf,
  projectBonus,
  type BonusRule,
  type BonusType,
  type Decimal,
} from '@agency/core/bonus/projection';
import { minorDigitsOf } from '@agency/core/text/currency';
import { asTyped, readDecimal, readWhole } from '@agency/core/text/typed-numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FailureNotice,
  NumberField,
  Row,
  SaveButton,
  Segmented,
  Sheet,
  Switch,
  Text,
  toast,
} from '@/components/ui';
import { useAgency } from '@/hooks/use-agency';
import { useFormat } from '@/hooks/use-format';
import { useSavingForm } from '@/hooks/use-saving-form';
import { useWrite } from '@/hooks/use-write';
import type { Format } from '@/utils/format';
import { BonusArithmetic } from './BonusArithmetic';
import { setAllBonusRules, setBonusRule } from './endpoints';
import { RulePreview } from './RulePreview';

type Props = { agentId: string; bonus: Bonus; onClose: () => void };

/** `perThousand` is the percent rule's `value` in other words: typing either fills the other. */
type Typed = { value: string; perThousand: string; threshold: string; type: BonusType; forAll: boolean };

/** Without figures, the rule is tried on one creator on target with this many diamonds over the threshold. */
const EXAMPLE_DIAMONDS = 1_000_000;

function typedOf(rule: BonusRule | null, locale: Format['locale']): Typed {
  return {
    value: rule ? asTyped(rule.value, locale) : '',
    perThousand: rule?.type === 'percent_of_diamonds' ? asTyped(perThousandOf(rule.value), locale) : '',
    threshold: rule && rule.threshold !== null ? asTyped(rule.threshold, locale) : '',
    type: rule?.type ?? BONUS_TYPES[0],
    forAll: false,
  };
}

function ruleOf({ type, value, threshold }: Typed, locale: Format['locale']): object | null {
  if (value.trim() === '') return null;
  const hasThreshold = type === 'percent_of_diamonds' && threshold.trim() !== '';
  return {
    type,
    value: readDecimal(value, locale),
    threshold: hasThreshold ? (readWhole(threshold, locale) ?? NaN) : null,
  };
}

export function BonusRuleSheet({ agentId, bonus, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { locale } = format;
  const { currency, seatsUsed } = useAgency().agency;
  const saveOne = useWrite(setBonusRule, { quiet: true });
  const saveAll = useWrite(setAllBonusRules, { quiet: true });
  const clear = useWrite(setBonusRule, { quiet: true });
  const params = { id: agentId };
  const minorDigits = minorDigitsOf(currency);
  // A rule that is still in an earlier currency is typed afresh.
  const sameCurrency = bonus.currency === currency;
  const schema = z.object({
    rule: bonusRule.pipe(
      z
        .custom<BonusRule>()
        .refine((rule) => fitsDecimals(rule.value, decimalsAllowed(rule.type, minorDigits))),
    ),
  });

  function finish(): void {
    toast(t('common.saved'));
    onClose();
  }

  const form = useSavingForm({
    schema: schema.extend({ forAll: z.boolean() }),
    values: typedOf(sameCurrency ? bonus.rule : null, locale),
    toInput: (typed) => ({ rule: ruleOf(typed, locale), forAll: typed.forAll }),
    save: ({ body: { rule, forAll }, edits }) =>
      forAll
        ? saveAll.run({ body: { rule } })
        : saveOne.run({ params, body: { rule, was: sameCurrency ? edits.was : undefined } }),
    onSaved: finish,
  });
  const { type, forAll } = form.values;
  const isPercent = type === 'percent_of_diamonds';
  const rule = schema.safeParse({ rule: ruleOf(form.values, locale) }).data?.rule;
  const isExample = bonus.projected === null;
  const earners = isExample
    ? [{ projected: (rule?.threshold ?? 0) + EXAMPLE_DIAMONDS, target: 1 }]
    : bonus.rows;
  const result = rule && projectBonus(rule, earners, minorDigits);

  function converted(text: string, convert: (value: Decimal) => Decimal): string {
    const value = readDecimal(text, locale);
    return value === null ? '' : asTyped(convert(value), locale);
  }

  function setRate(value: string, perThousand: string): void {
    form.set('value', value);
    form.set('perThousand', perThousand);
  }

  function changeType(next: BonusType): void {
    if (next === type) return;
    form.set('type', next);
    setRate('', '');
  }

  async function removeRule(): Promise<void> {
    if ((await clear.run({ params, body: { rule: null } })).ok) finish();
  }

  return (
    <Sheet
      title={t('bonus.rule')}
      dirty={form.dirty}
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
          <FailureNotice error={clear.error} />
          <SaveButton form={form} />
        </>
      }
    >
      <Segmented
        label={t('bonus.rule')}
        value={type}
        options={BONUS_TYPES.map((each) => ({ value: each, label: t(`bonus.type.${each}`) }))}
        onChange={changeType}
      />
      {isPercent && (
        <NumberField
          decimal
          label={t('bonus.perThousand', { currency, thousand: 1000 })}
          {...form.text('perThousand')}
          onChangeText={(text) => setRate(converted(text, percentOf), text)}
          onSubmitEditing={form.submit}
        />
      )}
      <NumberField
        decimal
        label={t(`bonus.value.${type}`)}
        help={t(`bonus.help.${type}`, { currency })}
        {...form.text('value')}
        error={
          form.errors.value &&
          t('bonus.badValue', { most: BONUS_LIMITS.value, decimals: decimalsAllowed(type, minorDigits) })
        }
        onChangeText={(text) => setRate(text, isPercent ? converted(text, perThousandOf) : '')}
        onSubmitEditing={form.submit}
      />
      {isPercent && (
        <NumberField
          label={t('bonus.threshold')}
          help={t('bonus.thresholdHelp')}
          {...form.text('threshold')}
          onSubmitEditing={form.submit}
        />
      )}
      {seatsUsed > 1 && <Switch label={t('bonus.forAll')} {...form.field('forAll')} />}
      {rule && result && (
        <>
          <Text variant="eyebrow">
            {isExample && !forAll ? t('bonus.example') : format.month(bonus.month)}
          </Text>
          {forAll ? (
            <RulePreview rule={rule} currency={currency} />
          ) : (
            <BonusArithmetic rule={rule} result={{ ...result, currency }} />
          )}
        </>
      )}
      <Text variant="caption" muted>
        {t('bonus.applies', { month: format.month(bonus.month) })}
      </Text>
      {bonus.rule && (
        <Button
          variant="text"
          label={t('bonus.clear')}
          disabled={form.saving}
          loading={clear.pending}
          onPress={removeRule}
        />
      )}
    </Sheet>
  );
}
