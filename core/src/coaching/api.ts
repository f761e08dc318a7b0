import { z } from 'zod';
import { was } from '../contract/edits';
import type { Endpoints } from '../contract/endpoint';
import { day, done, id, idParams, text } from '../contract/fields';

export const NOTE_LIMITS = { topics: 10, topicCharacters: 60, actionCharacters: 4_000 } as const;

export const NOTE_PAGE = 50;

const noteFields = z.object({
  date: day,
  topics: z.array(text(NOTE_LIMITS.topicCharacters).min(1)).max(NOTE_LIMITS.topics),
  actions: text(NOTE_LIMITS.actionCharacters),
  followUp: day.nullable(),
});

/** What an author writes. The form and the server both check it with this. */
export const noteContent = noteFields
  .extend({ followUp: noteFields.shape.followUp.default(null) })
  .refine(({ topics, actions }) => topics.length > 0 || actions !== '', {
    path: ['actions'],
    message: 'A note needs a topic or an agreed action',
  })
  .refine(({ date, followUp }) => followUp === null || followUp >= date, {
    path: ['followUp'],
    message: "The follow-up cannot be before the note's date",
  });
export type NoteContent = z.output<typeof noteContent>;

/** A note sent again with the same `clientId` is stored once. */
const newNote = noteContent.safeExtend({ creatorId: id, clientId: id.optional() });
export type NewNote = z.output<typeof newNote>;

const note = z.object({
  id,
  creatorId: id,
  clientId: id,
  /** Null once the author has deleted their account. */
  authorName: z.string().nullable(),
  date: day,
  topics: z.array(z.string()),
  actions: z.string(),
  followUp: day.nullable(),
  followUpDone: z.boolean(),
  /** The caller is its author or the owner. */
  editable: z.boolean(),
  /** The caller may close its follow-up: its author, the creator's agent or their cover. */
  closable: z.boolean(),
});
export type Note = z.infer<typeof note>;

export const coachingApi = {
  listNotes: {
    method: 'GET',
    path: '/creators/:id/notes',
    summary: "A creator's coaching notes, newest first, 50 to a page",
    params: idParams,
    query: z.object({ page: z.coerce.number<number>().pipe(z.int32().min(1)).optional() }),
    reply: z.object({ notes: z.array(note), hasMore: z.boolean() }),
  },
  createNote: {
    method: 'POST',
    path: '/notes',
    summary: 'Write a coaching note',
    body: newNote,
    reply: note,
  },
  getNote: { method: 'GET', path: '/notes/:id', summary: 'One coaching note', params: idParams, reply: note },
  updateNote: {
    method: 'PUT',
    path: '/notes/:id',
    summary: 'Rewrite a note, as its author or the owner. A new follow-up date opens the follow-up again',
    params: idParams,
    body: noteContent,
    reply: note,
  },
  editNote: {
    method: 'PATCH',
    path: '/notes/:id',
    summary: "Change some of a note's fields, as its author or the owner",
    params: idParams,
    body: noteFields.partial().extend({ was }),
    reply: note,
  },
  setFollowUpDone: {
    method: 'PUT',
    path: '/notes/:id/follow-up',
    summary: "Close a note's follow-up or open it again, as its author, the creator's agent or their cover",
    params: idParams,
    body: z.object({ done: z.boolean() }),
    reply: note,
  },
  deleteNote: {
    method: 'DELETE',
    path: '/notes/:id',
    summary: 'Delete a note, as its author or the owner',
    params: idParams,
    reply: done,
  },
} as const satisfies Endpoints;
