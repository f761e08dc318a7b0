import type { Endpoint, ReplyOf } from '@agency/core/contract/endpoint';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { callOf, keyOf, type Call, type Entry, type ServerState } from './api';
import { pack, unpack, type Packed } from './packed-lists';

// Android's store holds about 2 MB a row and 6 MB in all, and a browser's 5 million characters.
// The outbox needs room in both.
const ROW_CHARACTERS = 500_000;
const ROWS = 8;
const MOST_CHARACTERS = ROWS * (ROW_CHARACTERS - 10);

interface Line extends Packed {
  name: string;
  call: Call;
  etag?: string;
}

/** Kept by the reply itself, so that one which the app has changed has no ETag. */
export const etags = new WeakMap<object, string | undefined>();

/** By endpoint, which of its replies get room on the device before all others. */
export const storedFirst = new Map<string, (call: Call) => boolean>();

const lines = new WeakMap<object, string>();
const restoredReplies = new WeakMap<object, 'unchecked' | 'fits' | 'outdated'>();

/**
 * A reply stored by another version of the app may no longer fit the contract. It is checked when it is first
 * wanted, so starting needs neither every feature's contract nor the time to check every reply.
 */
export function fitting<E extends Endpoint>({ reply }: E, data: unknown): ReplyOf<E> | undefined {
  if (typeof data !== 'object' || data === null || reply === 'file') return undefined;
  if (restoredReplies.get(data) === 'unchecked')
    restoredReplies.set(data, reply.safeParse(data).success ? 'fits' : 'outdated');
  return restoredReplies.get(data) === 'outdated' ? undefined : (data as ReplyOf<E>);
}

function lineOf(entry: Entry): string {
  const data = entry.data as object;
  const line =
    lines.get(data) ??
    JSON.stringify({ name: entry.endpointName, call: callOf(entry), etag: etags.get(data), ...pack(data) });
  lines.set(data, line);
  return line;
}

function entryOf(line: string): [string, object] {
  const { name, call, etag, ...packed } = JSON.parse(line) as Line;
  const data = Object.freeze(unpack(packed));
  lines.set(data, line);
  etags.set(data, etag);
  restoredReplies.set(data, 'unchecked');
  // Without a time stamp it is read again when it is first shown.
  return [keyOf(name, call), { status: QueryStatus.fulfilled, endpointName: name, originalArgs: call, data }];
}

/** Nothing is stored of someone who has no membership, nor of an agent whom the owner views as. */
function isStored(entry: Entry | undefined): entry is Entry {
  return entry?.data !== undefined && callOf(entry).membershipId !== null && !callOf(entry).viewAs;
}

/** What a day's work starts from comes first, then the newest. */
function linesOf(entries: Entry[]): string[] {
  const rank = (entry: Entry): number =>
    storedFirst.get(entry.endpointName ?? '')?.(callOf(entry))
      ? Number.MAX_SAFE_INTEGER
      : (entry.fulfilledTimeStamp ?? 0);
  return entries.sort((one, other) => rank(other) - rank(one)).map(lineOf);
}

function textWithin(room: number, wanted: string[]): string {
  let text = '';
  for (const line of wanted) if (text.length + line.length < room) text += `${line}\n`;
  return text;
}

/** Never between the halves of an emoji, which would not survive the trip through UTF-8. */
function cutAt(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index - 1 : index;
}

const rowKeys = (key: string): string[] => Array.from({ length: ROWS }, (_, row) => `${key}:${row}`);

/** A device may have less room than the usual, as Safari has. It then keeps less. */
async function write(key: string, wanted: string[], room: number): Promise<void> {
  const text = textWithin(room, wanted);
  const edge = (row: number): number => cutAt(text, row * ROW_CHARACTERS);
  try {
    await AsyncStorage.multiSet(
      rowKeys(key).map((rowKey, row) => [rowKey, text.slice(edge(row), edge(row + 1))]),
    );
  } catch {
    await AsyncStorage.multiRemove(rowKeys(key));
    if (room > ROW_CHARACTERS) await write(key, wanted, room * 0.75);
  }
}

let written = new Set<string>();

/** redux-persist's storage for RTK Query's cache. Whatever is damaged is read from the server again. */
export const replyStorage = {
  async getItem(key: string): Promise<object | undefined> {
    try {
      const text = (await AsyncStorage.multiGet(rowKeys(key))).map(([, row]) => row ?? '').join('');
      written = new Set(text.split('\n').filter(Boolean));
      return { queries: Object.fromEntries([...written].map(entryOf)), mutations: {}, provided: {} };
    } catch {
      await replyStorage.removeItem(key);
      return undefined;
    }
  },
  async setItem(key: string, { queries = {} }: Partial<ServerState>): Promise<void> {
    const wanted = linesOf(Object.values(queries).filter(isStored));
    // Most changes to the cache are to a request's state, not to a reply.
    if (wanted.length === written.size && wanted.every((line) => written.has(line))) return;
    written = new Set(wanted);
    await write(key, wanted, MOST_CHARACTERS);
  },
  removeItem(key: string): Promise<void> {
    written = new Set();
    return AsyncStorage.multiRemove(rowKeys(key));
  },
};
