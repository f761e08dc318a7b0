// Paper's Babel plugin does not know the name MD3LightTheme, and would bundle all of Paper for it.
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

export const colors = {
  primary: '#7C3AED',
  dark: '#5B21B6',
  deepest: '#2E1065',
  page: '#F5F3FF',
  card: '#FFFFFF',
  text: '#201B2C',
  muted: '#6B6675',
  border: '#E8E3F1',
  rule: '#F0ECF5',
  /** The edge of an input: 3:1 against white. */
  outline: '#8F889D',
  tint: '#EDE9FE',
  tintMid: '#DDD6FE',
  tintStrong: '#C4B5FD',
  error: '#C2414B',
  scrim: 'rgba(32, 27, 44, 0.5)',
} as const;

/** `text` has a contrast of 4.5 on `fill` and on white. `solid` is for bars and dots. */
export const tones = {
  red: { fill: '#FEE2E2', text: '#991B1B', solid: '#C2414B' },
  amber: { fill: '#FEF3C7', text: '#854D0E', solid: '#D97706' },
  green: { fill: '#D1FAE5', text: '#065F46', solid: '#059669' },
  blue: { fill: '#DBEAFE', text: '#1E40AF', solid: '#2563EB' },
  grey: { fill: '#E5E7EB', text: '#374151', solid: '#6B7280' },
  violet: { fill: colors.tint, text: colors.dark, solid: colors.primary },
} as const;
export type Tone = keyof typeof tones;

export const radii = { tag: 5, chip: 8, control: 10, row: 12, card: 18, sheet: 24 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 20, xl: 32 } as const;
export const widths = {
  content: 1180,
  narrow: 680,
  dialog: 480,
  signIn: 460,
  wideFrom: 720,
  twoColumnsFrom: 900,
} as const;
export const shadows = {
  card: '0 10px 30px rgba(46, 16, 101, 0.06)',
  raised: '0 18px 50px rgba(46, 16, 101, 0.14)',
} as const;
export const TOUCH_TARGET = 44;

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.dark,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.rule,
    error: colors.error,
  },
};
