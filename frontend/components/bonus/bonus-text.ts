import type { BonusSummary } from '@agency/core/bonus/api';
import type { Decimal } from '@agency/core/bonus/projection';
import type { TFunction } from 'i18next';
import type { Format } from '@/utils/format';

/** With every decimal that the owner typed, since 0.005% must not read as 0%. */
export function percentText(format: Format, percent: Decimal): string {
  return format.percent(Number(percent) / 100, percent.split('.')[1]?.length ?? 0);
}

export function bonusAmountText(
  t: TFunction,
  format: Format,
  { rule, amount, currency }: BonusSummary,
): string {
  return rule ? format.currency(amount, currency) : t('bonus.notSet');
}
