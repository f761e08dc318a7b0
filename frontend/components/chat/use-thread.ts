import type { Message, MessagePage } from '@agency/core/chat/api';
import { joinPages, refreshedPage } from '@agency/core/chat/threads';
import { useIsFocused } from '@react-navigation/native';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOutbox } from '@/components/outbox/use-outbox';
import { useAgency } from '@/hooks/use-agency';
import { useRead, type Reading } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import type { Queued } from '@/store/outbox';
import { listEarlierMessages, listMessages, listThreads } from './endpoints';
import { markThreadRead } from './read-marks';

export interface OpenThread {
  query: Reading<MessagePage>;
  /** The newest page and whatever history has been loaded before it. */
  page: MessagePage | undefined;
  queued: Extract<Queued, { kind: 'message' }>[];
  unreadCount: number;
  /** The unread messages that are loaded, oldest first. */
  unread: Message[];
  /** The first unread message is in history that has not been loaded. */
  unreadEarlier: boolean;
  /** Someone can be looking at the thread. */
  watched: boolean;
  /** Call when the message at this position has been on screen. */
  readThrough: (position: number) => void;
  readAll: () => void;
  loadingEarlier: boolean;
  loadEarlier: () => Promise<void>;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Key the calling component by `threadId`: loaded history is kept in its state. */
export function useThread(threadId: string): OpenThread {
  const { agency, viewingAs } = useAgency();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const watched = focused && inFront;

  const params = { id: threadId };
  const query = useRead(listMessages, { params });
  const earlier = useWrite(listEarlierMessages);
  const [{ read, page }, setShown] = useState({ read: query.data, page: query.data });
  if (read !== query.data) {
    setShown({ read: query.data, page: page && query.data ? refreshedPage(page, query.data) : query.data });
  }
  const messages = page?.messages ?? [];
  const first = messages[0]?.position ?? 0;

  const listed = useRead(listThreads).data?.threads.find(({ id }) => id === threadId);
  const unreadCount = viewingAs ? 0 : (listed?.unread ?? 0);
  const mark = listed && unreadCount > 0 ? listed.readThrough : Infinity;
  const unread = messages.filter(
    ({ position, senderId }) => position > mark && senderId !== agency.membershipId,
  );
  const unreadEarlier = first > mark + 1 && unread.length < unreadCount;

  const stored = new Set(messages.map(({ clientId }) => clientId));
  return {
    query,
    page,
    queued: useOutbox()
      .entriesFor('message', threadId)
      .filter(({ clientId }) => !stored.has(clientId)),
    unreadCount,
    unread,
    unreadEarlier,
    watched,
    readThrough(position) {
      const newlyRead = unread.filter((message) => message.position <= position).length;
      if (watched && !unreadEarlier && newlyRead > 0) markThreadRead(threadId, position, newlyRead);
    },
    readAll: () => markThreadRead(threadId, messages.at(-1)?.position ?? 0, unreadCount),
    loadingEarlier: earlier.pending,
    async loadEarlier() {
      const outcome = await earlier.run({ params, query: { before: first } });
      if (outcome.ok)
        setShown((shown) => ({ ...shown, page: shown.page && joinPages(outcome.data, shown.page) }));
    },
  };
}
