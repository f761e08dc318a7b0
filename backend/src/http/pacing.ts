import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { fairQueue } from '../fair-queue';

const PER_SESSION = 8;
/** A read that takes this long is waiting for something else, or for a slow client, and gives up its place. */
const LONGEST_HOLD_MS = 5_000;

type Hook = (request: FastifyRequest, reply: FastifyReply, goOn: () => void) => void;

function readsAtOnce(most: number): Hook {
  const inTurn = fairQueue(most, PER_SESSION);
  return ({ method, headers }, reply, goOn) => {
    if (method !== 'GET' || !headers.authorization || reply.raw.destroyed) return goOn();
    const answered = new Promise((resolve) => reply.raw.once('close', resolve));
    void inTurn(headers.authorization, () => {
      goOn();
      return new Promise((release) => {
        const patience = setTimeout(release, LONGEST_HOLD_MS);
        void answered.then(() => release(clearTimeout(patience)));
      });
    });
  };
}

/** Each read under way holds its rows in memory, so in a rush the later ones wait before they begin. */
export function paceReads(app: FastifyInstance): void {
  // More may stand at the door, where on the 1st each agency waits for its month to turn.
  app.addHook('onRequest', readsAtOnce(250));
  app.addHook('preHandler', readsAtOnce(48));
}
