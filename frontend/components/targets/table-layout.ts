import { isAhead, isPast, type Period } from '@agency/core/pace/display';
import type { TargetMeasure } from '@agency/core/targets/measures';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, widths } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

export const ROW_HEIGHT = 54;

const WIDTHS = { check: 44, leastName: 150, number: 100, diamonds: 140, days: 104, hours: 128, pace: 150 };

/** Most wanted first. */
const FIGURES = ['lastResult', 'diamonds', 'requiredDaily', 'growth', 'lastTarget'] as const;

export interface ShownColumns {
  measures: readonly TargetMeasure[];
  figures: readonly (typeof FIGURES)[number][];
}

/** A figure is left out when the window has no room for it, or when its month can only give dashes. */
export function useShownColumns(period: Period, measures: readonly TargetMeasure[]): ShownColumns {
  const { width, gutter } = useLayout();
  const fixed = (['check', 'leastName', 'pace', ...measures] as const).reduce(
    (sum, column) => sum + WIDTHS[column] + space.md,
    0,
  );
  const room = Math.floor(
    (Math.min(width - 2 * gutter, widths.content) - fixed) / (WIDTHS.number + space.md),
  );
  const empty = isAhead(period) ? 'diamonds' : isPast(period) && 'requiredDaily';
  return useMemo(
    () => ({ measures, figures: FIGURES.filter((figure) => figure !== empty).slice(0, Math.max(0, room)) }),
    [measures, empty, room],
  );
}

/** Shared by the table's head, rows and totals, so that their columns line up. */
export const cells = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.xs,
    paddingEnd: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  check: { width: WIDTHS.check, marginEnd: -space.sm },
  name: { flex: 1, minWidth: 0 },
  number: { width: WIDTHS.number },
  diamonds: { width: WIDTHS.diamonds },
  days: { width: WIDTHS.days },
  hours: { width: WIDTHS.hours },
  /** Lines text up with the digits inside a target's field. */
  inset: { paddingEnd: space.md },
  pace: { width: WIDTHS.pace, alignItems: 'flex-start', paddingStart: space.sm },
});
