import { MEMBER_EDITS, MEMBER_READS } from '../access/door';
import { route, type Route } from '../access/route';
import { addNote, deleteNote, editNote, getNote, listNotes, setFollowUpDone } from './notes';

export const coachingRoutes: Route[] = [
  route('listNotes', MEMBER_READS, ({ scope, params, query }) => listNotes(scope, params.id, query.page)),

  route('getNote', MEMBER_READS, ({ scope, params }) => getNote(scope, params.id)),

  route('createNote', MEMBER_EDITS, ({ write, body }) =>
    write((scope) => addNote(scope, scope.member.id, body)),
  ),

  route('updateNote', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => editNote(scope, params.id, body)),
  ),

  route('editNote', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => editNote(scope, params.id, body)),
  ),

  route('setFollowUpDone', MEMBER_EDITS, ({ write, params, body }) =>
    write((scope) => setFollowUpDone(scope, params.id, body.done)),
  ),

  route('deleteNote', MEMBER_EDITS, async ({ write, params }) => {
    await write((scope) => deleteNote(scope, params.id));
    return {};
  }),
];
