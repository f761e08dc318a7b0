import type { WriteScope } from '../access/scope';
import { putRows } from '../db/put-rows';

/** Weaves one creator's thread into another's, in the order sent. Nothing unread becomes read. */
export async function mergeThreads(
  { db, agency }: WriteScope,
  goneId: string,
  keptId: string,
): Promise<void> {
  const both = [keptId, goneId];
  const threads = await db.selectFrom('threads').selectAll().where('id', 'in', both).execute();
  const [kept, gone] = both.map((id) => threads.find((thread) => thread.id === id));
  if (!gone) return;
  const messages = await db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', 'in', both)
    .orderBy('sentAt')
    .orderBy('position')
    .execute();
  const marks = await db.selectFrom('readMarks').selectAll().where('threadId', 'in', both).execute();

  const readThrough = new Map(marks.map((mark) => [mark.memberId + mark.threadId, mark.readThrough]));
  const mergedMarks = [...new Set(marks.map(({ memberId }) => memberId))].map((memberId) => {
    const firstUnread = messages.findIndex(
      ({ senderId, threadId, position }) =>
        senderId !== memberId && position > (readThrough.get(memberId + threadId) ?? 0),
    );
    const read = firstUnread < 0 ? messages.length : firstUnread;
    const sentSince = messages.slice(read).filter(({ senderId }) => senderId === memberId).length;
    return { agencyId: agency.id, threadId: keptId, memberId, readThrough: read, sentSince };
  });
  const messengerLink = kept?.messengerLink ?? gone.messengerLink;

  await db.deleteFrom('threads').where('id', 'in', both).execute();
  await putRows(db, 'threads', [
    { ...gone, id: keptId, creatorId: keptId, newest: messages.length, messengerLink },
  ]);
  await putRows(
    db,
    'messages',
    // A sender's id for a message need only differ from their others in its own thread.
    messages.map((message, index) => ({
      ...message,
      threadId: keptId,
      position: index + 1,
      clientId: message.threadId === keptId ? message.clientId : message.id,
    })),
  );
  await putRows(db, 'readMarks', mergedMarks);
}
