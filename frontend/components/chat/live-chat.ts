import type { Message } from '@agency/core/chat/api';
import { pageWith, threadsWith } from '@agency/core/chat/threads';
import { askSocket, onSocket } from '@/services/socket';
import { store } from '@/store';
import { invalidate, putCached, readCached } from '@/store/endpoints';
import { noteRefusal } from '@/store/live';
import type { Queued } from '@/store/outbox';
import { listMessages, listThreads } from './endpoints';
import { sendReadMarks, showUnread } from './read-marks';

function showMessage(message: Message): void {
  // While the owner views as an agent, the cache holds the agent's view and the socket is still the owner's.
  if (store.getState().session.viewAs) return void invalidate('threads');

  const input = { params: { id: message.threadId } };
  const page = readCached(listMessages, input);
  const longer = page && pageWith(page, message);
  if (!longer) void invalidate(listMessages.tag);
  else if (longer !== page) putCached(listMessages, input, longer);

  const list = readCached(listThreads);
  const threads = list && threadsWith(list.threads, message);
  if (!threads) void invalidate(listThreads.tag);
  else if (threads !== list.threads) putCached(listThreads, undefined, { threads });
}

/** Resolves to null once the server has stored the message, or else to a refusal code or `offline`. */
export async function deliverMessage(entry: Extract<Queued, { kind: 'message' }>): Promise<string | null> {
  const { threadId, clientId, body, membershipId, queuedAt } = entry;
  const writtenAt = new Date(queuedAt).toISOString();
  const answer = await askSocket('message:send', { threadId, clientId, body, writtenAt });
  if ('error' in answer) {
    if (answer.error !== 'offline') noteRefusal(answer.error);
    return answer.error;
  }
  if (store.getState().session.membershipId === membershipId) showMessage(answer);
  return null;
}

/** Keeps the cached threads live until the returned function is called. */
export function listenToChat(): () => void {
  const stops = [
    onSocket('connect', () => void sendReadMarks()),
    onSocket('message:new', showMessage),
    onSocket('unread:update', showUnread),
  ];
  return () => stops.forEach((stop) => stop());
}
