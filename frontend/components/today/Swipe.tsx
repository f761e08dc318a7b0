import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { radii } from '@/constants/theme';
import { isRtl } from '@/utils/bidi';

/** Where the finger moves on the screen, whichever way the language reads. */
type Direction = 'left' | 'right';

const STARTS_AFTER = 12;
const ACTS_AFTER = 80;
const UNDERLAY_WIDTH = 120;

type Props = {
  enabled: boolean;
  /** What a drag in this direction uncovers. */
  underlay: (direction: Direction) => ReactNode;
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
};

/** A row that can be dragged sideways, and acts when it is let go far enough out. */
export function Swipe({ enabled, underlay, onSwipe, children }: Props): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState<Direction | null>(null);
  const [farEnough, setFarEnough] = useState(false);

  // A responder holds the distance dragged so far, so one must last through every render of a drag.
  const [responder] = useState(() => {
    const settle = (): void =>
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(
        () => setDragging(null),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > STARTS_AFTER && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setFarEnough(false),
      onPanResponderMove(_, { dx }) {
        offset.setValue(Math.max(-UNDERLAY_WIDTH, Math.min(UNDERLAY_WIDTH, dx)));
        setDragging(dx > 0 ? 'right' : 'left');
        setFarEnough(Math.abs(dx) >= ACTS_AFTER);
      },
      onPanResponderRelease: settle,
      onPanResponderTerminate: settle,
    });
  });

  function release(event: GestureResponderEvent): void {
    responder.panHandlers.onResponderRelease?.(event);
    if (dragging && farEnough) onSwipe(dragging);
  }

  return (
    <View style={styles.track} {...(enabled && responder.panHandlers)} onResponderRelease={release}>
      {dragging && (
        <View
          aria-hidden
          style={[styles.underlay, (dragging === 'right') === isRtl ? styles.end : styles.start]}
        >
          {underlay(dragging)}
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      {/* Covers the row, or a drag with the mouse would end in a click on it. */}
      {dragging && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.row, overflow: 'hidden', userSelect: 'none' },
  underlay: { position: 'absolute', top: 0, bottom: 0, width: UNDERLAY_WIDTH },
  start: { start: 0 },
  end: { end: 0 },
});
