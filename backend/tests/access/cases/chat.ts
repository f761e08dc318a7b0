import { addMessage } from '../../../src/chat/messages';
import { setMessengerLink } from '../../../src/chat/threads';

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
    await setMessengerLink(scope, side.creatorId, `https://example.com/${mark.agent}`);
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
  setMessengerLink: {
    who: 'member',
    plan: 'edit',
    foreign: 'agent',
    input: (side) => ({ params: { id: side.creatorId }, body: { link: 'tel:+15550100' } }),
  },
};
