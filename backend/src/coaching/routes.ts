import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { addNote, deleteNote, getNote, listNotes, updateNote } from './notes';

export const coachingRoutes: Route[] = [
  route('listNotes', MEMBER_READS, async ({ scope, params }) => ({
    notes: await listNotes(scope, params.id),
  })),

  route('getNote', MEMBER_READS, ({ scope, params }) => getNote(scope, params.id)),

  route('createNote', MEMBER_EDITS, ({ write, body }) =>
    write((scope) => addNote(scope, scope.member.id, body)),
  ),

  route('updateNote', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => updateNote(scope, params.id, body)),
  ),

  route('deleteNote', MEMBER_EDITS, async ({ write, params }) => {
    await write((scope) => deleteNote(scope, params.id));
    return {};
  }),
];
