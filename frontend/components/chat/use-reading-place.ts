import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import type { Line } from './MessageLine';
import type { OpenThread } from './use-thread';

/** Lines report their heights one by one. */
const SETTLE_MS = 40;
/** A line counts as shown, and the list as at its end, with no more than this hidden. */
const SLACK = 24;

interface Viewport {
  top: number;
  height: number;
  /** What `top` is when the last line shows. */
  end: number;
  /** What the list keeps in view as it grows. Null once the reader has scrolled elsewhere. */
  follows: 'unread' | 'end' | null;
  firstKey: string | undefined;
}

export interface ReadingPlace {
  /** False until the list has been scrolled to where it opens. */
  placed: boolean;
  /** The key of the line where unread began. */
  markerKey: string | undefined;
  goToEnd: () => void;
  onLineLayout: (key: string, event: LayoutChangeEvent) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Opens a thread at its first unread message, follows new ones only while the reader is at the end, and marks
 * as read what has been on screen.
 */
export function useReadingPlace(
  list: RefObject<ScrollView | null>,
  thread: OpenThread,
  lines: Line[],
): ReadingPlace {
  const [placed, setPlaced] = useState(false);
  const [markerKey, setMarkerKey] = useState<string>();
  const heights = useRef(new Map<string, number>());
  const view = useRef<Viewport>({ top: 0, height: 0, end: 0, follows: 'unread', firstKey: undefined });
  /** Where the present run of unread messages began. */
  const runKey = useRef<string>(undefined);
  const latest = useRef({ thread, lines });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Each line's lower edge, or null while one has not been measured. */
  function measure(): number[] | null {
    let edge = 0;
    const edges = latest.current.lines.map(({ key }) => (edge += heights.current.get(key) ?? NaN));
    return view.current.height > 0 && !Number.isNaN(edge) ? edges : null;
  }

  function scrollIntoPlace(edges: number[]): void {
    const { lines } = latest.current;
    const before = view.current;
    const end = Math.max(0, (edges.at(-1) ?? 0) - before.height);
    const firstKey = lines[0]?.key;
    const runStart = lines.findIndex(({ key }) => key === runKey.current);

    let { top } = before;
    if (before.follows === 'unread' && runStart >= 0) top = Math.min(end, edges[runStart - 1] ?? 0);
    else if (before.follows) top = end;
    else if (firstKey !== before.firstKey) top = Math.max(0, top + end - before.end);
    view.current = { ...before, top, end, firstKey };
    if (top !== before.top) list.current?.scrollTo({ y: top, animated: false });
  }

  function review(): void {
    const edges = measure();
    if (!edges) return;
    const { thread, lines } = latest.current;
    const isOpening = view.current.firstKey === undefined;
    const hasLoadedEarlier = view.current.firstKey !== lines[0]?.key;
    const firstUnread = thread.unread[0]?.id;
    const runBegins =
      firstUnread !== undefined &&
      (!runKey.current || (hasLoadedEarlier && view.current.follows === 'unread'));
    if (runBegins || !firstUnread) runKey.current = firstUnread;
    if (runBegins && view.current.follows) view.current.follows = 'unread';

    scrollIntoPlace(edges);
    setPlaced(true);
    const { top, height, end } = view.current;
    if (runBegins && (isOpening || !thread.watched || top < end - SLACK)) setMarkerKey(firstUnread);
    const shown = lines.filter((_, index) => (edges[index] ?? 0) <= top + height + SLACK);
    thread.readThrough(Math.max(0, ...shown.map((line) => ('message' in line ? line.message.position : 0))));
  }

  function reviewSoon(): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(review, SETTLE_MS);
  }

  useEffect(() => {
    latest.current = { thread, lines };
    reviewSoon();
    return () => clearTimeout(timer.current);
  });

  return {
    placed,
    markerKey,
    goToEnd() {
      view.current.follows = 'end';
      reviewSoon();
    },
    onLineLayout(key, { nativeEvent }) {
      // A screen that is covered measures nothing.
      if (nativeEvent.layout.height > 0) heights.current.set(key, nativeEvent.layout.height);
      reviewSoon();
    },
    onLayout({ nativeEvent }) {
      view.current.height = nativeEvent.layout.height;
      reviewSoon();
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      const { top, end } = view.current;
      const byReader = Math.abs(contentOffset.y - top) > 1;
      if (byReader)
        view.current = {
          ...view.current,
          top: contentOffset.y,
          follows: contentOffset.y >= end - SLACK ? 'end' : null,
        };
      reviewSoon();
    },
  };
}
