import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMember } from '../src/agencies/agencies';
import { freshServer } from './support/fresh-server';
import { seedAgency, seedAgent, seedCreators, signInAgain } from './support/seed';
import { connectAs, wholeThread } from './support/sockets';

async function seed(server) {
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner, { displayName: 'Amir' });
  const other = await seedAgent(server, owner);
  const [creatorId] = await seedCreators(server, owner, [{ handle: 'luna', agent }]);
  const sockets = await Promise.all([owner, agent, other].map((member) => connectAs(server, member)));
  return { server, owner, agent, other, creatorId, team: owner.agencyId, sockets };
}

const agency = async () => seed(await freshServer());
const bodiesIn = async (member, id) => (await wholeThread(member, id)).map(({ body }) => body);
const unreadIn = async (member, threadId) =>
  (await member.call('listThreads')).threads.find(({ id }) => id === threadId)?.unread ?? 0;

test('a message is acknowledged as stored and announced once, however often it is resent', async () => {
  const { owner, agent, creatorId, sockets } = await agency();
  const [byOwner, byAgent] = sockets;
  const stored = await byAgent.say(creatorId, '  Called her 💎 ', 'same');
  expect(stored).toMatchObject({
    position: 1,
    body: 'Called her 💎',
    senderId: agent.membershipId,
    senderName: 'Amir',
  });
  expect(await byAgent.say(creatorId, 'Called her 💎', 'same')).toEqual(stored);
  await byOwner.caughtUp();
  expect(byOwner.heard).toEqual([
    { event: 'message:new', ...stored },
    { event: 'unread:update', threadId: creatorId, unread: 1, position: 1 },
  ]);
  await byOwner.say(creatorId, 'Thanks', 'same');
  expect(await bodiesIn(owner, creatorId)).toEqual(['Called her 💎', 'Thanks']);
});

test('a message holds 1 to 2,000 characters, and bad input leaves the socket usable', async () => {
  const { team, sockets } = await agency();
  const [socket] = sockets;
  for (const body of [' \n', 'x'.repeat(2001), 'x'.repeat(200_000), 'a\0b', 7]) {
    expect(await socket.say(team, body)).toMatchObject({ error: 'invalid_request' });
  }
  expect(await socket.ask('message:send', null)).toMatchObject({ error: 'invalid_request' });
  expect(await socket.say(team, '💎'.repeat(2000))).toMatchObject({ position: 1 });
});

test('messages sent at once keep each sender’s order, and history pages without a gap', async () => {
  const { owner, team, sockets } = await agency();
  const numbers = Array.from({ length: 40 }, (_, index) => index);
  await Promise.all(
    sockets.flatMap((socket, who) => numbers.map((number) => socket.say(team, `${who} ${number}`))),
  );
  const newest = await owner.call('listMessages', { params: { id: team } });
  expect([newest.messages.length, newest.hasEarlier]).toEqual([50, true]);
  const all = await wholeThread(owner, team);
  expect(all.map(({ position }) => position)).toEqual(Array.from({ length: 120 }, (_, index) => index + 1));
  for (const who of sockets.keys()) {
    const own = all.map(({ body }) => body).filter((body) => body.startsWith(`${who} `));
    expect(own).toEqual(numbers.map((number) => `${who} ${number}`));
  }
});

