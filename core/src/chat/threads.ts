import type { Message, MessagePage, Thread, UnreadUpdate } from './api';
import { foldedName, searchFor, type Named } from '../text/search';

const PREVIEW_CHARACTERS = 100;

/** How far a member has read a thread. */
export interface ReadMark {
  readThrough: number;
  /** Their own messages after `readThrough`, which are never unread. */
  sentSince: number;
}

/**
 * Positions have no gaps, so unread messages are counted by subtraction however many there are.
 * `hiddenThrough` is the last position from before the member joined. With no mark yet, its parts are null.
 */
export function unreadOf(
  newest: number,
  hiddenThrough: number,
  { readThrough, sentSince }: Record<keyof ReadMark, number | null>,
): number {
  return readThrough !== null && readThrough >= hiddenThrough
    ? newest - readThrough - (sentSince ?? 0)
    : newest - hiddenThrough;
}

export function previewOf({
  position,
  senderName,
  body,
  sentAt,
}: NonNullable<Thread['preview']>): Thread['preview'] {
  return { position, senderName, sentAt, body: [...body].slice(0, PREVIEW_CHARACTERS).join('') };
}

export function newestPosition({ messages }: MessagePage): number {
  return messages.at(-1)?.position ?? 0;
}

/** Only the newest `count` messages of a page. */
export function endOf(page: MessagePage, count: number): MessagePage {
  return page.messages.length > count
    ? { ...page, messages: page.messages.slice(-count), hasEarlier: true }
    : page;
}

/** The page with a live message added, or null if messages between the two were missed. */
export function pageWith(page: MessagePage, message: Message): MessagePage | null {
  const newest = newestPosition(page);
  if (message.position <= newest) return page;
  return message.position === newest + 1 ? { ...page, messages: [...page.messages, message] } : null;
}

/** Two stretches of one thread as one. If they do not meet, only the later is kept: history has no holes. */
export function joinPages(earlier: MessagePage, later: MessagePage): MessagePage {
  const first = later.messages[0]?.position;
  if (first === undefined || first > newestPosition(earlier) + 1) return later;
  const before = earlier.messages.filter(({ position }) => position < first);
  return before.length === 0
    ? later
    : { ...later, messages: [...before, ...later.messages], hasEarlier: earlier.hasEarlier };
}

/** What is on screen after a fresh read, which may have set out before the last live message came. */
export function refreshedPage(shown: MessagePage, fresh: MessagePage): MessagePage {
  return newestPosition(fresh) >= newestPosition(shown)
    ? joinPages(shown, fresh)
    : { ...shown, messengerLink: fresh.messengerLink };
}

/** The Team channel first, then the newest conversation. */
export function byRecency(one: Thread, other: Thread): number {
  if (one.kind !== other.kind) return one.kind === 'team' ? -1 : 1;
  const [oneAt, otherAt] = [one.preview?.sentAt ?? '', other.preview?.sentAt ?? ''];
  return (oneAt === otherAt ? one.id < other.id : oneAt > otherAt) ? -1 : 1;
}

/** The list after a live message, or null if its thread is not in the list yet. */
export function threadsWith(threads: Thread[], message: Message): Thread[] | null {
  const known = threads.find(({ id }) => id === message.threadId);
  if (!known) return null;
  if (message.position <= (known.preview?.position ?? 0)) return threads;
  return threads
    .map((each) => (each === known ? { ...each, preview: previewOf(message) } : each))
    .sort(byRecency);
}

export function threadsCounting(threads: Thread[], { threadId, unread, position }: UnreadUpdate): Thread[] {
  return threads.map((each) =>
    each.id === threadId && position >= (each.preview?.position ?? 0)
      ? { ...each, unread, readThrough: unread === 0 ? position : each.readThrough }
      : each,
  );
}

/** The threads with messages, then an empty one for every other creator by name. A search keeps its matches. */
export function searchThreads(
  threads: Thread[],
  creators: (Named & { id: string })[],
  typed: string,
): Thread[] {
  const matching = creators.filter(searchFor(typed));
  const found = new Set(matching.map(({ id }) => id));
  const begun = new Set(threads.map(({ id }) => id));
  const empty = matching
    .filter(({ id }) => !begun.has(id))
    .sort((one, other) => (foldedName(one) < foldedName(other) ? -1 : 1))
    .map(({ id, displayName }): Thread => ({
      id,
      kind: 'creator',
      creatorName: displayName,
      unread: 0,
      readThrough: 0,
      preview: null,
    }));
  return [...threads.filter(({ id }) => typed.trim() === '' || found.has(id)), ...empty];
}
