import type { EventsFromApp, EventsFromServer } from '@agency/core/api/chat';
import type { Server } from 'socket.io';
import type { Scope } from '../access/scope';
import { audienceOf, type Listener } from './audience';
import type { News } from './events';

export type ChatServer = Server<EventsFromApp, EventsFromServer>;

/** Listeners with the same count share an event, since on PostgreSQL each one is a round trip. */
function sendCounts(io: ChatServer, listeners: Listener[]): void {
  for (const update of new Map(listeners.map(({ update }) => [update.unread, update])).values()) {
    const rooms = listeners.filter((each) => each.update.unread === update.unread).map(({ room }) => room);
    io.to(rooms).emit('unread:update', update);
  }
}

export async function announce(io: ChatServer, scope: Scope, news: News): Promise<void> {
  if ('readBy' in news) {
    const audience = await audienceOf(scope, news.threadId);
    return sendCounts(
      io,
      audience.filter(({ memberId }) => memberId === news.readBy),
    );
  }
  const audience = await audienceOf(scope, news.message.threadId);
  // Socket.IO takes an empty list of rooms to mean every socket.
  if (audience.length === 0) return;
  io.to(audience.map(({ room }) => room)).emit('message:new', news.message);
  sendCounts(io, audience);
}