test('unread counts equal a count of others’ messages past the mark, listed and pushed alike', async () => {
  const server = await freshServer();
  const step = fc.record({
    who: fc.nat(1),
    inTeam: fc.boolean(),
    readTo: fc.option(fc.nat(12), { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      const { owner, agent, team, creatorId, sockets } = await seed(server);
      const model = Object.fromEntries([team, creatorId].map((id) => [id, { senders: [], marks: [0, 0] }]));
      for (const { who, inTeam, readTo } of steps) {
        const threadId = inTeam ? team : creatorId;
        const { senders, marks } = model[threadId];
        if (readTo === null) {
          await sockets[who].say(threadId, 'Hello');
          senders.push(who);
        } else {
          await sockets[who].ask('thread:read', { threadId, position: readTo });
          marks[who] = Math.max(marks[who], Math.min(readTo, senders.length));
        }
        await server.services.settled();
      }
      for (const [who, member] of [owner, agent].entries()) {
        await sockets[who].caughtUp();
        for (const [id, { senders, marks }] of Object.entries(model)) {
          const expected = senders.slice(marks[who]).filter((sender) => sender !== who).length;
          const pushed = sockets[who].heard.findLast((each) => each.threadId === id && 'unread' in each);
          expect([await unreadIn(member, id), pushed?.unread ?? 0]).toEqual([expected, expected]);
        }
      }
      for (const socket of sockets) socket.close();
    }),
    { numRuns: 10 },
  );
});

test('an agent reads the Team channel from joining, and from rejoining after leaving', async () => {
  const { server, owner, team, sockets } = await agency();
  const [byOwner] = sockets;
  await byOwner.say(team, 'Before');
  server.clock.advance({ minutes: 1 });
  const late = await seedAgent(server, owner);
  expect((await late.call('listThreads')).threads).toMatchObject([
    { kind: 'team', unread: 0, preview: null },
  ]);
  const byLate = await connectAs(server, late);
  await byLate.say(team, 'Hello');
  await byOwner.say(team, 'Welcome');
  expect([await bodiesIn(late, team), await unreadIn(late, team)]).toEqual([['Hello', 'Welcome'], 1]);
  await byLate.caughtUp();
  expect(byLate.heard.at(-1)).toMatchObject({ unread: 1 });

  await late.call('leaveAgency');
  await byOwner.say(team, 'While away');
  server.clock.advance({ minutes: 1 });
  await server.write(team, (scope) => addMember(scope, late.userId, 'agent'));
  await byLate.say(team, 'Back');
  await byOwner.say(team, 'Welcome back');
  expect([await bodiesIn(late, team), await unreadIn(late, team)]).toEqual([['Back', 'Welcome back'], 1]);
});

test('a moved creator takes the thread, its link and its events to the new agent at once', async () => {
  const { owner, agent, other, creatorId, sockets } = await agency();
  const [byOwner, byAgent, byOther] = sockets;
  await agent.call('setMessengerLink', { params: { id: creatorId }, body: { link: 't.me/luna' } });
  await byOwner.say(creatorId, 'Before');
  await byAgent.caughtUp();
  await owner.call('assignCreators', { body: { creatorIds: [creatorId], agentId: other.membershipId } });
  await byOwner.say(creatorId, 'After');
  await Promise.all(sockets.map((socket) => socket.caughtUp()));
  expect([byAgent.bodies(), byOther.bodies()]).toEqual([['Before'], ['After']]);
  expect([await unreadIn(agent, creatorId), await unreadIn(other, creatorId)]).toEqual([0, 2]);
  expect(await other.call('listMessages', { params: { id: creatorId } })).toMatchObject({
    messages: [{ body: 'Before' }, { body: 'After' }],
    messengerLink: 'https://t.me/luna',
  });
});

test('an open socket hears nothing after a removal, a sign-out or the end of its session', async () => {
  const { server, owner, agent, other, team, sockets } = await agency();
  server.clock.advance({ days: 29 });
  const otherDevice = await connectAs(server, await signInAgain(server, agent));
  const ownerToday = await connectAs(server, await signInAgain(server, owner));
  await agent.call('logout');
  await owner.call('removeAgent', { params: { id: other.membershipId } });
  await ownerToday.say(team, 'Day 29');
  await ownerToday.caughtUp();
  server.clock.advance({ days: 2 });
  await ownerToday.say(team, 'Day 31');
  await Promise.all([...sockets, otherDevice].map((socket) => socket.caughtUp()));
  expect(sockets.map((socket) => socket.bodies())).toEqual([['Day 29'], [], []]);
  expect(otherDevice.bodies()).toEqual(['Day 29', 'Day 31']);
});

test('the messages of a deleted account stay, without its name', async () => {
  const { owner, agent, team, sockets } = await agency();
  await sockets[1].say(team, 'Goodbye');
  await agent.call('deleteAccount');
  expect(await wholeThread(owner, team)).toMatchObject([{ body: 'Goodbye', senderName: null }]);
});

test('an unsafe messenger link is refused and leaves the old one, and null clears it', async () => {
  const { agent, creatorId } = await agency();
  const params = { id: creatorId };
  const set = (link) => agent.outcome('setMessengerLink', { params, body: { link } });
  const stored = async () => (await agent.call('listMessages', { params })).messengerLink;
  await set('tel:+15550100');
  expect([await set('javascript:void(0)'), await stored()]).toEqual(['400 invalid_request', 'tel:+15550100']);
  expect([await set(null), await stored()]).toEqual(['200', null]);
});

test('phone numbers are taken as people type them, singly and in pasted rows', async () => {
  const { server, owner, agent, other, creatorId } = await agency();
  const params = { id: creatorId };
  const set = async (link, via?) =>
    (await agent.call('setMessengerLink', { params, body: { link, via } })).link;
  for (const typed of [
    '+44 7700 900123',
    '07700 900-123',
    '0044 (0)7700 900123',
    '\u202a+٤٤ ٧٧٠٠ ٩٠٠١٢٣\u202c',
  ]) {
    expect(await set(typed)).toBe('https://wa.me/447700900123');
  }
  expect(await set('+1 (202) 555-0100', 'telegram')).toBe('https://t.me/+12025550100');
  expect(await set('tel:+44 7700 900123')).toBe('tel:+447700900123');
  expect(await agent.outcome('setMessengerLink', { params, body: { link: '+44 77' } })).toBe(
    '400 invalid_request',
  );

  const [id] = await seedCreators(server, owner, [
    { handle: 'mia.live', agent },
    { handle: 'theirs', agent: other },
  ]);
  const text = 'Handle\tPhone\r\n@Mia.Live\t07700 900456\n\ntheirs, +44 7700 900789\nluna 4.477E+11\n';
  expect(await agent.call('pasteMessengers', { body: { text, via: 'sms' } })).toEqual({
    saved: 1,
    problems: [
      { line: 1, problem: 'unknown_handle' },
      { line: 4, problem: 'unknown_handle' },
      { line: 5, problem: 'bad_number' },
    ],
  });
  expect((await agent.call('listMessages', { params: { id } })).messengerLink).toBe('sms:+447700900456');

  const pasted = async (row) => {
    await set(null);
    await agent.call('pasteMessengers', { body: { text: row, via: 'sms' } });
    return (await agent.call('listMessages', { params })).messengerLink;
  };
  for (const row of [
    '"luna","+44 7700 900123"',
    '07700 900123\tluna',
    "luna\tLuna B\t'+44 7700 900123",
    'luna: 07700 900123',
  ]) {
    expect(await pasted(row), row).toBe('sms:+447700900123');
  }
  expect(await pasted('luna\t4915123456789')).toBe('sms:+4915123456789');
  expect(await pasted('luna\t07700 900123\t07700 900124')).toBeNull();
});

test('a message that waited is dated when it was written, and reaches an agent who joined meanwhile', async () => {
  const { server, owner, team, sockets } = await agency();
  const written = server.clock().toISOString();
  server.clock.advance({ days: 2 });
  const late = await seedAgent(server, owner);
  const sent = { threadId: team, body: 'From the train', clientId: 'a', writtenAt: written };
  expect(await sockets[0].ask('message:send', sent)).toMatchObject({ sentAt: written });
  expect((await late.call('listThreads')).threads).toMatchObject([
    { unread: 1, preview: { sentAt: written } },
  ]);
});

test('a clock that was ahead shows a joiner nothing from before they joined', async () => {
  const { server, owner, team, sockets } = await agency();
  server.clock.advance({ days: 10 });
  await sockets[0].say(team, 'Before');
  server.clock.advance({ days: -10 });
  const late = await seedAgent(server, owner);
  expect(await bodiesIn(late, team)).toEqual([]);
  await sockets[0].say(team, 'After');
  expect(await bodiesIn(late, team)).toEqual(['After']);
});
