import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** A diamond, as in assets/diamond.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={colors.dark} />
        <Path d="M16 12h16l7 9-15 17L9 21z" fill={colors.card} />
        <Path d="M9 21h9l6 17zM32 12l7 9h-9zM16 12h8l-6 9z" fill={colors.tintStrong} />
        <Path d="M30 21h9L24 38zM24 12l6 9H18z" fill={colors.tintMid} />
      </Svg>
    </View>
  );
}
