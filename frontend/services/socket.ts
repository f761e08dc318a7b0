import {
  type AnswerOf,
  type EventsFromApp,
  type EventsFromServer,
  type PayloadOf,
  type SocketEvent,
} from '@agency/core/chat/api';
import type { RefusalBody } from '@agency/core/contract/endpoint';
import { SOCKET_PATH } from '@agency/core/live/api';
import { io, type Socket } from 'socket.io-client';
import { createLiveSocket } from './live-socket';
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

/** The app's one socket. */
export const { socket, connectSocket, hurrySocket, socketOpened, onSocket, askSocket } =
  createLiveSocket(SERVER_URL);
