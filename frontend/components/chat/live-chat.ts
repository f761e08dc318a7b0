import type { Message, UnreadUpdate } from '@agency/core/chat/api';
import type { Note } from '@agency/core/coaching/api';
import { pageWith, threadsCounting, threadsWith } from '@agency/core/chat/threads';
import { toast } from '@/components/ui';
import { store } from '@/store';
import { putCached, readCached, refetchCalls } from '@/store/cache';
import type { Queued } from '@/store/outbox';
import { callApi, noteRefusal } from '@/services/api';
import { ask, openChatSocket, type ChatSocket } from '@/services/socket';
import { i18n } from '@/services/i18n';
import { startSender } from '@/components/outbox/outbox-sender';
import { SERVER_URL } from '@/services/server';

let current: ChatSocket | undefined;

/** While the owner views as an agent, the cache holds the agent's view and the socket is still the owner's. */
function showsOwnView(membershipId: string): boolean {
  const { session } = store.getState();
  return session.membershipId === membershipId && !session.viewAs;
}

function showMessage(message: Message): void {
  const input = { params: { id: message.threadId }, query: {} };
  const page = readCached('listMessages', input);
  const longer = page && pageWith(page, message);
  if (longer) putCached('listMessages', input, longer);
  else void refetchCalls('listMessages');

  const list = readCached('listThreads');
  const threads = list && threadsWith(list.threads, message);
  if (threads) putCached('listThreads', undefined, { threads });
  else void refetchCalls('listThreads');
}

function showUnread(update: UnreadUpdate): void {
  const list = readCached('listThreads');
  if (list) putCached('listThreads', undefined, { threads: threadsCounting(list.threads, update) });
}

/** The note takes its pending twin's place at once, before the list is read again. */
function showNote(note: Note): void {
  const input = { params: { id: note.creatorId } };
  const others = readCached('listNotes', input)?.notes.filter(({ id }) => id !== note.id);
  if (others) putCached('listNotes', input, { notes: [note, ...others] });
  void refetchCalls('listNotes', 'getToday');
}

async function deliver(socket: ChatSocket, entry: Queued): Promise<string | null> {
  const { threadId, clientId, membershipId } = entry;
  if (entry.kind === 'note') {
    const body = { ...entry.note, creatorId: threadId, clientId };
    const outcome = await callApi('createNote', { body }, { membershipId, refetch: false });
    if (outcome.ok && showsOwnView(membershipId)) showNote(outcome.data);
    return outcome.ok ? null : outcome.error.code;
  }
  const answer = await ask(socket, 'message:send', { threadId, clientId, body: entry.body });
  if ('error' in answer) {
    if (answer.error !== 'offline') noteRefusal(answer.error);
    return answer.error;
  }
  if (showsOwnView(membershipId)) showMessage(answer);
  return null;
}

/** Keeps one membership's chat live and its outbox flowing, until the returned function is called. */
export function goLive(token: string, membershipId: string): () => void {
  const { socket, close } = openChatSocket(SERVER_URL, { token, membershipId }, noteRefusal);
  const sender = startSender(
    store,
    membershipId,
    (entry) => deliver(socket, entry),
    () => toast(i18n.t('outbox.refused'), { tone: 'red' }),
  );
  socket.on('connect', () => {
    sender.hurry();
    void refetchCalls('listThreads', 'listMessages');
  });
  // The answer, or the lack of one, decides whether the offline banner shows.
  socket.on('disconnect', () => socket.active && callApi('getHealth'));
  socket.on('message:new', (message) =>
    showsOwnView(membershipId) ? showMessage(message) : refetchCalls('listThreads', 'listMessages'),
  );
  socket.on('unread:update', (update) => showsOwnView(membershipId) && showUnread(update));
  current = socket;
  return () => {
    current = undefined;
    sender.stop();
    close();
  };
}

/** Without a connection nothing is marked; the thread's screen tries again once the list is read again. */
export function markThreadRead(threadId: string, position: number): void {
  if (current) void ask(current, 'thread:read', { threadId, position });
}
