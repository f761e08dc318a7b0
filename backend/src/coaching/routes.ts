import { route, type Route } from '../access/route';
import { addNote, deleteNote, getNote, listNotes, updateNote } from './notes';

const READ = { who: 'member', plan: 'read' } as const;
const EDIT = { who: 'member', plan: 'edit' } as const;

export const coachingRoutes: Route[] = [
  route('listNotes', READ, async ({ scope, params }) => ({ notes: await listNotes(scope, params.id) })),

  route('getNote', READ, ({ scope, params }) => getNote(scope, params.id)),

  route('createNote', EDIT, ({ write, body }) => write((scope) => addNote(scope, scope.member.id, body))),

  route('updateNote', EDIT, ({ write, params, body }) =>
    write((scope) => updateNote(scope, params.id, body)),
  ),

  route('deleteNote', EDIT, async ({ write, params }) => {
    await write((scope) => deleteNote(scope, params.id));
    return {};
  }),
];
