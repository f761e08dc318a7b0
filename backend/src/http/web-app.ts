import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

/** Expo puts a hash of the content in the name of everything under these folders. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;
const API_OR_FILE = /^\/(api|_expo|assets)(\/|\?|$)|^[^?]*\.\w+(\?|$)/;

/** Serves the web build, if there is one, and answers every address that nothing else does. */
export async function mountWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir !== undefined) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        const lasting = HASHED.test(file.slice(webDir.length));
        response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !API_OR_FILE.test(request.url);
    if (!isPage || webDir === undefined) notFound();
    // From here, `sendFile` would put more listeners on the response than Node allows without a warning.
    const page = await readFile(path.join(webDir, 'index.html'));
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
    return page;
  });
}
