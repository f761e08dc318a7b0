import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { PHONE_MESSENGERS } from './messenger';
import { was } from '../contract/edits';
import type { Endpoints, RefusalBody } from '../contract/endpoint';
import { count, id, idParams, instant, text } from '../contract/fields';

export const MESSAGE_PAGE = 50;

const message = z.object({
  id,
  threadId: id,
  /** The message's place in its thread: 1, 2, 3 and so on, with no gaps. */
  position: count,
  senderId: id,
  /** Null once the sender has deleted their account. */
  senderName: z.string().nullable(),
  clientId: id,
  body: z.string(),
  /** When it was written, which for one that waited offline is before it took its place. */
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

/**
 * The Team channel has its agency's id and a creator's thread has the creator's, so the app can write
 * to a thread that it has never loaded.
 */
const thread = z.object({
  id,
  kind: z.enum(['team', 'creator']),
  /** Null for the Team channel. */
  creatorName: z.string().nullable(),
  unread: count,
  /** The position up to which the caller has read. */
  readThrough: count,
  /** The newest message that the caller may read, cut short. */
  preview: message.pick({ position: true, senderName: true, body: true, sentAt: true }).nullable(),
});
export type Thread = z.infer<typeof thread>;

const messagePage = z.object({
  /** Oldest first. */
  messages: z.array(message),
  hasEarlier: z.boolean(),
  messengerLink: z.string().nullable(),
});
export type MessagePage = z.infer<typeof messagePage>;

/** The messenger that a bare phone number opens. */
const via = z.enum(PHONE_MESSENGERS).default('whatsapp');

const pastedMessengers = z.object({
  saved: count,
  /** The rows that were not saved. Lines count from 1. */
  problems: z.array(z.object({ line: count, problem: z.enum(['unknown_handle', 'bad_number']) })),
});
export type PastedMessengers = z.infer<typeof pastedMessengers>;

export const chatApi = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'The Team channel, then the creator threads that have messages, newest first',
    reply: z.object({ threads: z.array(thread) }),
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'The newest page of a thread, or the page before a position',
    params: idParams,
    query: z.object({ before: z.coerce.number<number>().pipe(z.int32().min(1)).optional() }),
    reply: messagePage,
  },
  setMessengerLink: {
    method: 'PUT',
    path: '/creators/:id/messenger',
    summary: "Set or clear a creator's preferred messenger, as a link or a phone number",
    params: idParams,
    body: z.object({ link: z.string().nullable(), via, was }),
    reply: z.object({ link: z.string().nullable() }),
  },
  pasteMessengers: {
    method: 'POST',
    path: '/messengers/paste',
    summary: "Set many creators' messengers from rows of a handle and then a phone number or a link",
    body: z.object({ text: z.string().min(1), via }),
    reply: pastedMessengers,
  },
} as const satisfies Endpoints;

const unreadUpdate = z.object({
  threadId: id,
  unread: count,
  /** The thread's newest position when this was counted, since updates can overtake each other. */
  position: count,
});
export type UnreadUpdate = z.infer<typeof unreadUpdate>;

/** What the app may emit. Each is acknowledged with its reply or with a refusal. */
export const socketEvents = {
  'message:send': {
    payload: z.object({
      threadId: id,
      body: text(LIMITS.messageCharacters).min(1),
      clientId: id,
      /** For one that waited offline. */
      writtenAt: instant.optional(),
    }),
    reply: message,
  },
  'thread:read': {
    payload: z.object({ threadId: id, position: z.int32().nonnegative() }),
    reply: unreadUpdate,
  },
} as const;

export type SocketEvent = keyof typeof socketEvents;
export type PayloadOf<E extends SocketEvent> = z.output<(typeof socketEvents)[E]['payload']>;
export type AnswerOf<E extends SocketEvent> = z.output<(typeof socketEvents)[E]['reply']>;

export type EventsFromApp = {
  [E in SocketEvent]: (
    payload: PayloadOf<E>,
    acknowledge: (answer: AnswerOf<E> | RefusalBody) => void,
  ) => void;
};

export interface EventsFromServer {
  'message:new': (message: Message) => void;
  'unread:update': (update: UnreadUpdate) => void;
}
