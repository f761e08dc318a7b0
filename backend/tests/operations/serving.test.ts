import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';
import { api } from '@agency/core/api';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../../src/server/app';
import { openApiOf } from '../../src/server/openapi';
import { ROUTES } from '../../src/server/routes';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { freePort } from '../support/postgres';
import { scratchFolder } from '../support/process';
import { PRODUCTION } from '../support/production';
import { PASSWORD, seedAgency } from '../support/seed';

const registration = { email: 'owner@example.com', password: PASSWORD, displayName: 'Owner' };

/** `fetch` will not send a Host header of our choosing. */
function statusWith(server, headers) {
  return new Promise((resolve) =>
    get(`${server.url}/api/health`, { headers }, (reply) => resolve(reply.resume().statusCode)),
  );
}

async function mailServerWithoutTls(port) {
  const [letters, logins] = [[], []];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _session, done) => done(null, { user: logins.push(login) }),
    onData: (stream, _session, done) =>
      stream.toArray().then((parts) => done(null, letters.push(parts.join('')))),
  });
  await new Promise((resolve) => smtp.listen(port, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { letters, logins };
}

describe('local mode', () => {
  test.each([
    [{}, 200],
    [{ origin: 'http://localhost:8081' }, 200],
    [{ host: 'agency.example.com' }, 403],
    [{ host: 'localhost.example.com' }, 403],
    [{ origin: 'https://example.com' }, 403],
    [{ origin: 'null' }, 403],
    [{ 'x-forwarded-for': '127.0.0.1' }, 403],
    [{ forwarded: 'for=127.0.0.1' }, 403],
  ])('answers %j with %i', async (headers, status) => {
    expect(await statusWith(await freshServer(), headers)).toBe(status);
  });
});

describe('production', () => {
  test('has no demo and no stand-ins, and sends strict headers', async () => {
    const server = await freshServer({ env: PRODUCTION });
    for (const { name } of ROUTES.filter(({ door }) => door.localOnly)) {
      expect(await server.anonymous.outcome(name), name).toBe('404 not_found');
    }
    expect(await server.anonymous.outcome('openDemo', { body: { role: 'owner' } })).toBe('404 not_found');
    const { headers } = await server.anonymous.send('getHealth', {
      headers: { origin: 'https://example.com' },
    });
    expect(headers.get('strict-transport-security')).toContain('max-age');
    expect(headers.get('content-security-policy')).toContain("script-src 'self'");
    expect([headers.get('cache-control'), headers.get('access-control-allow-origin')]).toEqual([
      'no-store',
      null,
    ]);
  });

  test.each([
    [{}, '203.0.113.9'],
    [{ TRUST_PROXY: '192.0.2.1' }, '127.0.0.1'],
  ])('with %j, logs the address %s and no secret', async (trust, address) => {
    const lines = [];
    const server = await freshServer({
      env: { ...PRODUCTION, ...trust, LOG_LEVEL: 'debug' },
      logTo: { write: (line) => lines.push(line) },
    });
    const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' };
    const { token } = await server.anonymous.call('register', { body: registration, headers });
    await clientFor(server, { token }).send('getAccount', { query: { code: 'query-secret' } });
    await server.services.settled();
    expect(lines.map((line) => JSON.parse(line).req)).toContainEqual({
      method: 'POST',
      path: '/api/auth/register',
      address,
    });
    expect(
      [token, PASSWORD, 'query-secret', '#token='].filter((secret) => lines.join().includes(secret)),
    ).toEqual([]);
  });

  test('sends mail over SMTP, says so when it cannot, and recovers', async () => {
    const port = await freePort();
    const server = await freshServer({ env: { ...PRODUCTION, SMTP_URL: `smtp://127.0.0.1:${port}` } });
    const registered = await server.anonymous.call('register', { body: registration });
    expect(registered.user.mailFailed).toBe(true);
    const ask = (email) => server.anonymous.outcome('sendMagicLink', { body: { email } });
    expect([await ask(registration.email), await ask('unknown@example.com')]).toEqual([
      '503 mail_unavailable',
      '503 mail_unavailable',
    ]);
    await server.services.settled();

    const { letters } = await mailServerWithoutTls(port);
    expect(await ask(registration.email)).toBe('200');
    await clientFor(server, registered).call('resendConfirmation');
    expect((await clientFor(server, registered).call('getAccount')).user.mailFailed).toBe(false);
    const unwrapped = letters[0].replaceAll('=\r\n', '').replaceAll('=3D', '=');
    const [, token] = /https:\/\/agency\.example\.com\/magic#token=(\S+)/.exec(unwrapped);
    expect(await server.anonymous.outcome('exchangeMagicLink', { body: { token } })).toBe('200');
  });

  test('sends nothing in clear to a mail server that is not named as loopback', async () => {
    const port = await freePort();
    const received = await mailServerWithoutTls(port);
    const lines = [];
    // This address reaches the server above, but could be any other host for all that the settings tell.
    const SMTP_URL = `smtp://user:secret@0.0.0.0:${port}?ignoreTLS=true&requireTLS=false`;
    const server = await freshServer({
      env: { ...PRODUCTION, SMTP_URL, LOG_LEVEL: 'error' },
      logTo: { write: (line) => lines.push(line) },
    });
    expect(await server.anonymous.outcome('sendMagicLink', { body: registration })).toBe(
      '503 mail_unavailable',
    );
    expect(lines.join()).toContain('STARTTLS');
    expect(received).toEqual({ letters: [], logins: [] });
  });
});

test('a fault is logged without the row that it quotes, in a request and in the background', async () => {
  const lines = [];
  const logTo = { write: (line) => lines.push(line) };
  const server = await freshServer({ env: { LOG_LEVEL: 'error' }, logTo });
  const fault = Object.assign(new Error('no such host'), { code: 'ENOTFOUND', detail: 'Failing row' });
  server.services.background(Promise.reject(fault));
  vi.spyOn(server.services.database, 'transact').mockRejectedValue(fault);
  expect(await server.anonymous.outcome('register', { body: registration })).toBe('503 database_unavailable');
  expect(lines.map((line) => JSON.parse(line).err)).toEqual(
    new Array(2).fill({ message: fault.message, code: fault.code, stack: fault.stack }),
  );
});

test('bad requests get a refusal in the usual form', async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const post = async (address, body, type = 'application/json') => {
    const headers = { 'content-type': type, authorization: `Bearer ${owner.token}` };
    const reply = await fetch(`${server.url}/api${address}`, { method: 'POST', headers, body });
    return `${reply.status} ${(await reply.json()).error}`;
  };
  const agency = (fields) => JSON.stringify({ name: 'A', country: 'GB', timeZone: 'UTC', ...fields });
  for (const body of [
    '{',
    '',
    '[]',
    '{"__proto__":{}}',
    agency({ name: 'a\0' }),
    agency({ country: 'ZZ' }),
    agency({ timeZone: 'Mars/Base' }),
  ]) {
    expect(await post('/agency', body), body).toBe('400 invalid_request');
  }
  expect(await post('/agency', '<a/>', 'text/xml')).toBe('400 invalid_request');
  const form = 'multipart/form-data; boundary=x';
  const part = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nabc';
  expect(await post('/imports', part, 'multipart/form-data')).toBe('400 invalid_request');
  expect(await post('/imports', 'no parts', form)).toBe('400 invalid_request');
  expect(await post('/imports', part, form)).toBe('400 invalid_request');
  expect(await owner.outcome('updateAgency', { body: { name: 'B' }, files: [] })).toBe('400 invalid_request');
  expect(await post('/%E0%A4%A', '{}')).toBe('400 invalid_request');
  expect(await post('/nowhere', '{}')).toBe('404 not_found');
  expect(await owner.outcome('listCreators', { query: { month: '2027-13' } })).toBe('400 invalid_request');
});

