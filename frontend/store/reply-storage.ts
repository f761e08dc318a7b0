import { api } from '@agency/core/api';
import { creator, type Roster } from '@agency/core/roster/api';
import type { Endpoint } from '@agency/core/contract/endpoint';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isOwnReply, type Replies, type StoredReply } from './replies';

// Android's store holds about 2 MB a row and 6 MB in all, and a browser's 5 million characters.
// The outbox needs room in both.
const ROW_CHARACTERS = 500_000;
const ROWS = ['0', '1', '2', '3', '4'];
const MOST_CHARACTERS = ROWS.length * (ROW_CHARACTERS - 10);

const COLUMNS = creator.keyof().options;
const FIRST = ['getAgency', 'getToday', 'listCreators'];

type PackedRoster = Omit<Roster, 'creators'> & { columns: string[]; rows: unknown[][] };

/** Without its field names, a roster is under half the size. */
function packRoster({ creators, ...rest }: Roster): PackedRoster {
  return { ...rest, columns: COLUMNS, rows: creators.map((row) => COLUMNS.map((column) => row[column])) };
}

function unpackRoster({ columns, rows, ...rest }: PackedRoster): unknown {
  return {
    ...rest,
    creators: rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))),
  };
}

const lines = new WeakMap<StoredReply, string>();

function lineOf(reply: StoredReply): string {
  const line =
    lines.get(reply) ??
    JSON.stringify(
      reply.name === 'listCreators' ? { ...reply, data: packRoster(reply.data as Roster) } : reply,
    );
  lines.set(reply, line);
  return line;
}

/** What a day's work starts from comes first, then the newest, for as long as there is room. */
function textOf(replies: StoredReply[]): string {
  const rank = ({ name, key }: StoredReply): number => Number(FIRST.includes(name) && key.endsWith('[]]'));
  let room = MOST_CHARACTERS;
  const kept = new Set<StoredReply>();
  for (const reply of [...replies].reverse().sort((a, b) => rank(b) - rank(a))) {
    const size = lineOf(reply).length + 1;
    if (size > room) continue;
    room -= size;
    kept.add(reply);
  }
  return `[${replies
    .filter((reply) => kept.has(reply))
    .map(lineOf)
    .join()}]`;
}

/** Never between the halves of an emoji, which would not survive the trip through UTF-8. */
function cutAt(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index - 1 : index;
}

/** A reply stored by another version of the app may no longer fit the contract. */
function validated(stored: StoredReply): [string, StoredReply][] {
  const reply = (api[stored.name] as Endpoint | undefined)?.reply;
  if (reply === undefined || reply === 'file') return [];
  const parsed = reply.safeParse(
    stored.name === 'listCreators' ? unpackRoster(stored.data as PackedRoster) : stored.data,
  );
  return parsed.success ? [[stored.key, { ...stored, data: parsed.data }]] : [];
}

const rowKeys = (key: string): string[] => ROWS.map((row) => `${key}:${row}`);

/** redux-persist's storage for `replies`. Whatever is damaged or does not fit is read from the server again. */
export const replyStorage = {
  async getItem(key: string): Promise<Replies | undefined> {
    try {
      const text = (await AsyncStorage.multiGet(rowKeys(key))).map(([, row]) => row ?? '').join('');
      return { byKey: Object.fromEntries((JSON.parse(text) as StoredReply[]).flatMap(validated)) };
    } catch {
      return undefined;
    }
  },
  async setItem(key: string, { byKey = {} }: Partial<Replies>): Promise<void> {
    const text = textOf(Object.values(byKey).filter(isOwnReply));
    const edge = (row: number): number => cutAt(text, row * ROW_CHARACTERS);
    await AsyncStorage.multiSet(
      rowKeys(key).map((rowKey, row) => [rowKey, text.slice(edge(row), edge(row + 1))]),
    ).catch(() => replyStorage.removeItem(key));
  },
  removeItem: (key: string): Promise<void> => AsyncStorage.multiRemove(rowKeys(key)),
};
