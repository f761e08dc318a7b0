import type { BonusSummary } from '@agency/core/api/bonus';
import type { Decimal } from '@agency/core/bonus';
import type { TFunction } from 'i18next';
import type { formatFor } from '@/utils/format';

type Format = ReturnType<typeof formatFor>;

export function moneyText(format: Format, amount: Decimal | null, currency: string): string {
  return format.currency(amount === null ? null : Number(amount), currency);
}

/** With every decimal that the owner typed, since 0.005% must not read as 0%. */
export function percentText(format: Format, percent: Decimal): string {
  return format.percent(Number(percent) / 100, percent.split('.')[1]?.length ?? 0);
}

export function bonusAmountText(
  t: TFunction,
  format: Format,
  { rule, amount, currency }: BonusSummary,
): string {
  return rule ? moneyText(format, amount, currency) : t('bonus.notSet');
}
