import { addMessage } from '../../../src/chat/messages';
import { setMessengerLinks } from '../../../src/chat/messengers';

export async function seed({ server }, side) {
  const { owner, mark } = side;
  await server.write(owner.agencyId, async (scope) => {
    for (const [threadId, body] of [
      [owner.agencyId, mark.agency],
      [side.creatorId, mark.agent],
      [side.otherCreatorId, mark.otherAgent],
      [side.unassignedCreatorId, mark.owner],
    ]) {
      await addMessage(scope, owner.membershipId, { threadId, body, clientId: 'seeded' });
    }
    await setMessengerLinks(scope, new Map([[side.creatorId, `https://example.com/${mark.agent}`]]));
  });
}

export const cases = {
  listThreads: { who: 'member', plan: 'read' },
  listMessages: {
    who: 'member',
    plan: 'read',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId } }),
  },
  pasteMessengers: {
    who: 'member',
    plan: 'edit',
    input: (side) => ({ body: { text: `${side.mark.agent}\t+44 7700 900123` } }),
  },
  setMessengerLink: {
    who: 'member',
    plan: 'edit',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId }, body: { link: 'tel:+15550100' } }),
  },
};
