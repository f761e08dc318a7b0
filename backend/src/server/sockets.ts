import { socketEvents, type AnswerOf, type PayloadOf, type SocketEvent } from '@agency/core/chat/api';
import { SOCKET_PATH, socketCredentials, TOPICS } from '@agency/core/live/api';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { Server, type Socket } from 'socket.io';
import { admitMember, type Credentials } from '../access/door';
import { outsiderProblem } from '../access/local-guard';
import { refusalFor } from '../http/errors';
import { refuse } from '../refusal';
import type { Services } from '../access/services';
import { postgresAdapter } from '../live/adapter';
import { announce, deliver, type SocketServer } from '../chat/announce';
import { clockWatch, type ClockWatch } from '../live/clock-watch';
import { dispatchOf, send, type Dispatch } from '../live/dispatch';
import { roomOf, scopeRoomOf, socketRoomOf } from '../live/rooms';
import { SOCKET_EVENTS } from '../chat/events';

/** Events that one socket may have waiting for an answer. The app sends one at a time. */
const MOST_WAITING = 1_000;

/** A locked agency may connect, so that its apps resume by themselves when the owner subscribes. */
async function admitSocket(services: Services, clock: ClockWatch, socket: Socket): Promise<void> {
  const { token, membershipId } = socketCredentials.parse(socket.handshake.auth);
  const door = { who: 'member', plan: 'always' } as const;
  const { session, scope } = await admitMember(services, { token, membershipId }, door);
  if (socket.conn.readyState === 'open') socket.conn.once('close', clock.watch(scope));
  socket.data = { token, membershipId: scope.member.id } satisfies Credentials;
  await socket.join([
    roomOf(scope.member.id, session.id),
    scopeRoomOf(scope.member.id),
    scopeRoomOf(session.id),
    socketRoomOf(socket.id),
  ]);
}

async function answerEvent<E extends SocketEvent>(
  io: SocketServer,
  services: Services,
  credentials: Credentials,
  event: E,
  payload: PayloadOf<E>,
): Promise<AnswerOf<E>> {
  const { door, handle } = SOCKET_EVENTS[event];
  const { scope, write } = await admitMember(services, credentials, door);
  const { answer, news } = await write((locked) => handle(locked, payload));
  if (news) services.background(announce(io, scope, news, services.database.pool !== undefined));
  return answer;
}

function serveSocket(io: SocketServer, services: Services, socket: Socket): void {
  const inTurn = pLimit(1);

  async function receive(event: string, sent: unknown): Promise<unknown> {
    if (!Object.hasOwn(SOCKET_EVENTS, event)) refuse('invalid_request', 'No such event');
    if (inTurn.pendingCount >= MOST_WAITING) {
      refuse('too_many_attempts', `At most ${MOST_WAITING} events may wait for an answer`);
    }
    const name = event as SocketEvent;
    const payload = socketEvents[name].payload.parse(sent);
    return inTurn(() => answerEvent(io, services, socket.data, name, payload));
  }

  socket.onAny((event: string, ...sent: unknown[]) => {
    const acknowledge = sent.at(-1);
    services.background(
      receive(event, sent[0])
        .catch((error: unknown) => refusalFor(error, services.log).body)
        .then((answer) => typeof acknowledge === 'function' && acknowledge(answer)),
    );
  });
}

/** Called before the server listens. */
export async function attachSockets(app: FastifyInstance, services: Services): Promise<void> {
  const { config, database, log } = services;
  const catchUp = (): unknown => io.local.emit('data:changed', { topics: [...TOPICS] });
  const shared = database.pool && postgresAdapter(database.pool, log, catchUp);
  const io: SocketServer = new Server(app.server, {
    path: SOCKET_PATH,
    serveClient: false,
    // With no long polling, several instances need no sticky sessions.
    transports: ['websocket'],
    allowRequest(request, decide) {
      const problem = outsiderProblem(config, request);
      decide(problem, problem === null);
    },
    ...(shared && { adapter: shared.adapter }),
  });

  const clock = clockWatch(services, (dispatch) => send(io.local, dispatch));
  const dispatchHere = (dispatch: Dispatch): void => {
    send(io.local, dispatch);
    dispatch.editedAgencyIds.forEach(clock.lookAgain);
  };

  io.use((socket, next) =>
    services.background(
      admitSocket(services, clock, socket).then(
        () => next(),
        (error: unknown) => {
          const { body } = refusalFor(error, log);
          next(Object.assign(new Error(body.message), { data: body }));
        },
      ),
    ),
  );
  io.on('deliver', (delivery) => deliver(io, delivery));
  io.on('dispatch', dispatchHere);
  services.commits.on('changes', (changes) =>
    services.background(
      dispatchOf(database.reader, changes).then((dispatch) => {
        dispatchHere(dispatch);
        if (shared) io.serverSideEmit('dispatch', dispatch);
      }),
    ),
  );
  io.on('connection', (socket) => serveSocket(io, services, socket));

  // Closing the transports, where `disconnect` would not, tells the apps to come back.
  app.addHook('preClose', async () => void io.engine.close());
  app.addHook('onClose', async () => {
    await io.of('/').adapter.close();
    await shared?.close();
  });
}
