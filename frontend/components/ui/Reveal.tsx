import { createContext, useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/theme';

const RevealContext = createContext<((part: View) => void) | undefined>(undefined);

/** A scroll view that brings a `Revealed` part of its content into view. */
export function RevealingScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  function reveal(part: View): void {
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      part.measureInWindow((_partX, top, _partWidth, height) => {
        const above = top - space.md - frameTop;
        const below = top + height + space.md - (frameTop + frameHeight);
        const distance = Math.min(above, Math.max(below, 0));
        if (distance !== 0) scroll.current?.scrollTo({ y: offset.current + distance, animated: false });
      }),
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Scrolls into view when it appears, as an error must. */
export function Revealed({ children }: { children: ReactNode }): ReactElement {
  const reveal = useContext(RevealContext);
  const part = useRef<View>(null);
  return (
    <View ref={part} collapsable={false} onLayout={() => part.current && reveal?.(part.current)}>
      {children}
    </View>
  );
}
