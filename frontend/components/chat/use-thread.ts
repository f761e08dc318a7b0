import type { MessagePage } from '@agency/core/chat/api';
import { joinPages, newestPosition, refreshedPage } from '@agency/core/chat/threads';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { markThreadRead } from './live-chat';
import type { Queued } from '@/store/outbox';
import { useAction } from '@/hooks/use-action';
import { useAgency } from '@/hooks/use-agency';
import { useCall, type Query } from '@/hooks/use-call';
import { useOutbox } from '@/components/outbox/use-outbox';

export interface OpenThread {
  query: Query<MessagePage>;
  /** The newest page and whatever history has been loaded before it. */
  page: MessagePage | undefined;
  queued: Extract<Queued, { kind: 'message' }>[];
  loadingEarlier: boolean;
  loadEarlier(): Promise<void>;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the thread read through `position`, but only while someone can be looking at it. */
function useReading(threadId: string, position: number): void {
  const { viewingAs } = useAgency();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const list = useCall('listThreads');
  const unread = list.data?.threads.find(({ id }) => id === threadId)?.unread ?? 0;
  const reading = focused && inFront && !viewingAs && !list.fetching && position > 0;
  useEffect(() => {
    if (reading && unread > 0) markThreadRead(threadId, position);
  }, [reading, unread, threadId, position]);
}

/** Key the calling component by `threadId`: loaded history is kept in its state. */
export function useThread(threadId: string): OpenThread {
  const params = { id: threadId };
  const query = useCall('listMessages', { params, query: {} });
  const earlier = useAction('listMessages', { refetch: false });
  const [{ read, page }, setShown] = useState({ read: query.data, page: query.data });
  if (read !== query.data) {
    setShown({ read: query.data, page: page && query.data ? refreshedPage(page, query.data) : query.data });
  }
  useReading(threadId, page ? newestPosition(page) : 0);

  const stored = new Set(page?.messages.map(({ clientId }) => clientId));
  return {
    query,
    page,
    queued: useOutbox()
      .entriesFor('message', threadId)
      .filter(({ clientId }) => !stored.has(clientId)),
    loadingEarlier: earlier.pending,
    async loadEarlier() {
      const outcome = await earlier.run({ params, query: { before: page?.messages[0]?.position } });
      if (outcome.ok)
        setShown((shown) => ({ ...shown, page: shown.page && joinPages(outcome.data, shown.page) }));
    },
  };
}
