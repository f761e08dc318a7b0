import { randomUUID } from 'node:crypto';
import { NOTE_PAGE, noteContent, type NewNote, type Note, type NoteContent } from '@agency/core/coaching/api';
import type { Edits } from '@agency/core/contract/edits';
import { requireCreator, visibleCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import type { NoteRow } from '../db/tables/coaching';
import { notFound, refuse } from '../refusal';
import { acceptedEdits } from '../edits';
import { mayClose, pushNotes, setFollowUpsDone } from './follow-ups';

type NoteFilter = Partial<Record<'notes.id' | 'creatorId' | 'authorId' | 'clientId', string>>;

function contentColumns(content: NoteContent): Pick<NoteRow, keyof NoteContent> {
  const { date, topics, actions, followUp } = content;
  return { date, topics: JSON.stringify([...new Set(topics)]), actions, followUp };
}

/** Newest first: a page, and the first note of the next. A note is seen by whoever may see its creator now. */
async function findNotes(scope: Scope, filter: NoteFilter, page = 1): Promise<Note[]> {
  const rows = await visibleCreators(scope)
    .innerJoin('notes', 'notes.creatorId', 'creators.id')
    .innerJoin('memberships', 'memberships.id', 'notes.authorId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['notes.id', 'creatorId', 'clientId', 'authorId', 'users.displayName as authorName'])
    .select(['date', 'topics', 'actions', 'followUp', 'followUpClosedOn', 'creators.agentId'])
    .where((row) => row.and(filter))
    .orderBy('date', 'desc')
    .orderBy('notes.createdAt', 'desc')
    .orderBy('notes.id')
    .offset((page - 1) * NOTE_PAGE)
    .limit(NOTE_PAGE + 1)
    .execute();
  return rows.map(({ authorId, agentId, topics, followUpClosedOn, ...row }) => ({
    ...row,
    topics: JSON.parse(topics) as string[],
    followUpDone: followUpClosedOn !== null,
    editable: scope.agentId === null || scope.agentId === authorId,
    closable: mayClose(scope, authorId, agentId),
  }));
}

export async function listNotes(
  scope: Scope,
  creatorId: string,
  page = 1,
): Promise<{ notes: Note[]; hasMore: boolean }> {
  await requireCreator(scope, creatorId);
  const notes = await findNotes(scope, { creatorId }, page);
  return { notes: notes.slice(0, NOTE_PAGE), hasMore: notes.length > NOTE_PAGE };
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
  const [first] = await findNotes(scope, identity);
  if (first) return first;

  await requireUnpaidRoom(scope, 'notes');
  const id = randomUUID();
  await scope.db
    .insertInto('notes')
    .values({
      ...identity,
      ...contentColumns(note),
      id,
      agencyId: scope.agency.id,
      createdAt: scope.now.toISOString(),
    })
    .execute();
  pushNotes(scope, creatorId);
  return getNote(scope, id);
}

async function editableNote(scope: Scope, id: string): Promise<Note> {
  const note = await getNote(scope, id);
  return note.editable ? note : refuse('forbidden', "Only a note's author or the owner can change it");
}

/** Fields that are left out stay as they are. */
export async function editNote(scope: WriteScope, id: string, edits: Edits<NoteContent>): Promise<Note> {
  const note = await editableNote(scope, id);
  const { data: content, error } = noteContent.safeParse({ ...note, ...acceptedEdits(edits, note) });
  if (!content) refuse('invalid_request', error.issues.map(({ message }) => message).join('; '));
  await scope.db
    .updateTable('notes')
    .set({
      ...contentColumns(content),
      ...(content.followUp !== note.followUp && { followUpClosedOn: null }),
    })
    .where('id', '=', id)
    .execute();
  pushNotes(scope, note.creatorId);
  return getNote(scope, id);
}

export async function setFollowUpDone(scope: WriteScope, id: string, done: boolean): Promise<Note> {
  const note = await getNote(scope, id);
  if (!note.closable) refuse('forbidden', "Only its author, the creator's agent or their cover can close it");
  if (note.followUp === null) refuse('invalid_request', 'This note has no follow-up');
  if (note.followUpDone !== done) await setFollowUpsDone(scope, note.creatorId, [id], done);
  return { ...note, followUpDone: done };
}

export async function deleteNote(scope: WriteScope, id: string): Promise<void> {
  const { creatorId } = await editableNote(scope, id);
  await scope.db.deleteFrom('notes').where('id', '=', id).execute();
  pushNotes(scope, creatorId);
}
