import { coachingApi, type Note } from '@agency/core/coaching/api';
import { injectMutation, injectQuery, patchCached, putCached } from '@/store/endpoints';

export const listNotes = injectQuery(coachingApi, 'listNotes', { providesTags: ['notes'] });

export const getNote = injectQuery(coachingApi, 'getNote', { providesTags: ['notes'] });

/** A saved note shows everywhere at once, and is what the device holds if the connection then goes. */
function showNote(note: Note): void {
  putCached(getNote, { params: { id: note.id } }, note);
  patchCached(listNotes, 'all', ({ notes }, { params, query }) => {
    if (params.id !== note.creatorId) return;
    const place = notes.findIndex(({ id }) => id === note.id);
    if (place >= 0) notes[place] = note;
    else if (!query?.page && note.date >= (notes.at(-1)?.date ?? '')) notes.unshift(note);
  });
}

const invalidatesTags = ['notes' as const, 'today' as const];

export const createNote = injectMutation(coachingApi, 'createNote', { invalidatesTags, onReply: showNote });

export const editNote = injectMutation(coachingApi, 'editNote', { invalidatesTags, onReply: showNote });

export const setFollowUpDone = injectMutation(coachingApi, 'setFollowUpDone', {
  invalidatesTags,
  onReply: showNote,
});

export const deleteNote = injectMutation(coachingApi, 'deleteNote', { invalidatesTags });
