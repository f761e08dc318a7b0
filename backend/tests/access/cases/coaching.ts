import { addNote } from '../../../src/coaching/notes';

const content = (actions) => ({ date: '2027-04-08', topics: ['Schedule'], actions, followUp: '2027-04-09' });

async function noteOn(server, author, creatorId, mark) {
  const { id } = await server.write(author.agencyId, (scope) =>
    addNote(scope, author.membershipId, { ...content(mark), creatorId }),
  );
  return id;
}

export async function seed({ server }, side) {
  side.noteId = await noteOn(server, side.agent, side.creatorId, side.mark.agent);
  side.ownersNoteId = await noteOn(server, side.owner, side.creatorId, side.mark.agent);
  await noteOn(server, side.otherAgent, side.otherCreatorId, side.mark.otherAgent);
  await noteOn(server, side.owner, side.unassignedCreatorId, side.mark.owner);
}

const door = (plan, input) => ({ who: 'member', plan, foreign: 'agent', input });
const authorOnly = (input) => ({ ...door('edit', input), covering: '403 forbidden' });

export const cases = {
  listNotes: door('read', (side) => ({ params: { id: side.creatorId } })),
  getNote: door('read', (side) => ({ params: { id: side.noteId } })),
  createNote: door('edit', (side) => ({
    body: { ...content('Go LIVE earlier'), creatorId: side.creatorId },
  })),
  updateNote: authorOnly((side) => ({ params: { id: side.noteId }, body: content(side.mark.agent) })),
  editNote: authorOnly((side) => ({ params: { id: side.noteId }, body: { topics: ['Gifts'] } })),
  setFollowUpDone: door('edit', (side) => ({ params: { id: side.ownersNoteId }, body: { done: false } })),
  deleteNote: authorOnly(async (side, _caller, { server }) => ({
    params: { id: await noteOn(server, side.agent, side.creatorId, side.mark.agent) },
  })),
};
