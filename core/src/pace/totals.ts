import type { Month } from '../calendar/dates';
import { projectedAtClose, projectedOf, type Earnings } from './pace';
import { reachedShare } from './display';

/** A group of creators in one month. Sums of what nobody has are `null`. */
export interface Totals {
  creators: number;
  diamonds: number | null;
  projected: number | null;
  projectedAtClose: number | null;
  target: number | null;
  /** The next two count only creators with a target, so they compare with `target`. */
  targetedDiamonds: number | null;
  targetedProjected: number | null;
}

export const NO_TOTALS: Totals = {
  creators: 0,
  diamonds: null,
  projected: null,
  projectedAtClose: null,
  target: null,
  targetedDiamonds: null,
  targetedProjected: null,
};

function plus(sum: number | null, value: number | null): number | null {
  return value === null ? sum : (sum ?? 0) + value;
}

export function addTotals(a: Totals, b: Totals): Totals {
  return {
    creators: a.creators + b.creators,
    diamonds: plus(a.diamonds, b.diamonds),
    projected: plus(a.projected, b.projected),
    projectedAtClose: plus(a.projectedAtClose, b.projectedAtClose),
    target: plus(a.target, b.target),
    targetedDiamonds: plus(a.targetedDiamonds, b.targetedDiamonds),
    targetedProjected: plus(a.targetedProjected, b.targetedProjected),
  };
}

/** The one place where creators are added up, for every screen and report. */
export function totalsOf(group: readonly Earnings[], month: Month): Totals {
  return group.reduce((sum, creator) => {
    const { diamonds, target } = creator;
    const projected = projectedOf(creator, month);
    return addTotals(sum, {
      creators: 1,
      diamonds,
      projected,
      projectedAtClose: projectedAtClose(creator, month),
      target,
      targetedDiamonds: target === null ? null : diamonds,
      targetedProjected: target === null ? null : projected,
    });
  }, NO_TOTALS);
}

/** A part of a target as a fraction, 1 being all of it. */
export function shareOfTarget(diamonds: number | null, target: number | null): number | null {
  return diamonds === null || target === null ? null : diamonds / target;
}

/** Of a group's percentage. A creator's has none. */
export const GROUP_DECIMALS = 1;

/** The share of a group's target that its creators with a target have earned, ready to print. */
export function attainmentOf({ targetedDiamonds, target }: Totals): number | null {
  return reachedShare({ diamonds: targetedDiamonds, target }, GROUP_DECIMALS);
}
