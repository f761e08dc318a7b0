import type { FastifyInstance } from 'fastify';
import { fairQueue } from '../fair-queue';

const AT_ONCE = 400;
const PER_SESSION = 40;
/** A read that takes this long is waiting for something else, or for a slow client, and gives up its place. */
const LONGEST_HOLD_MS = 10_000;

/** Each read under way holds its rows in memory, so in a rush the later ones wait before they begin. */
export function paceReads(app: FastifyInstance): void {
  const inTurn = fairQueue(AT_ONCE, PER_SESSION);
  app.addHook('onRequest', ({ method, headers }, reply, begin) => {
    if (method !== 'GET' || !headers.authorization) return begin();
    const answered = new Promise((resolve) => reply.raw.once('close', resolve));
    void inTurn(headers.authorization, () => {
      begin();
      return new Promise((release) => {
        const patience = setTimeout(release, LONGEST_HOLD_MS);
        void answered.then(() => release(clearTimeout(patience)));
      });
    });
  });
}
