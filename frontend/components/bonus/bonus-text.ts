import type { BonusSummary } from '@agency/core/bonus/api';
import { fitsDecimals, perThousandOf, type BonusRule, type Decimal } from '@agency/core/bonus/projection';
import { minorDigitsOf } from '@agency/core/text/currency';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';

function decimalsIn(value: Decimal): number {
  return value.split('.')[1]?.length ?? 0;
}

/** With every decimal that the owner typed, since 0.005% must not read as 0%. */
export function percentText(format: Format, percent: Decimal): string {
  return format.percent(Number(percent) / 100, decimalsIn(percent));
}

/** A rule's rate as money: "£0.50 per 1,000 diamonds". One finer than the currency's smallest unit is not rounded. */
export function rateText(t: TFunction, format: Format, { type, value }: BonusRule, currency: string): string {
  const rate = type === 'percent_of_diamonds' ? perThousandOf(value) : value;
  const amount = fitsDecimals(rate, minorDigitsOf(currency))
    ? format.currency(rate, currency)
    : `${format.number(Number(rate), decimalsIn(rate))} ${currency}`;
  return t(`bonus.rate.${type}`, { amount, thousand: 1000 });
}

export function bonusAmountText(
  t: TFunction,
  format: Format,
  { rule, amount, currency }: Pick<BonusSummary, 'rule' | 'amount' | 'currency'>,
): string {
  return rule ? format.currency(amount, currency) : t('bonus.notSet');
}