test("the web app's pages are served, its hashed files cached, and the data folder never", async () => {
  const DATA_DIR = scratchFolder();
  const webDir = path.join(DATA_DIR, 'web');
  mkdirSync(path.join(webDir, '_expo/static'), { recursive: true });
  writeFileSync(path.join(webDir, 'index.html'), 'the app');
  writeFileSync(path.join(webDir, '_expo/static/app-1234.js'), 'code');
  const server = await freshServer({ webDir, onDisk: true, env: { DATA_DIR } });
  const look = async (address) => {
    const reply = await fetch(server.url + address);
    return reply.ok ? [await reply.text(), reply.headers.get('cache-control')] : reply.status;
  };
  expect(await look('/creator/1?tab=a.b')).toEqual(['the app', 'no-cache']);
  expect(await look('/_expo/static/app-1234.js')).toEqual(['code', 'public, max-age=31536000, immutable']);
  expect([await look('/_expo/static/gone.js'), await look('/api/nowhere')]).toEqual([404, 404]);
  expect(await look('/..%2Fagency.sqlite')).toBeGreaterThanOrEqual(400);
  for (const address of ['/api/health', '/creators']) {
    expect((await fetch(server.url + address, { method: 'HEAD' })).status, `HEAD ${address}`).toBe(200);
  }
});

test('a route without a door stops the server from starting', async () => {
  const app = await buildApp((await freshServer()).services, undefined);
  expect(() => app.get('/api/open', () => 'leak')).toThrow('does not say who may call it');
});

test('every call of the contract has one route', () => {
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(Object.keys(api).sort());
});

test('docs/openapi.json is current (renew it with `npm run openapi`)', async () => {
  await expect(`${JSON.stringify(openApiOf(ROUTES), null, 1)}\n`).toMatchFileSnapshot(
    '../../../docs/openapi.json',
  );
});
