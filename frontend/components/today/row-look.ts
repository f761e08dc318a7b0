import { StyleSheet } from 'react-native';
import { colors, radii } from '@/constants/theme';

export const MARK_LOOK = {
  done: { icon: 'checkmark-circle-outline', tone: 'green' },
  snoozed: { icon: 'alarm-outline', tone: 'blue' },
} as const;
export type Mark = keyof typeof MARK_LOOK;

export const rowStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
