import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A store's HTTP server on a free local port. Setting `outage` to a status, `garbage` or `hangup` breaks it. */
export async function listen(answer) {
  const server = createServer(async (request, response) => {
    store.calls.push(request.url);
    if (store.outage === 'hangup') return request.socket.destroy();
    if (store.outage === 'garbage') return response.end('<html>Maintenance</html>');
    const [status, body] = store.outage ? [store.outage, {}] : await answer(request, await text(request));
    response.writeHead(status, { 'content-type': 'application/json' }).end(body && JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const store = {
    url: `http://127.0.0.1:${server.address().port}`,
    outage: null,
    calls: [],
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
  return store;
}

export const bearerOf = (request) => request.headers.authorization?.replace('Bearer ', '') ?? '';
