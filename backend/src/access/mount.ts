import type { FastifyInstance, FastifyRequest } from 'fastify';
import { admit, type Pass, type Route } from './route';
import type { Services } from './services';
import { wrongBodyType } from '../http/errors';
import { RawReply } from '../http/raw-reply';

function hasBody({ headers }: FastifyRequest): boolean {
  return Number(headers['content-length'] ?? 0) > 0 || headers['transfer-encoding'] !== undefined;
}

/** Puts the route table under `/api`. Any other attempt to add a route there stops the server from starting. */
export function mountRoutes(app: FastifyInstance, services: Services, routes: readonly Route[]): void {
  const passes = new WeakMap<FastifyRequest, Pass>();
  const guarded = new WeakSet<object>();
  app.addHook('onRoute', ({ url, handler }) => {
    if (url.startsWith('/api') && !guarded.has(handler))
      throw new Error(`${url} does not say who may call it`);
  });

  for (const { endpoint, door, handle } of routes) {
    if (door.localOnly && services.config.mode !== 'local') continue;
    const options: Parameters<FastifyInstance['route']>[0] = {
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      // Monitors, and the app's own check of its connection, ask for the health route with HEAD.
      exposeHeadRoute: door.who === 'public',
      // Large replies are made per request, where the fastest level is the best trade.
      compress: { encodings: ['gzip'], zlibOptions: { level: 1 } },
      async onRequest(request, reply) {
        // Nothing of an agency may stay in a browser's or a proxy's cache after sign-out.
        reply.header('cache-control', 'no-store');
        // The app counts on from this while it is offline, so it comes from the clock that the rules use.
        reply.header('date', services.clock().toUTCString());
        if (!hasBody(request)) delete request.headers['content-type'];
        passes.set(request, await admit(services, door, request));
      },
      async handler(request, reply) {
        // A form leaves no body, which would pass for a call whose fields are all optional.
        if (request.isMultipart() && !endpoint.upload) throw wrongBodyType();
        const result = await handle({
          ...passes.get(request),
          services,
          request,
          params: endpoint.params?.parse(request.params),
          query: endpoint.query?.parse(request.query),
          body: endpoint.body?.parse(request.body ?? {}),
        } as never);
        if (!(result instanceof RawReply)) return result;
        return reply.code(result.status).headers(result.headers).send(result.body);
      },
    };
    guarded.add(options.handler);
    app.route(options);
  }
}
