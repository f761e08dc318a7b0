import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@agency/core/calendar/dates';
import { MESSAGE_PAGE, type Message, type MessagePage, type PayloadOf } from '@agency/core/chat/api';
import type { SelectQueryBuilder } from 'kysely';
import type { Scope, WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { after, MINUTE_MS } from '../clock';
import type { Tables } from '../db/tables/all';
import { countOwnMessage } from './read-marks';
import { hiddenThrough, requireThread, takePosition } from './threads';

const LONGEST_WAIT_MS = 90 * DAY_MS;

/** Now, unless the message has waited. A time in the future or the far past comes from a wrong clock. */
function timeOfWriting(writtenAt: string | undefined, now: Date): string {
  const waited = writtenAt ? now.getTime() - Date.parse(writtenAt) : 0;
  return after(now, waited >= MINUTE_MS && waited <= LONGEST_WAIT_MS ? -waited : 0).toISOString();
}

function messagesIn(
  scope: Scope,
  threadId: string,
): SelectQueryBuilder<Pick<Tables, 'messages'>, 'messages', Message> {
  return scope.db
    .selectFrom('messages')
    .select(['id', 'threadId', 'position', 'senderId', 'clientId', 'body', 'sentAt'])
    .select((message) =>
      message
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('displayName')
        .whereRef('memberships.id', '=', 'messages.senderId')
        .as('senderName'),
    )
    .where('threadId', '=', threadId);
}

export async function readPage(scope: Scope, threadId: string, before = Infinity): Promise<MessagePage> {
  await requireThread(scope, threadId);
  const { newest = 0, messengerLink = null } =
    (await scope.db.selectFrom('threads').selectAll().where('id', '=', threadId).executeTakeFirst()) ?? {};
  const hidden = hiddenThrough(scope, threadId);
  const last = Math.min(newest, before - 1);
  const after = Math.max(hidden, last - MESSAGE_PAGE);
  const messages = await messagesIn(scope, threadId)
    .where('position', '>', after)
    .where('position', '<=', last)
    .orderBy('position')
    .execute();
  return { messages, hasEarlier: after > hidden, messengerLink };
}

/** `senderId` is a membership. A `clientId` that the sender has used before gives the first message again. */
export async function addMessage(
  scope: WriteScope,
  senderId: string,
  { threadId, body, clientId, writtenAt }: PayloadOf<'message:send'>,
): Promise<{ message: Message; isNew: boolean }> {
  await requireThread(scope, threadId);
  const stored = messagesIn(scope, threadId)
    .where('senderId', '=', senderId)
    .where('clientId', '=', clientId);
  const first = await stored.executeTakeFirst();
  if (first) return { message: first, isNew: false };

  await requireUnpaidRoom(scope, 'messages');
  const position = await takePosition(scope, threadId);
  await scope.db
    .insertInto('messages')
    .values({
      id: randomUUID(),
      agencyId: scope.agency.id,
      threadId,
      position,
      senderId,
      clientId,
      body,
      sentAt: timeOfWriting(writtenAt, scope.now),
    })
    .execute();
  await countOwnMessage(scope, senderId, threadId);
  return { message: await stored.executeTakeFirstOrThrow(), isNew: true };
}
