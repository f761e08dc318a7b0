import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '@/constants/theme';

type Props = { text: string; label: string; size: number };

/** Scanners need this many blank modules around the code. */
const QUIET_ZONE = 4;

export function QrCode({ text, label, size }: Props): ReactElement {
  const { data, size: modules } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} fill={colors.card} />
        <Path d={path} fill={colors.deepest} />
      </Svg>
    </View>
  );
}
