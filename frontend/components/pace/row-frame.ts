import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';

/** The outline of a row that stands for a creator or an agent. */
export const rowFrame = StyleSheet.create({
  plain: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
});
