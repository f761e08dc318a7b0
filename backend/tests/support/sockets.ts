import { randomUUID } from 'node:crypto';
import { SOCKET_PATH } from '@agency/core/live/api';
import { io } from 'socket.io-client';

/**
 * A real socket, as a seeded member. `heard` lists chat's events, and `pushed` those that tell of a change. A
 * refused connection rejects with the refusal's code as its message.
 */
export async function connectAs(server, { token, membershipId } = {}, options = {}) {
  const socket = io(server.url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token, membershipId },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const heard = [];
  const pushed = [];
  socket.onAny((event, payload) => (event.endsWith(':changed') ? pushed : heard).push({ event, ...payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error) => reject(new Error(error.data?.error ?? error.message)));
  });
  const ask = (event, payload) => socket.emitWithAck(event, payload);
  return {
    id: socket.id,
    heard,
    pushed,
    ask,
    say: (threadId, body, clientId = randomUUID()) => ask('message:send', { threadId, body, clientId }),
    bodies: () => heard.filter(({ event }) => event === 'message:new').map(({ body }) => body),
    /** Resolves once whatever this instance has already sent has arrived: a socket keeps its order. */
    async caughtUp() {
      await server.services.settled();
      await ask('no-such-event', {});
    },
    close: () => socket.disconnect(),
  };
}

/** Every message that a member may read in a thread, oldest first. */
export async function wholeThread(member, id) {
  const messages = [];
  for (let page = { hasEarlier: true }; page.hasEarlier; messages.unshift(...page.messages)) {
    page = await member.call('listMessages', { params: { id }, query: { before: messages[0]?.position } });
  }
  return messages;
}
