import type { Day } from '@agency/core/calendar/dates';
import type { Scope } from '../access/scope';
import { dayInZone } from '../clock';

interface Contacts {
  /** The newest logged message or coaching note. */
  lastContacts: Map<string, { date: Day; memberId: string }>;
  messengerLinks: Map<string, string | null>;
}

/** By creator id, for the few creators of one list. */
export async function contactsOf({ db, agency, today }: Scope, creatorIds: string[]): Promise<Contacts> {
  const threads = await db
    .selectFrom('threads')
    .leftJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('position', '=', 'newest'),
    )
    .select(['threads.id', 'messengerLink', 'senderId', 'sentAt'])
    .where('threads.id', 'in', creatorIds)
    .execute();
  const notes = await db
    .selectFrom('notes')
    .select(({ fn }) => ['creatorId', 'authorId as memberId', fn.max('date').as('date')])
    .where('creatorId', 'in', creatorIds)
    .where('date', '<=', today)
    .groupBy(['creatorId', 'authorId'])
    .orderBy(({ fn }) => fn.max('createdAt'))
    .execute();
  const messages = threads.flatMap(({ id, senderId, sentAt }) =>
    senderId && sentAt
      ? [{ creatorId: id, memberId: senderId, date: dayInZone(new Date(sentAt), agency.timeZone) }]
      : [],
  );
  const oldestFirst = [...notes, ...messages].sort((a, b) => a.date.localeCompare(b.date));
  return {
    lastContacts: new Map(oldestFirst.map(({ creatorId, ...contact }) => [creatorId, contact])),
    messengerLinks: new Map(threads.map(({ id, messengerLink }) => [id, messengerLink])),
  };
}
