import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement, ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import { isRtl } from '@/utils/bidi';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: string };

const DIRECTIONAL = /-(back|forward|undo|redo)|^(send|log-in|log-out|enter|exit)/;

/** Decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color = colors.primary }: Props): ReactElement {
  return (
    <Ionicons
      name={name}
      size={size}
      color={color}
      aria-hidden
      style={isRtl && DIRECTIONAL.test(name) && styles.flipped}
    />
  );
}

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
