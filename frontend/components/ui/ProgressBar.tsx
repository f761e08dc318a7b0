import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';

type Props = {
  value: number;
  label: string;
  /** Where the bar should be by now. */
  marker?: number | null;
  tone?: Tone;
};

function percentOf(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100 || 0));
}

/** Paper's bar gives a browser's screen reader no value, and measures and animates itself in every row of a list. */
export function ProgressBar({ value, label, marker, tone = 'violet' }: Props): ReactElement {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentOf(value))}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentOf(value)}%`, backgroundColor: tones[tone].solid }]} />
      {typeof marker === 'number' && <View style={[styles.marker, { start: `${percentOf(marker)}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, marginVertical: 3, borderRadius: 4, backgroundColor: colors.tint },
  fill: { height: 8, borderRadius: 4 },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 14,
    marginStart: -1,
    borderRadius: 1,
    backgroundColor: colors.deepest,
  },
});
