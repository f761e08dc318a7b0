import { LIMITS } from '@agency/core/contract/limits';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { outsiderProblem } from '../access/local-guard';
import { mountStandInPortal } from '../portal/stand-in';
import { refuse } from '../refusal';
import { ROUTES } from './routes';
import type { Services } from '../access/services';
import { refusalFor } from '../http/errors';
import { mountRoutes } from '../access/mount';
import { paceReads } from '../http/pacing';
import { mountWebApp } from '../http/web-app';

function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, body } = refusalFor(error, request.log);
  return reply.code(status).send(body);
}

/** A query string can hold an invite code or an OAuth code, so logs get the path alone. */
function loggable(request: FastifyRequest): object {
  return { method: request.method, path: request.url.split('?')[0], address: request.ip };
}

export async function buildApp(services: Services, webDir: string | undefined): Promise<FastifyInstance> {
  const { config } = services;
  const local = config.mode === 'local';
  const app = Fastify({
    loggerInstance: services.log.child({}, { serializers: { req: loggable } }) as FastifyBaseLogger,
    bodyLimit: LIMITS.jsonBytes,
    trustProxy: config.trustProxy ?? false,
    requestTimeout: 120_000,
    frameworkErrors: sendRefusal,
  });
  app.setErrorHandler(sendRefusal);

  await app.register(helmet, {
    hsts: !local,
    // The portal's sign-in window must be able to hand its result back.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", (): string => (local ? 'ws:' : services.publicUrl.replace(/^http/, 'ws'))],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: local ? null : [],
      },
    },
  });
  app.addHook('onRequest', async (request) => {
    const problem = outsiderProblem(config, request);
    if (problem) refuse('forbidden', problem);
  });
  paceReads(app);
  app.addHook('onSend', (_request, reply, payload, done) => {
    // A kept-alive connection would hold up the shutdown until it timed out.
    if (services.stopping.aborted) reply.header('connection', 'close');
    done(null, payload);
  });
  if (local) {
    // Expo's development server has a port of its own. Foreign origins were refused above.
    await app.register(cors, {
      origin: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['etag', 'content-disposition'],
    });
  }
  // A stream takes 300 kB for each reply in flight. Up to this size, one call takes a few milliseconds.
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false, syncThreshold: 400_000 });
  // No route reads a form's text fields, and at their default size a thousand would hold a gigabyte.
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, fieldSize: 1024 } });

  mountRoutes(app, services, ROUTES);
  if (local) await mountStandInPortal(app, services);
  await mountWebApp(app, webDir);
  return app;
}
