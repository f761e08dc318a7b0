import { addMessage } from '../../backend/src/chat/messages';
import { screens } from '../support/screens';

export default screens(async ({ server, owner, agent, creatorId }) => {
  await server.write(owner.agencyId, async (scope) => {
    for (const threadId of [owner.agencyId, creatorId]) {
      await addMessage(scope, owner.membershipId, {
        threadId,
        clientId: 'asked',
        body: 'How did the call go?',
      });
      await addMessage(scope, agent.membershipId, { threadId, clientId: 'long', body: 'Very'.repeat(40) });
    }
  });
  await agent.call('setMessengerLink', { params: { id: creatorId }, body: { link: 'tel:+15550100' } });
  const { today } = await agent.call('getAgency');
  const note = await agent.call('createNote', {
    body: {
      creatorId,
      date: today,
      topics: ['Schedule', 'Lighting'],
      actions: 'Go LIVE at eight',
      followUp: today,
    },
  });
  return {
    owner: ['/chat', `/chat/${owner.agencyId}`],
    agent: [
      `/chat/${creatorId}`,
      `/note/new?creatorId=${creatorId}`,
      `/note/${note.id}`,
      `/note/${note.id}/edit`,
    ],
  };
});
