import { randomUUID } from 'node:crypto';
import type { NewNote, Note, NoteContent } from '@agency/core/coaching/api';
import { requireCreator, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { notFound, refuse } from '../refusal';
import type { NoteRow } from '../db/tables/coaching';

type NoteFilter = Partial<Record<'notes.id' | 'creatorId' | 'authorId' | 'clientId', string>>;

function contentColumns(content: NoteContent): Pick<NoteRow, keyof NoteContent> {
  const { date, topics, actions, followUp } = content;
  return { date, topics: JSON.stringify([...new Set(topics)]), actions, followUp };
}

/** Newest first. A note is seen by whoever may see its creator now. */
async function findNotes(scope: Scope, filter: NoteFilter): Promise<Note[]> {
  const rows = await visibleCreators(scope)
    .innerJoin('notes', 'notes.creatorId', 'creators.id')
    .innerJoin('memberships', 'memberships.id', 'notes.authorId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['notes.id', 'creatorId', 'clientId', 'authorId', 'users.displayName as authorName'])
    .select(['date', 'topics', 'actions', 'followUp', 'followUpClosedOn'])
    .where((row) => row.and(filter))
    .orderBy('date', 'desc')
    .orderBy('notes.createdAt', 'desc')
    .orderBy('notes.id')
    .execute();
  return rows.map(({ authorId, topics, followUpClosedOn, ...row }) => ({
    ...row,
    topics: JSON.parse(topics) as string[],
    followUpDone: followUpClosedOn !== null,
    editable: scope.agentId === null || scope.agentId === authorId,
  }));
}

export async function listNotes(scope: Scope, creatorId: string): Promise<Note[]> {
  await requireCreator(scope, creatorId);
  return findNotes(scope, { creatorId });
}

export async function getNote(scope: Scope, id: string): Promise<Note> {
  const [note] = await findNotes(scope, { 'notes.id': id });
  return note ?? notFound();
}

/** `authorId` is a membership. A `clientId` that the author has used before gives the first note again. */
export async function addNote(scope: WriteScope, authorId: string, note: NewNote): Promise<Note> {
  const { creatorId, clientId = randomUUID() } = note;
  await requireCreator(scope, creatorId);
  const identity = { creatorId, authorId, clientId };
  await scope.db
    .insertInto('notes')
    .values({
      ...identity,
      ...contentColumns(note),
      id: randomUUID(),
      agencyId: scope.agency.id,
      createdAt: scope.now.toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const [stored] = await findNotes(scope, identity);
  return stored ?? notFound();
}

async function editableNote(scope: Scope, id: string): Promise<Note> {
  const note = await getNote(scope, id);
  return note.editable ? note : refuse('forbidden', "Only a note's author or the owner can change it");
}

export async function updateNote(scope: WriteScope, id: string, content: NoteContent): Promise<Note> {
  const { followUp } = await editableNote(scope, id);
  await scope.db
    .updateTable('notes')
    .set({ ...contentColumns(content), ...(content.followUp !== followUp && { followUpClosedOn: null }) })
    .where('id', '=', id)
    .execute();
  return getNote(scope, id);
}

export async function deleteNote(scope: WriteScope, id: string): Promise<void> {
  await editableNote(scope, id);
  await scope.db.deleteFrom('notes').where('id', '=', id).execute();
}
