import type { EventsFromApp, EventsFromServer, Message } from '@agency/core/chat/api';
import type { Server } from 'socket.io';
import type { Scope } from '../access/scope';
import { audienceOf, type Listener } from './audience';
import type { News } from './events';

interface Delivery {
  listeners: Omit<Listener, 'memberId'>[];
  message?: Message;
}

export type ChatServer = Server<EventsFromApp, EventsFromServer, { deliver(delivery: Delivery): void }>;

/** To this instance's own sockets. */
export function deliver(io: ChatServer, { listeners, message }: Delivery): void {
  for (const { room, update } of listeners) {
    if (message) io.local.to(room).emit('message:new', message);
    io.local.to(room).emit('unread:update', update);
  }
}

/** Other instances get the whole delivery as one notification, not one for each listener's count. */
export async function announce(io: ChatServer, scope: Scope, news: News, toOthers: boolean): Promise<void> {
  const { threadId, message, onlyMemberId } = news;
  const listeners = (await audienceOf(scope, threadId))
    .filter(({ memberId }) => onlyMemberId === undefined || memberId === onlyMemberId)
    .map(({ room, update }) => ({ room, update }));
  const delivery = { listeners, ...(message && { message }) };
  deliver(io, delivery);
  if (toOthers) io.serverSideEmit('deliver', delivery);
}
