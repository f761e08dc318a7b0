import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { fairQueue } from '../fair-queue';

const PER_SESSION = 8;
/** A read that takes this long is waiting for something else, and gives up its place. */
const LONGEST_HOLD_MS = 5_000;

type Hook = (request: FastifyRequest, reply: FastifyReply, goOn: () => void) => void;

/** A read keeps its place until its answer is ready, whether or not the client is still there. */
function readsAtOnce(app: FastifyInstance, most: number): Hook {
  const inTurn = fairQueue(most, PER_SESSION);
  const releases = new WeakMap<FastifyRequest, () => void>();
  app.addHook('onSend', (request, _reply, payload, done) => {
    releases.get(request)?.();
    done(null, payload);
  });
  return (request, _reply, goOn) => {
    const session = request.headers.authorization;
    if (request.method !== 'GET' || !session) return goOn();
    void inTurn(
      session,
      () =>
        new Promise((release) => {
          const patience = setTimeout(release, LONGEST_HOLD_MS);
          releases.set(request, () => release(clearTimeout(patience)));
          goOn();
        }),
    );
  };
}

/** Each read under way holds its rows in memory, so in a rush the later ones wait before they begin. */
export function paceReads(app: FastifyInstance): void {
  // More may stand at the door, where on the 1st each agency waits for its month to turn.
  app.addHook('onRequest', readsAtOnce(app, 250));
  app.addHook('preHandler', readsAtOnce(app, 48));
}
