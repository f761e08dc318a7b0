import type { BonusSummary } from '@agency/core/bonus/api';
import type { BonusRule } from '@agency/core/bonus/projection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Properties, PropertyRow } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { percentText, rateText } from './bonus-text';

type Props = { rule: BonusRule; result: Pick<BonusSummary, 'projected' | 'counted' | 'amount' | 'currency'> };

/** The steps from projected diamonds to the amount. */
export function BonusArithmetic({
  rule,
  result: { projected, counted, amount, currency },
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isPercent = rule.type === 'percent_of_diamonds';
  const value = isPercent ? percentText(format, rule.value) : format.currency(rule.value, currency);
  const hasThreshold = (rule.threshold ?? 0) > 0;
  return (
    <Properties>
      {isPercent && <PropertyRow label={t('bonus.diamonds')} value={format.number(projected)} />}
      {hasThreshold && <PropertyRow label={t('bonus.threshold')} value={format.number(rule.threshold)} />}
      {hasThreshold && <PropertyRow label={t('bonus.above')} value={format.number(counted)} />}
      {!isPercent && <PropertyRow label={t('bonus.onTarget')} value={format.number(counted)} />}
      <PropertyRow
        label={t(`bonus.value.${rule.type}`)}
        help={isPercent ? rateText(t, format, rule, currency) : undefined}
        value={value}
      />
      <PropertyRow
        total
        label={t('bonus.projected')}
        help={counted === null ? t('pace.no_figures') : t('bonus.product', { value, counted })}
        value={format.currency(amount, currency)}
      />
    </Properties>
  );
}
