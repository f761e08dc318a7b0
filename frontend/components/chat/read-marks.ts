import type { UnreadUpdate } from '@agency/core/chat/api';
import { threadsCounting } from '@agency/core/chat/threads';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { askSocket } from '@/services/socket';
import { store } from '@/store';
import { patchCached, putCached, readCached } from '@/store/endpoints';
import { listThreads } from './endpoints';

/** A mark that the server has not heard of waits on the device, under this and its thread's id. */
function storagePrefix(): string {
  const { account, membershipId } = store.getState().session;
  return `user:${account?.user.id}:read:${membershipId}:`;
}

export function showUnread(update: UnreadUpdate): void {
  // The counts are the owner's own, and not those of the agent whom they are viewing as.
  const list = !store.getState().session.viewAs && readCached(listThreads);
  if (list) putCached(listThreads, undefined, { threads: threadsCounting(list.threads, update) });
}

async function sendReadMark(prefix: string, threadId: string, position: number): Promise<void> {
  const key = prefix + threadId;
  const answering = askSocket('thread:read', { threadId, position });
  await AsyncStorage.setItem(key, String(position));
  const answer = await answering;
  if ('error' in answer && answer.error !== 'not_found') return;
  if ((await AsyncStorage.getItem(key)) === String(position)) await AsyncStorage.removeItem(key);
}

/** Sends what was read while there was no connection. */
export async function sendReadMarks(): Promise<void> {
  const prefix = storagePrefix();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const key of keys) {
    await sendReadMark(prefix, key.slice(prefix.length), Number(await AsyncStorage.getItem(key)));
  }
}

/** `newlyRead` is how many of the others' messages lie between the old mark and `position`. */
export function markThreadRead(threadId: string, position: number, newlyRead: number): void {
  patchCached(listThreads, undefined, ({ threads }) => {
    const thread = threads.find(({ id }) => id === threadId);
    if (!thread || thread.readThrough >= position) return;
    thread.readThrough = position;
    thread.unread = Math.max(0, thread.unread - newlyRead);
  });
  void sendReadMark(storagePrefix(), threadId, position);
}
