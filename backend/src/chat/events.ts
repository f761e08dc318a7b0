import type { AnswerOf, Message, PayloadOf, SocketEvent } from '@agency/core/chat/api';
import { MEMBER_EDITS, MEMBER_READS, type MemberDoor } from '../access/door';
import type { MemberScope, WriteScope } from '../access/scope';
import { addMessage } from './messages';
import { markRead } from './read-marks';

/** What others are told once an event's transaction has committed. */
export interface News {
  threadId: string;
  /** Without one, only unread counts are sent. */
  message?: Message;
  onlyMemberId?: string;
}

interface Handler<E extends SocketEvent> {
  door: MemberDoor;
  handle(
    scope: WriteScope<MemberScope>,
    payload: PayloadOf<E>,
  ): Promise<{ answer: AnswerOf<E>; news?: News }>;
}

/** Like a route, no event exists without a door. */
export const SOCKET_EVENTS: { [E in SocketEvent]: Handler<E> } = {
  'message:send': {
    door: MEMBER_EDITS,
    async handle(scope, payload) {
      const { message, isNew } = await addMessage(scope, scope.member.id, payload);
      return { answer: message, ...(isNew && { news: { threadId: message.threadId, message } }) };
    },
  },
  'thread:read': {
    door: MEMBER_READS,
    async handle(scope, { threadId, position }) {
      return {
        answer: await markRead(scope, threadId, position),
        news: { onlyMemberId: scope.member.id, threadId },
      };
    },
  },
};
