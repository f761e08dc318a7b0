import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  endOf,
  joinPages,
  pageWith,
  previewOf,
  refreshedPage,
  searchThreads,
  threadsCounting,
  threadsWith,
  unreadOf,
} from '../threads';

const messageAt = (position, threadId = 'a') => ({
  id: `m${position}`,
  threadId,
  position,
  senderId: 's',
  senderName: 'Sender',
  clientId: `c${position}`,
  body: `Message ${position}`,
  sentAt: new Date(Date.UTC(2027, 0, 1, 0, position)).toISOString(),
});
const pageOf = (first, last) => ({
  messages: Array.from({ length: last - first + 1 }, (_, index) => messageAt(first + index)),
  hasEarlier: first > 1,
  messengerLink: null,
});
const threadOf = (id, position, kind = 'creator') => ({
  id,
  kind,
  creatorName: null,
  unread: 0,
  preview: previewOf(messageAt(position)),
});

test('unread leaves out own messages and those from before joining', () => {
  expect(unreadOf(10, 0, { readThrough: null, sentSince: null })).toBe(10);
  expect(unreadOf(10, 0, { readThrough: 4, sentSince: 2 })).toBe(4);
  expect(unreadOf(10, 7, { readThrough: null, sentSince: null })).toBe(3);
  expect(unreadOf(10, 7, { readThrough: 4, sentSince: 2 })).toBe(3);
});

test('a live message is added once, and a missed one is noticed', () => {
  expect(pageWith(pageOf(1, 3), messageAt(4))).toEqual(pageOf(1, 4));
  expect(pageWith(pageOf(1, 3), messageAt(3))).toEqual(pageOf(1, 3));
  expect(pageWith(pageOf(1, 3), messageAt(5))).toBeNull();
});

test('joined pages run without a hole or a double, and keep all that they can', () => {
  const range = fc
    .tuple(fc.integer({ min: 1, max: 20 }), fc.nat(10))
    .map(([first, more]) => [first, first + more]);
  fc.assert(
    fc.property(range, range, ([earlyFirst, earlyLast], [lateFirst, lateLast]) => {
      const first = earlyLast + 1 >= lateFirst ? Math.min(earlyFirst, lateFirst) : lateFirst;
      expect(joinPages(pageOf(earlyFirst, earlyLast), pageOf(lateFirst, lateLast))).toEqual(
        pageOf(first, lateLast),
      );
    }),
  );
});

test('the end of a page knows that there is more', () => {
  expect(endOf(pageOf(1, 8), 3)).toEqual(pageOf(6, 8));
  expect(endOf(pageOf(1, 3), 3)).toEqual(pageOf(1, 3));
});

test('a fresh read keeps loaded history, and a slow one takes no message away', () => {
  expect(refreshedPage(pageOf(1, 8), pageOf(5, 9))).toEqual(pageOf(1, 9));
  expect(refreshedPage(pageOf(1, 8), pageOf(3, 7))).toEqual(pageOf(1, 8));
});

test('a live message lifts its thread to just below the Team channel', () => {
  const threads = [threadOf('team', 1, 'team'), threadOf('a', 3), threadOf('b', 2)];
  expect(threadsWith(threads, messageAt(4, 'b')).map(({ id }) => id)).toEqual(['team', 'b', 'a']);
  expect(threadsWith(threads, messageAt(1, 'b'))).toEqual(threads);
  expect(threadsWith(threads, messageAt(1, 'new'))).toBeNull();
});

test('a count that a newer message has overtaken is ignored', () => {
  const threads = [threadOf('a', 3)];
  expect(threadsCounting(threads, { threadId: 'a', unread: 2, position: 3 })[0].unread).toBe(2);
  expect(threadsCounting(threads, { threadId: 'a', unread: 1, position: 2 })[0].unread).toBe(0);
});

test('every creator has a thread in the list, and a search finds them by name or handle', () => {
  const threads = [threadOf('team', 1, 'team'), threadOf('z', 1)];
  const creators = [
    { id: 'z', displayName: 'Zoë', handle: 'zed' },
    { id: 'm', displayName: 'Mia', handle: 'zoe_fan' },
    { id: 'a', displayName: 'Ana', handle: 'ana' },
  ];
  expect(searchThreads(threads, creators, '').map(({ id }) => id)).toEqual(['team', 'z', 'a', 'm']);
  expect(searchThreads(threads, creators, 'zoe').map(({ id }) => id)).toEqual(['z', 'm']);
});

test('a preview never cuts a character in half', () => {
  expect(previewOf({ ...messageAt(1), body: `a${'💎'.repeat(200)}` }).body).toBe(`a${'💎'.repeat(99)}`);
});
