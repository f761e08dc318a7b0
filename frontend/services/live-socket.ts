import type { AnswerOf, EventsFromServer, PayloadOf, SocketEvent } from '@agency/core/chat/api';
import type { RefusalBody } from '@agency/core/contract/endpoint';
import { SOCKET_PATH, type PushEvents } from '@agency/core/live/api';
import { io, type Socket } from 'socket.io-client';

type Events = EventsFromServer & PushEvents & { connect: () => void };

interface Watcher {
  /** The server turned the connection down. */
  onRefusal?: (code: string) => void;
  onLost?: () => void;
  /** It is connected after a time in which events may have been missed. */
  onBack?: () => void;
}

export interface LiveSocket {
  socket: Socket;
  /** Stays connected as this member until the returned function is called. */
  connectSocket: (auth: { token: string; membershipId: string }, watcher: Watcher) => () => void;
  /** Ends Socket.IO's wait between two tries, as when the network is back. */
  hurrySocket: () => void;
  /** Reads wait for this, or a change between a read and the connection would go unheard. */
  socketOpened: () => Promise<void>;
  /** Returns the way to stop listening. A listener outlives each session. */
  onSocket: <Name extends keyof Events>(event: Name, listener: Events[Name]) => () => void;
  /** An event's answer or refusal. No connection and no answer in time are both `offline`. */
  askSocket: <E extends SocketEvent>(
    event: E,
    payload: PayloadOf<E>,
  ) => Promise<AnswerOf<E> | { error: string }>;
}

const ANSWER_MS = 10_000;
const OPENING_MS = 3_000;
const REFUSED_WAIT_MS = 5_000;

export function createLiveSocket(serverUrl: string): LiveSocket {
  const socket: Socket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let opening = Promise.resolve();
  let endOpening: (() => void) | undefined;
  let missedEvents = false;

  function open(): void {
    missedEvents = false;
    opening = new Promise((resolve) => {
      const timer = setTimeout(giveUpWaiting, OPENING_MS);
      endOpening = () => {
        endOpening = undefined;
        clearTimeout(timer);
        resolve();
      };
    });
    socket.connect();
  }

  function giveUpWaiting(): void {
    missedEvents = true;
    endOpening?.();
  }

  return {
    socket,
    connectSocket(auth, { onRefusal, onLost, onBack }) {
      let again: ReturnType<typeof setTimeout> | undefined;
      const listeners = Object.entries({
        connect(): void {
          endOpening?.();
          if (missedEvents) onBack?.();
          missedEvents = false;
        },
        connect_error({ data }: Error & { data?: RefusalBody }): void {
          giveUpWaiting();
          if (!data) return;
          // Socket.IO gives up after a refusal, though its cause may be a database that is soon back.
          again = setTimeout(() => socket.connect(), REFUSED_WAIT_MS);
          onRefusal?.(data.error);
        },
        disconnect(): void {
          missedEvents = true;
          if (socket.active) onLost?.();
          // The server closed it. Trying again brings the reason, as a refusal.
          else again = setTimeout(() => socket.connect());
        },
      });
      listeners.forEach(([event, listener]) => socket.on(event, listener));
      socket.auth = auth;
      open();
      return () => {
        clearTimeout(again);
        endOpening?.();
        listeners.forEach(([event, listener]) => socket.off(event, listener));
        socket.disconnect();
      };
    },
    hurrySocket() {
      if (!socket.active || socket.connected || endOpening) return;
      socket.disconnect();
      open();
    },
    socketOpened: () => opening,
    onSocket(event, listener) {
      socket.on<string>(event, listener);
      return () => void socket.off<string>(event, listener);
    },
    async askSocket(event, payload) {
      const offline = { error: 'offline' };
      // Socket.IO would hold the event and send it later, behind the outbox's back.
      if (!socket.connected) return offline;
      return socket
        .timeout(ANSWER_MS)
        .emitWithAck(event, payload)
        .catch(() => offline);
    },
  };
}
