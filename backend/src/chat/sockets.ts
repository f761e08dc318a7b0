import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

/** Called before the server listens. Close in a `preClose` hook. */
export async function attachSockets(_app: FastifyInstance, _services: Services): Promise<void> {}
