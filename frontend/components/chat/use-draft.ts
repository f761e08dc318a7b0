import { useSyncExternalStore } from 'react';
import { useAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';

const drafts = new Map<string, string>();
const watchers = new Set<() => void>();

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** A half-typed message. It outlives its screen, and is one text wherever its thread is open. */
export function useDraft(threadId: string): [text: string, type: (text: string) => void] {
  const { user } = useSession();
  const { agency } = useAgency();
  // An owner who views as an agent has that agent's membership, but not their drafts.
  const key = `${user?.id} ${agency.membershipId} ${threadId}`;
  return [
    useSyncExternalStore(watch, () => drafts.get(key) ?? ''),
    (text) => {
      drafts.set(key, text);
      watchers.forEach((watcher) => watcher());
    },
  ];
}
