import { isAhead, isPast, type Period } from '@agency/core/pace/display';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

export const ROW_HEIGHT = 54;

const ROOMY_WIDTH = 1180;

export interface ShownColumns {
  /** Last month's target, and the growth on its result. */
  comparison: boolean;
  diamonds: boolean;
  requiredDaily: boolean;
}

/** A column is left out when the window has no room for it, or when its month can only give dashes. */
export function useShownColumns(period: Period): ShownColumns {
  const comparison = useLayout().width >= ROOMY_WIDTH;
  const diamonds = !isAhead(period);
  const requiredDaily = !isPast(period);
  return useMemo(() => ({ comparison, diamonds, requiredDaily }), [comparison, diamonds, requiredDaily]);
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
  check: { width: 44, marginEnd: -space.sm },
  name: { flex: 1, minWidth: 0 },
  number: { width: 100 },
  target: { width: 140 },
  /** Lines text up with the digits inside a target's field. */
  inset: { paddingEnd: space.md },
  pace: { width: 150, alignItems: 'flex-start', paddingStart: space.sm },
});
