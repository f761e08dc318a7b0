import {
  type AnswerOf,
  type EventsFromApp,
  type EventsFromServer,
  type PayloadOf,
  type SocketEvent,
} from '@agency/core/chat/api';
import type { RefusalBody } from '@agency/core/contract/endpoint';
import { SOCKET_PATH, type PushEvents } from '@agency/core/live/api';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from './server';

export type ChatSocket = Socket<EventsFromServer, EventsFromApp>;

const ANSWER_MS = 10_000;
const REFUSED_WAIT_MS = 5_000;

/** Stays connected until `close`. `onRefusal` hears why the server turned the connection down. */
export function openChatSocket(
  serverUrl: string,
  auth: { token: string; membershipId: string },
  onRefusal: (code: string) => void,
): { socket: ChatSocket; close(): void } {
  const socket: ChatSocket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth,
    forceNew: true,
  });
  let again: ReturnType<typeof setTimeout> | undefined;
  socket.on('connect_error', ({ data }: Error & { data?: RefusalBody }) => {
    if (!data) return;
    // Socket.IO gives up after a refusal, though its cause may be a database that is soon back.
    again = setTimeout(() => socket.connect(), REFUSED_WAIT_MS);
    onRefusal(data.error);
  });
  return {
    socket,
    close() {
      clearTimeout(again);
      socket.disconnect();
    },
  };
}

/** An event's answer or refusal. No connection and no answer in time are both `offline`. */
export async function ask<E extends SocketEvent>(
  socket: Socket,
  event: E,
  payload: PayloadOf<E>,
): Promise<AnswerOf<E> | { error: string }> {
  const offline = { error: 'offline' };
  // Socket.IO would hold the event and send it later, behind the outbox's back.
  if (!socket.connected) return offline;
  return socket
    .timeout(ANSWER_MS)
    .emitWithAck(event, payload)
    .catch(() => offline);
}

type Events = EventsFromServer & PushEvents & { connect: () => void };

interface Watcher {
  /** The server turned the connection down. */
  onRefusal: (code: string) => void;
  onLost: () => void;
  /** It is connected after a time in which events may have been missed. */
  onBack: () => void;
}

const CONNECT_WAIT_MS = 3_000;

/** The app's one socket. It outlives each session, and so do the listeners that features put on it. */
const socket: Socket = io(SERVER_URL, { path: SOCKET_PATH, transports: ['websocket'], autoConnect: false });
let opening = Promise.resolve();
let missedEvents = false;

/** Returns the way to stop listening. */
export function onSocket<Name extends keyof Events>(event: Name, listener: Events[Name]): () => void {
  socket.on<string>(event, listener);
  return () => void socket.off<string>(event, listener);
}

export function socketId(): string | undefined {
  return socket.id;
}

/** Reads wait for a socket that is opening, or a change between a read and the connection would go unheard. */
export function socketOpened(): Promise<void> {
  return opening;
}

function open(): void {
  missedEvents = false;
  opening = new Promise((resolve) => {
    const endings = ['connect', 'connect_error'];
    const timer = setTimeout(settle, CONNECT_WAIT_MS);
    function settle(): void {
      clearTimeout(timer);
      endings.forEach((event) => socket.off(event, settle));
      missedEvents = !socket.connected;
      resolve();
    }
    endings.forEach((event) => socket.on(event, settle));
  });
  socket.connect();
}

/** Ends Socket.IO's wait between two tries, as when the network is back. */
export function hurrySocket(): void {
  if (!socket.active || socket.connected) return;
  socket.disconnect();
  open();
}

/** Stays connected as this member until the returned function is called. */
export function connectSocket(
  auth: { token: string; membershipId: string },
  { onRefusal, onLost, onBack }: Watcher,
): () => void {
  let again: ReturnType<typeof setTimeout> | undefined;
  const listeners = {
    connect(): void {
      if (missedEvents) onBack();
      missedEvents = false;
    },
    connect_error({ data }: Error & { data?: RefusalBody }): void {
      if (!data) return;
      // Socket.IO gives up after a refusal, though its cause may be a database that is soon back.
      again = setTimeout(() => socket.connect(), REFUSED_WAIT_MS);
      onRefusal(data.error);
    },
    disconnect(): void {
      missedEvents = true;
      if (socket.active) onLost();
      // The server closed it. Trying again brings the reason, as a refusal.
      else again = setTimeout(() => socket.connect());
    },
  };
  Object.entries(listeners).forEach(([event, listener]) => socket.on(event, listener));
  socket.auth = auth;
  open();
  return () => {
    clearTimeout(again);
    Object.entries(listeners).forEach(([event, listener]) => socket.off(event, listener));
    socket.disconnect();
  };
}

/** An event's answer or refusal. No connection and no answer in time are both `offline`. */
export function askSocket<E extends SocketEvent>(
  event: E,
  payload: PayloadOf<E>,
): Promise<AnswerOf<E> | { error: string }> {
  return ask(socket, event, payload);
}
