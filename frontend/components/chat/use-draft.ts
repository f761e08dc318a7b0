import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useSyncExternalStore } from 'react';
import { useAgency } from '@/hooks/use-agency';
import { useSession } from '@/hooks/use-session';

const drafts = new Map<string, string>();
const watchers = new Set<() => void>();

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function show(key: string, text: string): void {
  drafts.set(key, text);
  watchers.forEach((watcher) => watcher());
}

async function restore(key: string): Promise<void> {
  const stored = await AsyncStorage.getItem(key);
  if (stored !== null && !drafts.has(key)) show(key, stored);
}

/** A half-typed message. It outlives its screen and a restart, and is one text wherever its thread is open. */
export function useDraft(threadId: string): [text: string, type: (text: string) => void] {
  const { user } = useSession();
  const { agency } = useAgency();
  // An owner who views as an agent has that agent's membership, but not their drafts.
  const key = `user:${user?.id}:draft:${agency.membershipId}:${threadId}`;
  useEffect(() => void restore(key), [key]);
  return [
    useSyncExternalStore(watch, () => drafts.get(key) ?? ''),
    (text) => {
      show(key, text);
      void (text === '' ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    },
  ];
}
