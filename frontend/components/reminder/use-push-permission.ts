import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { push } from './push';
import type { PushPermission } from './push-service';

let known: PushPermission | null = null;
const watchers = new Set<() => void>();

function watch(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function learn(permission: PushPermission): void {
  known = permission;
  watchers.forEach((watcher) => watcher());
}

export async function askForPush(): Promise<void> {
  learn(await push.requestPermission());
}

/** `null` until known. It is read again on returning to the app, since the phone's settings can change it. */
export function usePushPermission(): PushPermission | null {
  useEffect(() => {
    const read = (): void => void push.getPermission().then(learn);
    read();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => subscription.remove();
  }, []);
  return useSyncExternalStore(watch, () => known);
}
