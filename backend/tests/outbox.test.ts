import { randomUUID } from 'node:crypto';
import { configureStore } from '@reduxjs/toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLiveSocket } from '../../frontend/services/live-socket';
import { startSender } from '../../frontend/components/outbox/outbox-sender';
import { keepOutbox } from '../../frontend/components/outbox/outbox-storage';
import { outboxActions, outboxReducer } from '../../frontend/store/outbox';
import { freshServer } from './support/fresh-server';
import { seedAgency, seedAgent, setPlan, signInAgain } from './support/seed';
import { wholeThread } from './support/sockets';

// The app's own outbox, storage and socket modules against the real server.

const until = (check) => vi.waitFor(check, { timeout: 100_000, interval: 5 });

/** Starts the app on a device whose storage is `disk`. `meddle(socket, entry)` runs as each message leaves. */
async function launch(server, member, disk, meddle = () => undefined) {
  const store = configureStore({ reducer: { outbox: outboxReducer }, middleware: () => [] });
  const storage = {
    getAllKeys: async () => [...disk.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]),
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  };
  await keepOutbox(store, storage, () => expect.unreachable('storage failed'));
  const { token, membershipId, userId } = member;
  const { socket, connectSocket, askSocket } = createLiveSocket(server.url);
  const refusals = [];
  const close = connectSocket({ token, membershipId }, { onRefusal: (code) => refusals.push(code) });
  socket.io.reconnectionDelay(5).reconnectionDelayMax(50);
  const answers = [];
  const sender = startSender(store, membershipId, async (entry) => {
    const answering = askSocket('message:send', entry);
    if (socket.connected) meddle(socket, entry);
    answers.push((await answering).error ?? null);
    return answers.at(-1);
  });
  socket.on('connect', sender.hurry);
  const quit = () => {
    sender.stop();
    close();
  };
  onTestFinished(quit);
  return {
    store,
    answers,
    refusals,
    quit,
    socket,
    left: () => store.getState().outbox,
    write(threadId, body) {
      const entry = { kind: 'message', threadId, body, clientId: randomUUID(), userId, membershipId };
      store.dispatch(outboxActions.queued({ ...entry, queuedAt: Date.now(), refusal: null }));
    },
  };
}

const bodiesIn = async (member) => (await wholeThread(member, member.agencyId)).map(({ body }) => body);

test('1,000 messages survive dropped connections, lost acknowledgements and restarts', async () => {
  const server = await freshServer({ onDisk: true });
  const owner = await seedAgency(server);
  const bodies = Array.from({ length: 1000 }, (_, index) => `${index}`);
  const disk = new Map();
  const troubled = new Set();
  let lostAcknowledgements = 0;
  function meddle(socket, { body }) {
    if (troubled.has(body)) return;
    troubled.add(body);
    const { engine } = socket.io;
    if (body % 23 === 0) engine.transport.ws.terminate();
    else if (body % 17 === 0) {
      // The server stores the message, and the line drops as its answer comes in.
      engine.off('data').on('data', (packet) => {
        if (!packet.startsWith('3')) return;
        lostAcknowledgements += 1;
        engine.close();
      });
    }
  }

  const first = await launch(server, owner, disk, meddle);
  for (const body of bodies.slice(0, 800)) first.write(owner.agencyId, body);
  await until(() => expect(first.left().length).toBeLessThan(500));
  await server.stop();
  for (const body of bodies.slice(800)) first.write(owner.agencyId, body);
  await server.resume();
  await until(() => expect(first.left().length).toBeLessThan(300));
  first.quit();

  const second = await launch(server, owner, new Map(disk), meddle);
  expect(second.left().length).toBeGreaterThan(0);
  await until(() => expect(second.left().length).toBe(0));
  expect(await bodiesIn(owner)).toEqual(bodies);
  expect(lostAcknowledgements).toBeGreaterThan(50);
});

test('a refused message keeps its text across a restart, holds up nothing, and can be retried', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server, { plan: 'lapsed_readonly' });
  const disk = new Map();
  const first = await launch(server, owner, disk);
  first.write(owner.agencyId, 'Refused');
  await until(() => expect(first.left()[0].refusal).toBe('plan_required'));
  first.quit();

  await setPlan(server, owner.agencyId, 'active');
  const second = await launch(server, owner, disk);
  second.write(owner.agencyId, 'Later');
  await until(() => expect(second.left()).toMatchObject([{ body: 'Refused', refusal: 'plan_required' }]));
  second.store.dispatch(outboxActions.marked({ clientId: second.left()[0].clientId, refusal: null }));
  await until(() => expect(disk.size).toBe(0));
  expect(await bodiesIn(owner)).toEqual(['Later', 'Refused']);
});

test('a message outlives a 401, is not sent by the next user, and goes when its author is back', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner);
  const disk = new Map();
  const signedOut = await launch(server, agent, disk);
  await until(() => expect(signedOut.socket.connected).toBe(true));
  await agent.call('logout');
  signedOut.write(owner.agencyId, 'From the agent');
  await until(() => expect([...signedOut.answers, ...signedOut.refusals]).toContain('unauthorized'));
  signedOut.quit();

  const nextUser = await launch(server, owner, disk);
  nextUser.write(owner.agencyId, 'From the owner');
  await until(() => expect(nextUser.answers).toContain(null));
  nextUser.quit();
  expect(await bodiesIn(owner)).toEqual(['From the owner']);

  await launch(server, await signInAgain(server, agent), disk);
  await until(() => expect(disk.size).toBe(0));
  expect((await wholeThread(owner, owner.agencyId))[1]).toMatchObject({
    body: 'From the agent',
    senderId: agent.membershipId,
  });
});

test('two tabs that queue offline keep both their messages', async () => {
  const server = await freshServer({ onDisk: true });
  const owner = await seedAgency(server);
  await server.stop();
  const disk = new Map();
  const tabs = [await launch(server, owner, disk), await launch(server, owner, disk)];
  for (const [index, tab] of tabs.entries()) {
    tab.write(owner.agencyId, `Tab ${index}`);
    tab.quit();
  }
  await server.resume();
  await launch(server, owner, disk);
  await until(() => expect(disk.size).toBe(0));
  expect((await bodiesIn(owner)).sort()).toEqual(['Tab 0', 'Tab 1']);
});

test.each(['{"kind":"mess', 'null'])('a stored row damaged to %s holds up no other', async (row) => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const { agencyId, userId, membershipId } = owner;
  const entry = {
    kind: 'message',
    threadId: agencyId,
    body: 'Kept',
    clientId: 'kept',
    queuedAt: 1,
    refusal: null,
  };
  const disk = new Map([
    ['outbox:damaged', row],
    ['outbox:kept', JSON.stringify({ ...entry, userId, membershipId })],
  ]);
  await launch(server, owner, disk);
  await until(() => expect(disk.has('outbox:kept')).toBe(false));
  expect(await bodiesIn(owner)).toEqual(['Kept']);
});

test('an entry that keeps failing the server is set aside for the next', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const store = configureStore({ reducer: { outbox: outboxReducer } });
  for (const clientId of ['faulty', 'sound']) {
    store.dispatch(outboxActions.queued({ clientId, membershipId: 'member', queuedAt: 0, refusal: null }));
  }
  startSender(store, 'member', async ({ clientId }) => (clientId === 'faulty' ? 'server_error' : null));
  await vi.runAllTimersAsync();
  expect(store.getState().outbox).toMatchObject([{ clientId: 'faulty', refusal: 'server_error' }]);
});
