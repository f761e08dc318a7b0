import type { EventsFromApp, EventsFromServer, Message } from '@agency/core/chat/api';
import type { PushEvents } from '@agency/core/live/api';
import type { Server } from 'socket.io';
import type { Scope } from '../access/scope';
import type { Dispatch } from '../live/dispatch';
import { audienceOf, type Listener } from './audience';
import type { News } from './events';

interface Delivery {
  listeners: Omit<Listener, 'memberId'>[];
  message?: Message;
}

interface BetweenInstances {
  deliver(delivery: Delivery): void;
  dispatch(dispatch: Dispatch): void;
}

export type SocketServer = Server<EventsFromApp, EventsFromServer & PushEvents, BetweenInstances>;

/** To this instance's own sockets. */
export function deliver(io: SocketServer, { listeners, message }: Delivery): void {
  for (const { room, update } of listeners) {
    if (message) io.local.to(room).emit('message:new', message);
    io.local.to(room).emit('unread:update', update);
  }
}

/** Other instances get the whole delivery as one notification, not one for each listener's count. */
export async function announce(io: SocketServer, scope: Scope, news: News, toOthers: boolean): Promise<void> {
  const { threadId, message, onlyMemberId } = news;
  const listeners = (await audienceOf(scope, threadId))
    .filter(({ memberId }) => onlyMemberId === undefined || memberId === onlyMemberId)
    .map(({ room, update }) => ({ room, update }));
  const delivery = { listeners, ...(message && { message }) };
  deliver(io, delivery);
  if (toOthers) io.serverSideEmit('deliver', delivery);
}
