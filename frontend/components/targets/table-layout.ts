import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';

export const ROW_HEIGHT = 54;

/** The table leaves out its two comparing columns below this window width. */
export const ROOMY_WIDTH = 1180;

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
  pace: { width: 150, alignItems: 'flex-start', paddingStart: space.sm },
});
