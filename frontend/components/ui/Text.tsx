import type { ReactElement, ComponentProps } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { colors, tones, type Tone } from '@/constants/theme';
import { isRtl, leftToRight } from '@/utils/bidi';

type Props = Omit<ComponentProps<typeof PaperText>, 'variant' | 'theme' | 'ref'> & {
  variant?: keyof typeof variants;
  muted?: boolean;
  tone?: Tone;
  color?: string;
  align?: 'start' | 'center' | 'end';
};

// Phones swap left and right in a right-to-left layout. Browsers do not.
const [START, END] =
  Platform.OS === 'web' && isRtl ? (['right', 'left'] as const) : (['left', 'right'] as const);
const TEXT_ALIGN = { start: START, center: 'center', end: END } as const;

const ARABIC = /[\u0600-\u06FF]/;
const LATIN_OR_CYRILLIC = /[A-Za-z\u0400-\u04FF]/;
const DIRECTION_MARK = /[\u200f\u2066-\u2069]/;

/** In an Arabic layout, "21 Stars Inc." keeps its order, and a line that is cut short loses its own end. */
function readsFromLeft({ children: text, numberOfLines }: Props): boolean {
  if (typeof text !== 'string' || ARABIC.test(text)) return false;
  return numberOfLines === 1 || (LATIN_OR_CYRILLIC.test(text) && !DIRECTION_MARK.test(text));
}

export function Text({
  variant = 'body',
  muted,
  tone,
  color,
  align = 'start',
  style,
  ...rest
}: Props): ReactElement {
  const ink = color ?? (tone ? tones[tone].text : muted ? colors.muted : undefined);
  return (
    <PaperText
      {...rest}
      style={[
        styles.base,
        variants[variant],
        { textAlign: TEXT_ALIGN[align] },
        ink !== undefined && { color: ink },
        isRtl && readsFromLeft(rest) && styles.latin,
        style,
      ]}
    />
  );
}

export function Handle({
  handle,
  ...rest
}: Omit<Props, 'children'> & { handle: string }): ReactElement | null {
  if (handle === '') return null;
  return <Text {...rest}>{leftToRight(`@${handle}`)}</Text>;
}

const styles = StyleSheet.create({
  latin: { writingDirection: 'ltr' },
  base: { color: colors.text, fontFamily: 'System', fontVariant: ['tabular-nums'], flexShrink: 1 },
});

const variants = StyleSheet.create({
  title: { fontSize: 32, lineHeight: 40, fontWeight: '800', color: colors.deepest },
  section: { fontSize: 18, lineHeight: 25, fontWeight: '800' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  body: { fontSize: 14, lineHeight: 21 },
  strong: { fontSize: 14, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, color: colors.muted },
  eyebrow: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '800',
    color: colors.primary,
    textTransform: 'uppercase',
  },
  total: { fontSize: 20, lineHeight: 27, fontWeight: '800', color: colors.primary },
});
