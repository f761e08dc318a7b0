import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import logo from '@/assets/logo.png';

/** A picture, so that the first download needs no SVG library. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Image source={logo} style={{ width: size, height: size }} />
    </View>
  );
}
