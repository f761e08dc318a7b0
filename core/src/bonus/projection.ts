import Big from 'big.js';
import { minorDigitsOf } from '../text/currency';

/** Amounts and percentages are decimal text, so that no step passes through a float. */
export type Decimal = string;

export const BONUS_TYPES = ['percent_of_diamonds', 'per_creator_on_target'] as const;
export type BonusType = (typeof BONUS_TYPES)[number];

/** The most decimals a percentage can have. An amount has its currency's. */
export const PERCENT_DECIMALS = 6;

export interface BonusRule {
  type: BonusType;
  value: Decimal;
  /** Diamonds that earn nothing. For the percent rule alone. */
  threshold: number | null;
}

export interface Earner {
  projected: number | null;
  target: number | null;
}

interface BonusProjection {
  /** The sum of the creators' projected diamonds. */
  projected: number;
  /** What the rule's value applies to: diamonds above the threshold, or creators on target. */
  counted: number;
  amount: Decimal;
}

export function decimalsAllowed(type: BonusType, minorDigits: number): number {
  return type === 'percent_of_diamonds' ? PERCENT_DECIMALS : minorDigits;
}

export function fitsDecimals(value: Decimal, decimals: number): boolean {
  return Big(value).round(decimals).eq(value);
}

/** The percent rule's rate as an amount for each 1,000 diamonds: 0.05% is 0.5. */
export function perThousandOf(percent: Decimal): Decimal {
  return Big(percent).times(10).toFixed();
}

export function percentOf(perThousand: Decimal): Decimal {
  return Big(perThousand).div(10).toFixed();
}

function isOnTarget({ projected, target }: Earner): boolean {
  return projected !== null && target !== null && projected >= target;
}

export function sumAmounts(amounts: readonly Decimal[], minorDigits: number): Decimal {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0)).toFixed(minorDigits);
}

/** Rounded half up to the currency's smallest unit. */
export function projectBonus(
  rule: BonusRule,
  earners: readonly Earner[],
  minorDigits: number,
): BonusProjection {
  const projected = earners.reduce((sum, earner) => sum + (earner.projected ?? 0), 0);
  if (rule.type === 'per_creator_on_target') {
    const counted = earners.filter(isOnTarget).length;
    const each = Big(rule.value).round(minorDigits);
    return { projected, counted, amount: each.times(counted).toFixed(minorDigits) };
  }
  const counted = Math.max(0, projected - (rule.threshold ?? 0));
  return { projected, counted, amount: Big(rule.value).times(counted).div(100).toFixed(minorDigits) };
}

/** What these creators would come to under a rule, for a preview. */
export function amountUnder(
  { rule, currency }: { rule: BonusRule | null; currency: string },
  earners: readonly Earner[],
): Decimal | null {
  return rule && projectBonus(rule, earners, minorDigitsOf(currency)).amount;
}

/**
 * Each creator's part of the bonus, in the order given. Smallest units that do not divide go to the
 * largest remainders, so the parts add up to the total exactly.
 */
export function bonusShares(rule: BonusRule, earners: readonly Earner[], minorDigits: number): Decimal[] {
  const weights = earners.map((earner) =>
    BigInt(rule.type === 'per_creator_on_target' ? isOnTarget(earner) : (earner.projected ?? 0)),
  );
  const whole = weights.reduce((sum, weight) => sum + weight, 0n) || 1n;
  const scale = 10 ** minorDigits;
  const units = BigInt(
    Big(projectBonus(rule, earners, minorDigits).amount)
      .times(scale)
      .toFixed(),
  );
  const parts = weights.map((weight) => ({
    units: (units * weight) / whole,
    rest: (units * weight) % whole,
  }));
  const spare = parts.reduce((left, part) => left - part.units, units);
  for (const part of [...parts].sort((a, b) => Number(b.rest - a.rest)).slice(0, Number(spare)))
    part.units += 1n;
  return parts.map((part) => Big(part.units.toString()).div(scale).toFixed(minorDigits));
}
